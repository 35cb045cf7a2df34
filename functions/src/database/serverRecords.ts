/** The shapes of the documents that no client can read or write. */

import type { CalendarDate, Instant } from '@waystamp/domain/records';
import type { CodeFormat } from '@waystamp/domain/signIn';
import type { Timestamp } from 'firebase-admin/firestore';

export interface Organization {
  id: string;
  name: string;
  default_currency: string;
  format_version: number;
  /** Each category change adds 1, which serializes the checks for a unique name. */
  category_revision: number;
  created_at: Instant;
}

/** Holds a department's spelling, and lets routing find its reviewers without a query. */
export interface Department {
  id: string;
  org_id: string;
  name: string;
  /** The active approvers and administrators whose scope holds the department. */
  reviewer_ids: string[];
}

/** Keeps an address unique across organizations. Its id derives from the address. */
export interface EmailReservation {
  id: string;
  user_id: string;
}

/** Lets a submission find one owner's expenses of one date without a query. Its id derives from both. */
export interface ExpenseDay {
  id: string;
  owner_id: string;
  expense_ids: string[];
}

export interface SignInChallenge {
  id: string;
  user_id: string;
  code_hash: string;
  code_format: CodeFormat;
  attempt_count: number;
  expires_at: Instant;
  /** For the TTL policy only, which deletes up to a day late. */
  delete_at: Timestamp;
}

export interface UnusedCode {
  challenge_id: string;
  /** The keyed hash of the device token if `is_known_device`, otherwise of the caller address. */
  source_hash: string;
  is_known_device: boolean;
  at: Instant;
}

/** Its id is the user's id. */
export interface AccountCounters {
  id: string;
  wrong_guesses: { at: Instant }[];
  unused_codes: UnusedCode[];
}

/** Its id is the keyed hash of the caller address. */
interface CallerCounters {
  id: string;
  unknown_emails: { email_hash: string; at: Instant }[];
  delete_at: Timestamp;
}

export interface UserJob {
  id: string;
  subject_type: 'user';
  subject_id: string;
  successor_id: string | null;
  is_renamed: boolean;
}

interface CategoryJob {
  id: string;
  subject_type: 'category';
  subject_id: string;
}

/** Commits with a change to its subject, and is deleted once every copy reflects the change. */
export type PropagationJob = UserJob | CategoryJob;

/** Exists from the first call of a purge to its end. Its id is the user's id. */
interface PurgeMarker {
  id: string;
}

export type ReminderTopic = 'review' | 'expenses';

/** Its id is the user's id. */
export interface LastReminder {
  id: string;
  topic: ReminderTopic;
  /** In UTC. */
  sent_on: CalendarDate;
}

export interface ServerCollections {
  organizations: Organization;
  departments: Department;
  emailReservations: EmailReservation;
  expenseDays: ExpenseDay;
  signInChallenges: SignInChallenge;
  accountCounters: AccountCounters;
  callerCounters: CallerCounters;
  propagationJobs: PropagationJob;
  purgeMarkers: PurgeMarker;
  lastReminders: LastReminder;
}
