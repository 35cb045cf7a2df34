import { Directory, File, Paths } from 'expo-file-system';

import type { TemporaryFile } from './types';

const directory = new Directory(Paths.cache, 'temporary-documents');

// A killed process released nothing, and the next user of this device must not inherit its files.
if (directory.exists) directory.delete();

let fileCount = 0;

export function createTemporaryFile(bytes: Uint8Array<ArrayBuffer>, mime: string): TemporaryFile {
  fileCount += 1;
  // The timestamp keeps URIs unique across launches, because image loaders cache by URI.
  const file = new File(directory, `${Date.now()}-${fileCount}.${mime.split('/')[1]}`);
  file.create({ intermediates: true });
  file.write(bytes);
  return {
    uri: file.uri,
    release() {
      if (file.exists) file.delete();
    },
  };
}
