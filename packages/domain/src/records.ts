/** Firestore document shapes. Field names are the stored names. */

/** The version of these shapes, stored on each organization. */
export const FIRESTORE_FORMAT_VERSION = 1;

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** `YYYY-MM-DD`, with no time zone. */
export type CalendarDate = string;
/** An integer count of hundredths of a currency unit. All money arithmetic uses it. */
export type Hundredths = number;

export const ROLES = ['employee', 'approver', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ITEM_TYPES = ['trip', 'expense'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const STATUSES = [
  'draft',
  'submitted',
  'approved',
  'returned',
  'rejected',
  'cancelled',
] as const;
export type Status = (typeof STATUSES)[number];

export const ACTIONS = ['submit', 'approve', 'reject', 'return', 'cancel'] as const;
export type Action = (typeof ACTIONS)[number];
export type Decision = Exclude<Action, 'submit' | 'cancel'>;

export const TRANSPORTS = ['air', 'rail', 'car', 'other'] as const;
export type Transport = (typeof TRANSPORTS)[number];

export const ATTACHMENT_MIME_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export type AttachmentMimeType = (typeof ATTACHMENT_MIME_TYPES)[number];

export interface User {
  id: string;
  org_id: string;
  email: string;
  full_name: string;
  employee_no: string;
  department: string;
  role: Role;
  approver_id: string | null;
  /** Copied by the server, because colleagues cannot read `users`. */
  approver_name: string | null;
  approval_scope: string[];
  phone: string | null;
  default_currency: string;
  push_enabled: boolean;
  active: boolean;
  /** A session is valid only while its token carries this value. */
  session_version: number;
  first_signed_in_at: Instant | null;
  deletion_requested_at: Instant | null;
  created_at: Instant;
}

/** The custom claims of an ID token. */
export interface SessionClaims {
  role: Role;
  org_id: string;
  session_version: number;
  session_ends_at: Instant;
}

interface DraftAmount {
  /** The typed amount while it does not parse, so that an incomplete draft loses no input. */
  unparsed_amount: string | null;
  currency: string;
}

/** The fields of a trip that its owner writes. A draft may hold empty strings and nulls. */
export interface TripContent extends DraftAmount {
  purpose: string;
  dest_city: string;
  dest_country: string | null;
  start_date: CalendarDate | null;
  end_date: CalendarDate | null;
  transport: Transport;
  lodging: boolean;
  est_amount: number | null;
  notes: string | null;
}

/** The fields of an expense that its owner writes. A draft may hold empty strings and nulls. */
export interface ExpenseContent extends DraftAmount {
  trip_id: string | null;
  spent_on: CalendarDate | null;
  category_id: string | null;
  amount: number | null;
  merchant: string;
  description: string | null;
}

export interface TimelineEntry {
  /** The request id of the action, and the id of its `approvals` document. */
  id: string;
  /** Null after the actor's data is purged. */
  actor_id: string | null;
  actor_name: string;
  action: Action;
  comment: string | null;
  at: Instant;
}

export interface Approval extends TimelineEntry {
  org_id: string;
  owner_id: string;
  item_type: ItemType;
  item_id: string;
}

/** Written only by the server. A new draft holds the values of `createDraftItem`. */
export interface WorkflowFields {
  status: Status;
  owner_name: string | null;
  owner_department: string | null;
  assigned_approver_id: string | null;
  assigned_approver_name: string | null;
  reviewer_ids: string[];
  submitted_at: Instant | null;
  /** The latest decision. Both fields are null again after a resubmission. */
  decided_by_id: string | null;
  decided_at: Instant | null;
  /** A copy of the item's `approvals` documents, oldest first, so a cached item is complete. */
  timeline: TimelineEntry[];
}

interface ItemBase extends WorkflowFields {
  id: string;
  org_id: string;
  owner_id: string;
  /** Starts at 1. Each content write and each transition adds 1; re-routing adds nothing. */
  revision: number;
  created_at: Instant;
  updated_at: Instant;
}

/** A trip's total for one category and currency. */
export interface SpendLine {
  category_id: string;
  currency: string;
  approved_hundredths: Hundredths;
  pending_hundredths: Hundredths;
}

export interface Trip extends ItemBase, TripContent {
  item_type: 'trip';
  /** Updated by the server in the transaction of each expense transition. */
  spend: SpendLine[];
}

/** What an expense's reviewers see of its trip, which they may not be allowed to read. */
export type TripSummary = Pick<
  Trip,
  | 'status'
  | 'purpose'
  | 'dest_city'
  | 'start_date'
  | 'end_date'
  | 'transport'
  | 'est_amount'
  | 'currency'
>;

export interface OverLimit {
  limit_hundredths: Hundredths;
  day_total_hundredths: Hundredths;
}

export interface ExpenseFlags {
  over_limit: OverLimit | null;
  possible_duplicate: boolean;
}

/** The server writes the flags, `category_name` and `trip_summary` at each submission. */
export interface Expense extends ItemBase, ExpenseContent, ExpenseFlags {
  item_type: 'expense';
  category_name: string | null;
  trip_summary: TripSummary | null;
}

export type Item = Trip | Expense;
export type ItemOf<Type extends ItemType> = { trip: Trip; expense: Expense }[Type];
export type ContentOf<Type extends ItemType> = { trip: TripContent; expense: ExpenseContent }[Type];

export interface Attachment {
  id: string;
  org_id: string;
  owner_id: string;
  expense_id: string;
  /** Always `buildObjectPath(expense_id, id)`. */
  object_path: string;
  mime: AttachmentMimeType;
  size_bytes: number;
  uploaded: boolean;
  created_at: Instant;
}

export interface Category {
  id: string;
  org_id: string;
  name: string;
  daily_limit: number | null;
  active: boolean;
}

export interface Notification {
  id: string;
  org_id: string;
  user_id: string;
  kind: 'decision' | 'new_pending' | 'reminder' | 'announcement';
  /** The transition that caused the notification. A cancellation has the kind `decision`. */
  action: Action | null;
  /** `user` is the subject of a deletion request. */
  item_type: ItemType | 'user' | null;
  item_id: string | null;
  title: string;
  body: string;
  /** The users whose name or item the text mentions. Purging one of them deletes the document. */
  mentioned_user_ids: string[];
  read: boolean;
  created_at: Instant;
}

export interface DeviceToken {
  id: string;
  user_id: string;
  token: string;
  platform: 'ios' | 'android' | 'web';
  updated_at: Instant;
}

/** One stored file that a purge must remove. Its id is the attachment's id. */
export interface PurgeRecord {
  id: string;
  org_id: string;
  user_id: string;
  object_path: string;
}

/** The collections that clients can read. */
export interface Collections {
  users: User;
  travelRequests: Trip;
  expenses: Expense;
  attachments: Attachment;
  approvals: Approval;
  categories: Category;
  notifications: Notification;
  deviceTokens: DeviceToken;
  purgeRecords: PurgeRecord;
}
export type CollectionName = keyof Collections;

export const ITEM_COLLECTIONS = { trip: 'travelRequests', expense: 'expenses' } as const;
