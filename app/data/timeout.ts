import type { CallableName } from '@waystamp/domain/contracts';
import pTimeout from 'p-timeout';
import { FailureError } from './failure';

export const REQUEST_TIMEOUT_MS = 20_000;

/** The server's time limit for the callables whose work grows with the organization. */
const BULK_CALLABLE_TIMEOUT_MS = 540_000;
const BULK_CALLABLES: CallableName[] = [
  'createUser',
  'updateUser',
  'reactivateUser',
  'deactivateUser',
  'purgeUser',
  'saveCategory',
  'sendAnnouncement',
];

export function getCallableTimeout(name: CallableName): number {
  return BULK_CALLABLES.includes(name) ? BULK_CALLABLE_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

/** Rejects as `unreachable` after `milliseconds`. The operation itself is not cancelled. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  milliseconds = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return pTimeout(operation, {
    milliseconds,
    message: new FailureError({ reason: 'unreachable' }),
  });
}
