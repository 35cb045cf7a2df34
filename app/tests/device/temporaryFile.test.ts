import * as fileSystem from 'expo-file-system';

import { createTemporaryFile } from '../../device/documents/temporaryFile';

test('the display files of a killed process are deleted at the next start', () => {
  const file = new fileSystem.File(createTemporaryFile(new Uint8Array([1]), 'image/jpeg').uri);
  expect(file.exists).toBe(true);

  // The next process loads the module afresh, over the same files.
  jest.resetModules();
  jest.doMock('expo-file-system', () => fileSystem);
  jest.requireActual('../../device/documents/temporaryFile');
  expect(file.exists).toBe(false);
});
