import type { User } from '@waystamp/domain/records';
import { createOrganization } from '@waystamp/functions/src/people/createOrganization';
import { createDependencies } from './stackServer';
import { createUniqueEmail, createUser } from './users';

/** All three reviewers are scoped to Sales. The starter categories have no limits. */
export interface TestOrganization {
  id: string;
  /** Amira Haddad, Finance. */
  admin: User;
  /** Daniel Weiss, Sales. */
  approver: User;
  /** Ingrid Solheim, Sales. */
  approver2: User;
  /** Maya Okafor, Sales. Her approver is `approver`. */
  employee: User;
}

/** Creates an organization that shares no id or address with any other. Its currency is EUR. */
export async function createTestOrganization(): Promise<TestOrganization> {
  const salesScope = { approval_scope: ['Sales'] };
  const { organization, admin } = await createOrganization(createDependencies(), {
    name: 'Halden Instruments',
    defaultCurrency: 'EUR',
    admin: {
      full_name: 'Amira Haddad',
      email: createUniqueEmail('admin'),
      department: 'Finance',
      ...salesScope,
    },
  });
  // In sequence: these transactions all write the Sales department, and would contend.
  const approverFields = { role: 'approver', ...salesScope } as const;
  const approver = await createUser(admin, { ...approverFields, full_name: 'Daniel Weiss' });
  const approver2 = await createUser(admin, { ...approverFields, full_name: 'Ingrid Solheim' });
  const employee = await createUser(admin, { full_name: 'Maya Okafor', approver_id: approver.id });
  return { id: organization.id, admin, approver, approver2, employee };
}
