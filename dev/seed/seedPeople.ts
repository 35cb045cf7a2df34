import type { User } from '@waystamp/domain/records';
import type { UserFields } from '@waystamp/domain/schemas';
import { createOrganization } from '@waystamp/functions/src/people/createOrganization';
import { createDependencies, getAdminFirestore } from '../builders/stackServer';
import { createUser, updateUser } from '../builders/users';
import { getRelativeInstant } from './instants';
import { TEST_LOGINS } from './testLogins';

export type People = Record<
  'amira' | 'daniel' | 'ingrid' | 'maya' | 'jun' | 'tomas' | 'priya' | 'sam',
  User
>;

/** Writes what signing in and editing the profile would have written. */
async function updateRecord(user: User, fields: Partial<User>): Promise<void> {
  await getAdminFirestore().collection('users').doc(user.id).update(fields);
}

/** Creates the organization and its users, and returns those who have used the app. */
export async function seedPeople(): Promise<People> {
  const foundedAt = getRelativeInstant(-180, '09:00');
  const { admin } = await createOrganization(createDependencies(foundedAt), {
    name: 'Halden Instruments',
    defaultCurrency: 'EUR',
    admin: { full_name: 'Amira Haddad', email: TEST_LOGINS.admin.email, department: 'Finance' },
  });
  const addUser = (
    full_name: string,
    email: string,
    employee_no: string,
    fields: Partial<UserFields>,
  ): Promise<User> => createUser(admin, { full_name, email, employee_no, ...fields }, foundedAt);

  const salesScope = { approval_scope: ['Sales'] };
  const salesApprover = { ...salesScope, role: 'approver', approver_id: admin.id } as const;
  const daniel = await addUser('Daniel Weiss', TEST_LOGINS.approver.email, 'E-0017', salesApprover);
  const report = { approver_id: daniel.id };
  const people: People = {
    amira: await updateUser(
      admin,
      admin,
      { ...salesScope, ...report, employee_no: 'E-0042' },
      foundedAt,
    ),
    daniel,
    ingrid: await addUser('Ingrid Solheim', TEST_LOGINS.approver2.email, 'E-0023', salesApprover),
    maya: await addUser('Maya Okafor', TEST_LOGINS.employee.email, 'E-0108', report),
    jun: await addUser('Jun Kato', 'jun@example.com', 'E-0115', report),
    tomas: await addUser('Tomás Lima', 'tomas@example.com', 'E-0094', report),
    priya: await addUser('Priya Nair', 'priya@example.com', 'E-0071', {
      ...report,
      department: 'Engineering',
    }),
    sam: await addUser('Sam Reed', 'sam@example.com', 'E-0063', {
      ...report,
      department: 'Support',
    }),
  };
  await addUser('Noah Fischer', TEST_LOGINS.newcomer.email, 'E-0131', report);
  // No approver covers Legal, which the Users screen points out.
  await addUser('Lena Berg', 'lena@example.com', 'E-0129', { department: 'Legal' });

  for (const user of Object.values(people)) {
    await updateRecord(user, { first_signed_in_at: foundedAt });
  }
  await updateRecord(people.amira, { phone: '+1 202 555 0142' });
  await updateRecord(people.maya, { phone: '+1 202 555 0117' });
  await updateRecord(people.priya, { default_currency: 'USD' });
  return people;
}
