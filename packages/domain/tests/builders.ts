import { createDraftItem } from '../src/items';

const identity = { org_id: 'org', owner_id: 'owner', created_at: 0 };

export function buildTrip(overrides = {}) {
  const content = {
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
  };
  return { ...createDraftItem('trip', { ...identity, id: 'trip' }, content), ...overrides };
}

export function buildExpense(overrides = {}) {
  const content = {
    trip_id: 'trip',
    spent_on: '2027-03-11',
    category_id: 'meals',
    amount: 20,
    unparsed_amount: null,
    currency: 'EUR',
    merchant: 'Brasserie Nord',
    description: null,
  };
  return { ...createDraftItem('expense', { ...identity, id: 'expense' }, content), ...overrides };
}

export function buildCategory(overrides = {}) {
  return {
    id: 'meals',
    org_id: 'org',
    name: 'Meals',
    daily_limit: null,
    active: true,
    ...overrides,
  };
}

export function buildUser(id, overrides = {}) {
  return {
    id,
    org_id: 'org',
    department: 'Sales',
    role: 'employee',
    approver_id: null,
    approval_scope: [],
    active: true,
    ...overrides,
  };
}
