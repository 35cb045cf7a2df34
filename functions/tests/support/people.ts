import { randomUUID } from 'node:crypto';
import { createOrganization } from '../../src/people/createOrganization';
import { readUser } from './database';
import { callAs, dependencies } from './environment';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function buildUserFields(overrides = {}) {
  return {
    full_name: 'Maya Okafor',
    email: createEmail(),
    employee_no: 'E-1',
    role: 'employee',
    department: 'Sales',
    approver_id: null,
    approval_scope: [],
    ...overrides,
  };
}

export function addOrganization() {
  return createOrganization(dependencies, {
    name: 'Northwind',
    defaultCurrency: 'EUR',
    admin: { full_name: 'Ada Lind', email: createEmail(), department: 'Finance' },
  });
}

export async function addUser(admin, overrides = {}) {
  const input = { userId: randomUUID(), fields: buildUserFields(overrides) };
  return (await callAs(admin, 'createUser', input)).user;
}

export function addApprover(admin, overrides = {}) {
  return addUser(admin, { full_name: 'Daniel Weiss', role: 'approver', ...overrides });
}

/** Two approvers scoped to Sales, an employee who reports to the first, and an administrator. */
export async function addTeam() {
  const { admin, categories } = await addOrganization();
  const approver = await addApprover(admin, { approval_scope: ['Sales'] });
  const scopedApprover = await addApprover(admin, {
    full_name: 'Priya Nair',
    approval_scope: ['Sales'],
  });
  const employee = await addUser(admin, { approver_id: approver.id });
  return { admin, approver, scopedApprover, employee, category: categories[0] };
}

export async function updateUser(admin, user, changes, successorId = null) {
  const fields = { ...(await readUser(user)), ...changes };
  return (await callAs(admin, 'updateUser', { userId: user.id, fields, successorId })).user;
}

export async function deactivateUser(admin, user, successorId = null) {
  return (await callAs(admin, 'deactivateUser', { userId: user.id, successorId })).user;
}

export async function saveCategory(admin, { id = randomUUID(), ...overrides }) {
  const fields = { name: id, daily_limit: null, active: true, ...overrides };
  return (await callAs(admin, 'saveCategory', { categoryId: id, fields })).category;
}

export function getSortedIds(...records) {
  return records.map(({ id }) => id).sort();
}
