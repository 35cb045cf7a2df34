import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import sharp from 'sharp';

import { createBrokenHeic, readDocumentFixture } from '../../../test/fixtures/documents';
import { createPdf, createPdfOfSize } from '../../../test/fixtures/pdfs';
import { createJpeg, createJpegWithLocation, createPng } from '../../../test/fixtures/photos';
import { pickers } from '../../device/documents/pickers';
import { attachFiles } from '../../tabs/documents/attachFiles';
import { emptyDirectory, listFiles, selectFiles } from './support/deviceFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/imageManipulator'));

const MEGABYTE = 1024 * 1024;

async function pickAndAttach(bytesByName, options = {}) {
  const documents = [];
  const messages = [];
  selectFiles(bytesByName);
  await attachFiles(await pickers.pickFiles(), {
    freeSlotCount: 10,
    saveDocument: async (document) => void documents.push(document),
    onSettled: (message) => message && messages.push(message),
    ...options,
  });
  return { documents, messages };
}

async function readStoredMetadata(name, bytes) {
  const { documents } = await pickAndAttach({ [name]: bytes });
  return { mime: documents[0].mime, ...(await sharp(documents[0].bytes).metadata()) };
}

beforeEach(() => {
  jest.clearAllMocks();
  emptyDirectory(Paths.cache);
});

describe('photos', () => {
  test.each(['IMG_0001.HEIC', 'IMG_0001.jpeg'])(
    'a HEIC named %s is stored as JPEG',
    async (name) => {
      const metadata = await readStoredMetadata(name, readDocumentFixture('receipt.heic'));
      expect(metadata).toMatchObject({ mime: 'image/jpeg', format: 'jpeg' });
    },
  );

  test('a 10-bit HEIC is recognized by its brand', async () => {
    const heic = readDocumentFixture('receipt.heic');
    heic.write('heix', 8);
    expect(await readStoredMetadata('scan', heic)).toMatchObject({ mime: 'image/jpeg' });
  });

  test('a screenshot stays a PNG', async () => {
    const metadata = await readStoredMetadata('TAXI.PNG', await createPng());
    expect(metadata).toMatchObject({ mime: 'image/png', format: 'png' });
  });

  test('even a small JPEG is re-encoded, which drops its location', async () => {
    const metadata = await readStoredMetadata('lunch.jpg', await createJpegWithLocation());
    expect(metadata.exif).toBeUndefined();
  });

  test.each([
    ['a 12-megapixel photo shrinks to 4 megapixels', [3000, 4000], [1732, 2309]],
    ['a long narrow receipt keeps its width', [600, 6000], [600, 6000]],
    ['a small photo is not enlarged', [300, 400], [300, 400]],
  ])('%s', async (_name, pickedSize, [width, height]) => {
    const metadata = await readStoredMetadata('receipt.jpg', await createJpeg(...pickedSize));
    expect(metadata).toMatchObject({ width, height });
  });

  test('the 10 MB limit applies to the stored photo, not the picked one', async () => {
    const photo = Buffer.concat([await createJpeg()], 11 * MEGABYTE);
    expect(await readStoredMetadata('large.jpg', photo)).toMatchObject({ mime: 'image/jpeg' });
  });

  test('a photo above 50 MB is refused before decoding', async () => {
    const photo = Buffer.concat([await createJpeg()], 50 * MEGABYTE + 1);
    const { messages } = await pickAndAttach({ 'panorama.jpg': photo });
    expect(messages).toEqual([expect.stringContaining('panorama.jpg is larger than 50 MB')]);
    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  });
});

describe('PDFs', () => {
  test.each([
    ['of exactly 10 MB', () => createPdfOfSize(10 * MEGABYTE)],
    ['that is encrypted only against editing', () => readDocumentFixture('edit-restricted.pdf')],
    ['that starts with a blank line', async () => Buffer.from([13, 10, ...(await createPdf())])],
  ])('a PDF %s is stored unchanged', async (_name, createBytes) => {
    const bytes = await createBytes();
    const { documents } = await pickAndAttach({ 'HOTEL.PDF': bytes });
    expect(documents[0].mime).toBe('application/pdf');
    expect(bytes.equals(documents[0].bytes)).toBe(true);
  });
});

describe('refusals', () => {
  test.each([
    ['receipt.jpg', 'is empty', () => new Uint8Array()],
    ['bill.pdf', 'is not a JPEG, PNG, HEIC or PDF file', () => 'Total: 12.50'],
    ['bills.zip', 'is not a JPEG, PNG, HEIC or PDF file', () => 'PK\x03\x04 bill.pdf %PDF-1.7'],
    ['hotel.pdf', 'is larger than 10 MB', () => createPdfOfSize(10 * MEGABYTE + 1)],
    ['statement.pdf', 'needs a password', () => readDocumentFixture('password.pdf')],
    ['broken.heic', 'could not be converted from HEIC to JPEG', createBrokenHeic],
    ['partial.heic', 'is damaged', () => readDocumentFixture('receipt.heic').subarray(0, -50)],
    ['broken.jpg', 'is damaged', async () => (await createJpeg()).subarray(0, 20)],
  ])('%s is refused because it %s', async (name, cause, createBytes) => {
    expect(await pickAndAttach({ [name]: await createBytes() })).toEqual({
      documents: [],
      messages: [expect.stringContaining(`${name} ${cause}`)],
    });
  });

  test('an eleventh document is refused', async () => {
    const pdf = await createPdf();
    const files = { 'tenth.pdf': pdf, 'eleventh.pdf': pdf };
    const { messages } = await pickAndAttach(files, { freeSlotCount: 1 });
    expect(messages).toEqual([
      'eleventh.pdf was not added. An expense can have at most 10 documents.',
    ]);
  });

  test('a refused file takes no slot from the good files of the same pick', async () => {
    const files = { 'a.pdf': await createPdf(), 'b.pdf': 'text', 'c.png': await createPng() };
    const { documents } = await pickAndAttach(files, { freeSlotCount: 2 });
    expect(documents.map(({ mime }) => mime)).toEqual(['application/pdf', 'image/png']);
  });

  test('a file that the device cannot store is reported by name', async () => {
    const saveDocument = () => Promise.reject(new Error('ENOSPC'));
    const { messages } = await pickAndAttach({ 'hotel.pdf': await createPdf() }, { saveDocument });
    expect(messages).toEqual([expect.stringContaining('hotel.pdf could not be saved')]);
  });
});

test('no copy of an accepted or refused file stays in the cache', async () => {
  await pickAndAttach({ 'lunch.jpg': await createJpeg(), 'broken.heic': createBrokenHeic() });
  expect(listFiles(Paths.cache)).toEqual([]);
});

test('a photo that the device cannot store is kept for another try', async () => {
  const saveDocument = () => Promise.reject(new Error('ENOSPC'));
  await pickAndAttach({ 'lunch.jpg': await createJpeg() }, { saveDocument });
  expect(listFiles(Paths.cache)).toEqual(['lunch.jpg']);
});
