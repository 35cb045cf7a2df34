import type { KeyValueStorage } from '../../../data/storage/keyValueStorage';
import type { FileStorage } from '../../../device/documents/types';

/** A device's key-value entries and files. Two browser tabs share one. */
export class MemoryStorage implements KeyValueStorage, FileStorage {
  readonly entries = new Map<string, string>();
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  /** A write fails if the entries would then exceed this many characters. */
  maxLength = Infinity;

  getLength(): number {
    return [...this.entries.values()].reduce((total, value) => total + value.length, 0);
  }

  listKeys(substring: string): string[] {
    return [...this.entries.keys()].filter((key) => key.includes(substring));
  }

  getItem = async (key: string) => this.entries.get(key) ?? null;
  removeItem = async (key: string) => void this.entries.delete(key);
  getAllKeys = async () => [...this.entries.keys()];
  setItem = async (key: string, value: string) => {
    const length = this.getLength() - (this.entries.get(key)?.length ?? 0) + value.length;
    if (length > this.maxLength) throw new Error('database or disk is full');
    this.entries.set(key, value);
  };

  write = async (name: string, bytes: Uint8Array<ArrayBuffer>) => void this.files.set(name, bytes);
  read = async (name: string) => this.files.get(name);
  remove = async (name: string) => void this.files.delete(name);
  list = async (directory: string) =>
    [...this.files.keys()].filter((name) => name.startsWith(`${directory}/`));
}
