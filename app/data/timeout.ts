import { FailureError } from './failure';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Rejects as `unreachable` after `timeoutMs`. The operation itself is not cancelled. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new FailureError({ reason: 'unreachable' })), timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
