import { randomUUID } from 'node:crypto';
import { link, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Creates `filePath` atomically. Returns false, and changes nothing, if it already exists. */
export async function createFile(filePath: string, bytes: Uint8Array): Promise<boolean> {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, bytes);
  try {
    // Unlike `rename`, `link` never replaces its destination.
    await link(temporaryPath, filePath);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') return false;
    throw error;
  } finally {
    await rm(temporaryPath);
  }
}
