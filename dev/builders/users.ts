import { randomUUID } from 'node:crypto';
import type { Instant, User } from '@waystamp/domain/records';
import type { UserFields } from '@waystamp/domain/schemas';
import { callAs, readRecord } from './stackServer';

/** Addresses are unique across all organizations of a stack. */
export function createUniqueEmail(prefix: string): string {
  return `${prefix}.${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates a user as `admin`: by default an employee in Sales without a named approver. */
export async function createUser(
  admin: User,
  overrides: Partial<UserFields> = {},
  at?: Instant,
): Promise<User> {
  const fields: UserFields = {
    full_name: 'Jun Kato',
    email: createUniqueEmail(overrides.role ?? 'employee'),
    employee_no: 'E-0200',
    role: 'employee',
    department: 'Sales',
    approver_id: null,
    approval_scope: [],
    ...overrides,
  };
  return (await callAs(admin, 'createUser', { userId: randomUUID(), fields }, at)).user;
}

export async function updateUser(
  admin: User,
  { id: userId }: User,
  changes: Partial<UserFields>,
  at?: Instant,
): Promise<User> {
  const fields = { ...(await readRecord('users', userId)), ...changes };
  return (await callAs(admin, 'updateUser', { userId, fields, successorId: null }, at)).user;
}
