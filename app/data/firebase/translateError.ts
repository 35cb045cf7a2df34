import type { ServerFailure } from '@waystamp/domain/failures';
import { FirebaseError } from 'firebase/app';
import { FailureError } from '../failure';

/**
 * A callable without `details.reason` was not answered by our code: the SDK reports a missing
 * network as `internal`, and a captive portal or the platform may answer with any status.
 */
function isNetworkErrorCode(code: string): boolean {
  return (
    code.startsWith('functions/') ||
    ['unavailable', 'deadline-exceeded', 'auth/network-request-failed'].includes(code)
  );
}

function findServerFailure(error: FirebaseError): ServerFailure | undefined {
  const details = 'details' in error ? error.details : undefined;
  const hasReason = typeof details === 'object' && details !== null && 'reason' in details;
  return hasReason ? (details as ServerFailure) : undefined;
}

export function translateError(error: unknown): FailureError {
  if (error instanceof FailureError) return error;
  if (!(error instanceof FirebaseError)) return new FailureError({ reason: 'unexpected' }, error);
  const serverFailure = findServerFailure(error);
  if (serverFailure) return new FailureError(serverFailure, error);
  if (error.code === 'permission-denied') return new FailureError({ reason: 'forbidden' }, error);
  const reason = isNetworkErrorCode(error.code) ? 'unreachable' : 'unexpected';
  return new FailureError({ reason }, error);
}

export function throwTranslatedError(error: unknown): never {
  throw translateError(error);
}
