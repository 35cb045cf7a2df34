import { File, Paths } from 'expo-file-system';

import { fileStorage } from '../../device/documents/fileStorage';
import { emptyDirectory } from './support/deviceFiles';

const NAME = 'maya/unsent/receipt';
const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => {
  jest.restoreAllMocks();
  emptyDirectory(Paths.document);
});

test('a write that fails keeps the previous content', async () => {
  await fileStorage.write(NAME, BYTES);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await expect(fileStorage.write(NAME, new Uint8Array([9]))).rejects.toThrow('ENOSPC');
  expect(await fileStorage.read(NAME)).toEqual(BYTES);
});

test('a removed file reads as undefined', async () => {
  await fileStorage.write(NAME, BYTES);
  await fileStorage.remove(NAME);
  expect(await fileStorage.read(NAME)).toBeUndefined();
});

test('removing an absent file succeeds', async () => {
  await expect(fileStorage.remove(NAME)).resolves.toBeUndefined();
});

test('a listing holds the relative names under one directory, at any depth', async () => {
  await fileStorage.write(NAME, BYTES);
  await fileStorage.write('daniel/unsent/receipt', BYTES);
  expect(await fileStorage.list('maya')).toEqual([NAME]);
});

test('an absent directory lists nothing', async () => {
  expect(await fileStorage.list('maya/unsent')).toEqual([]);
});
