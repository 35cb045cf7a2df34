import type { ServerFailure } from '@waystamp/domain/failures';

type DeviceFailureReason =
  | 'unreachable'
  | 'storage_full'
  | 'media_store_missing'
  | 'upload_failed'
  | 'draft_conflict'
  | 'unexpected';

export type Failure = ServerFailure | { reason: DeviceFailureReason };

/** The rejection value of every command. Screens choose the words for `failure.reason`. */
export class FailureError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, cause?: unknown) {
    super(`Operation failed with reason "${failure.reason}"`, { cause });
    this.name = 'FailureError';
    this.failure = failure;
  }
}

export function toFailure(error: unknown): Failure {
  return error instanceof FailureError ? error.failure : { reason: 'unexpected' };
}

/** Rethrows `error` as a `FailureError`. Adapters and device storage reject with their own errors. */
export function throwAsFailure(error: unknown): never {
  throw error instanceof FailureError ? error : new FailureError({ reason: 'unexpected' }, error);
}
