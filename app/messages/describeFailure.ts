import type { Failure } from '../data/failure';
import { formatCount } from './formatCount';

export const NEEDS_CONNECTION = 'Needs connection.';

const MESSAGES: Record<Failure['reason'], string> = {
  unreachable: 'Waystamp cannot be reached. Check your connection and try again.',
  unauthenticated: 'Your sign-in could not be checked. Try again.',
  unexpected: 'Something went wrong. Try again.',
  inactive: 'Account not found or inactive – contact your administrator.',
  session_ended: 'Your sign-in has ended. Sign in again; your drafts are kept.',
  wrong_code: 'That code is not right.',
  code_expired: 'That code no longer works. Ask for a new one.',
  rate_limited: 'Too many attempts.',
  mail_failed: 'The email could not be sent. Try again, or contact your administrator.',
  forbidden: 'You no longer have access to this.',
  self_approval: 'You cannot decide your own request.',
  already_decided: 'Already decided.',
  invalid_transition: 'Its status has changed, so this is no longer possible.',
  trip_started: 'A trip can be cancelled only before its start date.',
  not_found: 'This no longer exists.',
  stale_revision: 'This changed while you had it open. Check it, then try again.',
  comment_required: 'Comment required.',
  no_reviewer: 'Nobody can review this yet – contact your administrator. Your draft is kept.',
  invalid_input: 'Check what you entered.',
  invalid_item: 'This is not ready to submit.',
  draft_conflict: 'This draft was also changed on another device. Choose which version to keep.',
  storage_full:
    'The draft was not saved, because this device’s storage is full. Free some space and try again.',
  media_store_missing: 'Document storage is not set up – contact your administrator.',
  upload_failed: 'A document could not be uploaded. Try again.',
  email_taken: 'Someone already has this email address.',
  email_locked: 'The address cannot be changed after the first sign-in.',
  invalid_approver: 'Choose another active approver or administrator.',
  last_admin: 'The organization needs at least one active administrator.',
  user_still_active: 'Deactivate the account first.',
  purge_in_progress: 'This account’s data is partly purged. Finish the purge.',
  category_name_taken: 'A category with this name already exists.',
};

function describeWait(seconds: number): string {
  return seconds < 60
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / 60), 'minute');
}

/** Returns the words that the user sees for a failure. */
export function describeFailure(failure: Failure): string {
  const message = MESSAGES[failure.reason];
  switch (failure.reason) {
    case 'wrong_code':
      return failure.remainingAttempts > 0
        ? `${message} ${formatCount(failure.remainingAttempts, 'try', 'tries')} left.`
        : `${message} Ask for a new one.`;
    case 'rate_limited':
      return `${message} Try again in ${describeWait(failure.retryAfterSeconds)}.`;
    case 'already_decided':
      return `${message} ${failure.actorName} ${failure.status} it.`;
    case 'invalid_input':
    case 'invalid_item':
      return Object.values(failure.fieldErrors).join(' ') || message;
    default:
      return message;
  }
}
