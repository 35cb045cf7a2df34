import { FailureError } from '../failure';

/** Runs a write that must not be dropped. It rejects as `storage_full`. */
export type DurableWrite = (write: () => Promise<void>) => Promise<void>;

/** Platforms report full storage in different ways, so any failure evicts the caches. */
export function createDurableWrite(evictCaches: () => Promise<unknown>): DurableWrite {
  return async (write) => {
    try {
      await write().catch(() => evictCaches().then(write));
    } catch (error) {
      throw new FailureError({ reason: 'storage_full' }, error);
    }
  };
}
