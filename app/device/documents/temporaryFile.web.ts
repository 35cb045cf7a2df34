import type { TemporaryFile } from './types';

export function createTemporaryFile(bytes: Uint8Array<ArrayBuffer>, mime: string): TemporaryFile {
  const uri = URL.createObjectURL(new Blob([bytes], { type: mime }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
