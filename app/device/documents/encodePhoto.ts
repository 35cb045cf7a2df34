import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { getStoredSize, JPEG_QUALITY, MAX_PNG_BYTES } from './photoSettings';
import { createTemporaryFile } from './temporaryFile';
import type { PhotoType, PreparedDocument } from './types';

async function decodeAtStoredSize(
  bytes: Uint8Array<ArrayBuffer>,
  type: PhotoType,
): Promise<ImageRef> {
  const source = createTemporaryFile(bytes, `image/${type}`);
  const context = ImageManipulator.manipulate(source.uri);
  try {
    const original = await context.renderAsync();
    const storedSize = getStoredSize(original);
    if (storedSize.width === original.width) return original;
    const resized = await context.resize(storedSize).renderAsync();
    original.release();
    return resized;
  } finally {
    context.release();
    source.release();
  }
}

async function encodeImage(image: ImageRef, format: SaveFormat): Promise<Uint8Array<ArrayBuffer>> {
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Re-encodes the pixels, which applies the EXIF orientation and drops all metadata. */
export async function encodePhoto(
  bytes: Uint8Array<ArrayBuffer>,
  type: PhotoType,
): Promise<PreparedDocument> {
  const image = await decodeAtStoredSize(bytes, type);
  try {
    if (type === 'png') {
      const pngBytes = await encodeImage(image, SaveFormat.PNG);
      if (pngBytes.length <= MAX_PNG_BYTES) return { mime: 'image/png', bytes: pngBytes };
    }
    return { mime: 'image/jpeg', bytes: await encodeImage(image, SaveFormat.JPEG) };
  } finally {
    image.release();
  }
}
