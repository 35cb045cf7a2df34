import type { Status } from './records';
import type { TransitionRefusal } from './transitions';
import type { FieldErrors } from './validation';

type ReasonWithoutDetails =
  // Sessions. `unauthenticated` is a request without a token, which a failed refresh also causes.
  | 'unauthenticated'
  | 'inactive'
  | 'session_ended'
  // Sign-in. `code_expired` covers unknown, expired, used and exhausted challenges.
  | 'code_expired'
  | 'mail_failed'
  // Workflow.
  | Exclude<TransitionRefusal, 'already_decided'>
  | 'not_found'
  | 'stale_revision'
  | 'comment_required'
  | 'no_reviewer'
  // Administration.
  | 'email_taken'
  | 'email_locked'
  | 'invalid_approver'
  | 'last_admin'
  | 'user_still_active'
  | 'purge_in_progress'
  | 'category_name_taken';

/** The `details` of a callable's error. The app chooses the words for each reason. */
export type ServerFailure =
  | { reason: ReasonWithoutDetails }
  | { reason: 'invalid_input'; fieldErrors: Record<string, string> }
  | { reason: 'invalid_item'; fieldErrors: FieldErrors }
  | { reason: 'wrong_code'; remainingAttempts: number }
  | { reason: 'rate_limited'; retryAfterSeconds: number }
  | { reason: 'already_decided'; status: Status; actorName: string };
