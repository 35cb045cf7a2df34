import type { ServerFailure } from '@waystamp/domain/failures';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODES: Record<ServerFailure['reason'], FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  session_ended: 'unauthenticated',
  inactive: 'permission-denied',
  forbidden: 'permission-denied',
  self_approval: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  mail_failed: 'unavailable',
  invalid_input: 'invalid-argument',
  invalid_approver: 'invalid-argument',
  comment_required: 'invalid-argument',
  wrong_code: 'invalid-argument',
  already_decided: 'aborted',
  stale_revision: 'aborted',
  email_taken: 'already-exists',
  category_name_taken: 'already-exists',
  code_expired: 'failed-precondition',
  invalid_item: 'failed-precondition',
  invalid_transition: 'failed-precondition',
  trip_started: 'failed-precondition',
  no_reviewer: 'failed-precondition',
  email_locked: 'failed-precondition',
  last_admin: 'failed-precondition',
  user_still_active: 'failed-precondition',
  purge_in_progress: 'failed-precondition',
};

/** An expected refusal. The client receives `failure` as the error's `details`. */
export class FailureError extends HttpsError {
  readonly failure: ServerFailure;

  constructor(failure: ServerFailure) {
    super(ERROR_CODES[failure.reason], failure.reason, failure);
    this.failure = failure;
  }
}
