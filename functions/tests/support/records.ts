import { randomUUID } from 'node:crypto';
import { buildObjectPath } from '@waystamp/domain/attachments';
import { createDraftItem } from '@waystamp/domain/items';

const CREATED_AT = Date.parse('2027-02-28T12:00:00Z');

function buildIdentity(owner) {
  return { id: randomUUID(), org_id: owner.org_id, owner_id: owner.id, created_at: CREATED_AT };
}

export function buildTrip(owner, overrides = {}) {
  const draft = createDraftItem('trip', buildIdentity(owner), {
    purpose: 'Customer workshop',
    dest_city: 'Berlin',
    dest_country: 'DE',
    start_date: '2027-03-10',
    end_date: '2027-03-12',
    transport: 'rail',
    lodging: true,
    est_amount: 1400,
    unparsed_amount: null,
    currency: 'EUR',
    notes: null,
  });
  return { ...draft, ...overrides };
}

export function buildExpense(owner, overrides = {}) {
  const draft = createDraftItem('expense', buildIdentity(owner), {
    trip_id: null,
    spent_on: '2027-03-11',
    category_id: null,
    amount: 80.6,
    unparsed_amount: null,
    currency: 'EUR',
    merchant: 'Hotel Spree',
    description: null,
  });
  return { ...draft, ...overrides };
}

export function buildAttachment(expense, { id = randomUUID(), ...overrides } = {}) {
  return {
    id,
    org_id: expense.org_id,
    owner_id: expense.owner_id,
    expense_id: expense.id,
    object_path: buildObjectPath(expense.id, id),
    mime: 'image/jpeg',
    size_bytes: 1000,
    uploaded: true,
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildTransitionInput(item, action, overrides = {}) {
  return {
    requestId: randomUUID(),
    itemType: item.item_type,
    itemId: item.id,
    action,
    revision: item.revision,
    comment: action === 'reject' || action === 'return' ? 'Please explain.' : null,
    utcOffsetMinutes: 0,
    ...overrides,
  };
}
