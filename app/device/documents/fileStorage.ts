import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './types';

const PARTIAL_SUFFIX = '.partial';

function listFileNames(directoryName: string): string[] {
  const directory = new Directory(Paths.document, directoryName);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const name = `${directoryName}/${entry.name}`;
    return entry instanceof Directory ? listFileNames(name) : [name];
  });
}

export const fileStorage: FileStorage = {
  async write(name, bytes) {
    // The rename is atomic, so an interrupted write never leaves a truncated file under `name`.
    const partialFile = new File(Paths.cache, name + PARTIAL_SUFFIX);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(bytes);
    const file = new File(Paths.document, name);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    partialFile.moveSync(file, { overwrite: true });
  },

  async read(name) {
    const file = new File(Paths.document, name);
    return file.exists ? file.bytes() : undefined;
  },

  async remove(name) {
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
  },

  async list(directory) {
    return listFileNames(directory);
  },
};
