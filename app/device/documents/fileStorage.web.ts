import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStorage } from './types';

const store = createStore('waystamp-files', 'files');

export const fileStorage: FileStorage = {
  write: (name, bytes) => set(name, bytes, store),
  read: (name) => get<Uint8Array<ArrayBuffer>>(name, store),
  remove: (name) => del(name, store),
  async list(directory) {
    const names = await keys<string>(store);
    return names.filter((name) => name.startsWith(`${directory}/`));
  },
};
