import * as z from 'zod';
import type { BaseContext } from '../session/context';
import { buildUserPrefix } from '../storage/keys';
import { readJson } from '../storage/keyValueStorage';

/** Copies of uploaded documents; the least recently used goes first. No method rejects. */
export interface FileCache {
  read: (attachmentId: string) => Promise<Uint8Array<ArrayBuffer> | undefined>;
  write: (attachmentId: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  remove: (attachmentId: string) => Promise<void>;
  clear: () => Promise<void>;
}

const DIRECTORY = 'cache';
const MAX_TOTAL_BYTES = 50 * 1024 * 1024;
const MAX_FILE_COUNT = 200;

const indexSchema = z.array(z.tuple([z.string(), z.number()]));

function buildFileName(attachmentId: string): string {
  return `${DIRECTORY}/${attachmentId}`;
}

export function createFileCache({ userId, scope, device }: BaseContext): FileCache {
  const { storage, fileStorage } = device;
  const indexKey = `${buildUserPrefix(userId, 'cache')}files`;
  /** Byte counts by file name, least recently used first. */
  let sizes = new Map<string, number>();
  let queue: Promise<unknown> = Promise.resolve();

  /** Runs operations in order, so that a write in progress cannot outlive `clear`. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result | undefined> {
    const result = queue.then(operation).catch(() => undefined);
    queue = result;
    return result;
  }

  async function removeUnindexedFiles(): Promise<void> {
    const names = (await fileStorage.list(DIRECTORY)).filter((name) => !sizes.has(name));
    await Promise.all(names.map((name) => fileStorage.remove(name)));
  }

  function markUsed(name: string, sizeBytes: number): void {
    sizes.delete(name);
    sizes.set(name, sizeBytes);
  }

  async function evictOldestFiles(): Promise<void> {
    let totalBytes = [...sizes.values()].reduce((total, sizeBytes) => total + sizeBytes, 0);
    for (const [name, sizeBytes] of sizes) {
      if (totalBytes <= MAX_TOTAL_BYTES && sizes.size <= MAX_FILE_COUNT) return;
      sizes.delete(name);
      totalBytes -= sizeBytes;
      await fileStorage.remove(name);
    }
  }

  // The index is per user, so this also removes what an interrupted sign-out left behind.
  void enqueueOperation(async () => {
    sizes = new Map(indexSchema.safeParse(await readJson(storage, indexKey)).data);
    await removeUnindexedFiles();
  });

  return {
    read: (attachmentId) =>
      enqueueOperation(async () => {
        const name = buildFileName(attachmentId);
        const bytes = sizes.has(name) ? await fileStorage.read(name) : undefined;
        if (bytes) markUsed(name, bytes.byteLength);
        return bytes;
      }),
    write: (attachmentId, bytes) =>
      enqueueOperation(async () => {
        if (scope.isClosed()) return;
        markUsed(buildFileName(attachmentId), bytes.byteLength);
        await evictOldestFiles();
        await fileStorage.write(buildFileName(attachmentId), bytes);
        if (!scope.isClosed()) await storage.setItem(indexKey, JSON.stringify([...sizes]));
      }),
    remove: (attachmentId) =>
      enqueueOperation(async () => {
        sizes.delete(buildFileName(attachmentId));
        await fileStorage.remove(buildFileName(attachmentId));
      }),
    clear: () =>
      enqueueOperation(async () => {
        sizes.clear();
        await removeUnindexedFiles();
      }),
  };
}
