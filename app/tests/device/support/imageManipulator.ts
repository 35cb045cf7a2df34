/**
 * Stands in for the native half of expo-image-manipulator. It reads the real dimensions of its
 * source and writes a real image of the requested size and format, but it decodes no pixels.
 */
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

import { drawReceipt } from '../../../../test/fixtures/photos';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function createImageRef({ width, height }) {
  return {
    width,
    height,
    release() {},
    async saveAsync({ format }) {
      const file = new File(Paths.cache, `manipulated.${format}`);
      file.write(await drawReceipt(width, height).toFormat(format).toBuffer());
      return { uri: file.uri, width, height };
    },
  };
}

export const ImageManipulator = {
  manipulate: jest.fn((uri) => {
    let requestedSize;
    const context = {
      release() {},
      resize(size) {
        requestedSize = size;
        return context;
      },
      async renderAsync() {
        const { autoOrient } = await sharp(await new File(uri).bytes()).metadata();
        return createImageRef(requestedSize ?? autoOrient);
      },
    };
    return context;
  }),
};
