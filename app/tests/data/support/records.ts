import { randomUUID } from 'node:crypto';
import { addCalendarDays, getDateAtOffset } from '@waystamp/domain/dates';
import { createDraftItem } from '@waystamp/domain/items';
import type {
  Expense,
  ExpenseContent,
  Notification,
  Trip,
  TripContent,
  User,
} from '@waystamp/domain/records';
import type { PreparedDocument } from '../../../device/documents/types';

export function getFutureDate(dayCount: number): string {
  return addCalendarDays(getDateAtOffset(Date.now(), 0), dayCount);
}

export function buildUser(id: string, fields: Partial<User> = {}): User {
  return {
    id,
    org_id: 'organization',
    email: `${id}@example.com`,
    full_name: id,
    employee_no: '',
    department: 'Sales',
    role: 'employee',
    approver_id: null,
    approver_name: null,
    approval_scope: [],
    phone: null,
    default_currency: 'EUR',
    push_enabled: true,
    active: true,
    session_version: 1,
    first_signed_in_at: null,
    deletion_requested_at: null,
    created_at: 0,
    ...fields,
  };
}

export function buildTripContent(fields: Partial<TripContent> = {}): TripContent {
  return {
    purpose: 'Customer visit',
    dest_city: 'Lisbon',
    dest_country: 'PT',
    start_date: getFutureDate(10),
    end_date: getFutureDate(12),
    transport: 'air',
    lodging: true,
    est_amount: 900,
    unparsed_amount: null,
    currency: 'EUR',
    notes: null,
    ...fields,
  };
}

export function buildExpenseContent(fields: Partial<ExpenseContent> = {}): ExpenseContent {
  return {
    trip_id: null,
    spent_on: getFutureDate(11),
    category_id: null,
    amount: 12.5,
    unparsed_amount: null,
    currency: 'EUR',
    merchant: 'Taxi',
    description: null,
    ...fields,
  };
}

function buildIdentity(owner: User) {
  return { id: randomUUID(), org_id: owner.org_id, owner_id: owner.id, created_at: Date.now() };
}

export function buildTrip(owner: User, fields: Partial<Trip> = {}): Trip {
  return { ...createDraftItem('trip', buildIdentity(owner), buildTripContent()), ...fields };
}

export function buildExpense(owner: User, fields: Partial<Expense> = {}): Expense {
  return { ...createDraftItem('expense', buildIdentity(owner), buildExpenseContent()), ...fields };
}

export function buildNotification(user: User, fields: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    org_id: user.org_id,
    user_id: user.id,
    kind: 'announcement',
    action: null,
    item_type: null,
    item_id: null,
    title: 'New travel policy',
    body: 'Book rail for journeys under four hours.',
    mentioned_user_ids: [],
    read: false,
    created_at: Date.now(),
    ...fields,
  };
}

/** The data layer never decodes a document, so its bytes are just `text`. */
export function buildDocument(text = 'receipt'): PreparedDocument {
  return { mime: 'image/jpeg', bytes: Uint8Array.from(Buffer.from(text)) };
}

export function decodeText(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString();
}
