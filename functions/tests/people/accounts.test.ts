import { randomUUID } from 'node:crypto';
import { readInbox, readRecords, readUser } from '../support/database';
import {
  auth,
  callAs,
  clock,
  getFailure,
  getLastMail,
  getOutcome,
  mailer,
  START_TIME,
} from '../support/environment';
import {
  addApprover,
  addOrganization,
  addUser,
  buildUserFields,
  createEmail,
  deactivateUser,
  updateUser,
} from '../support/people';
import { signIn } from '../support/signIn';

jest.mock('firebase-functions/logger');

let admin;

beforeEach(async () => {
  ({ admin } = await addOrganization());
});

describe('creating a user', () => {
  test("stores the organization's currency and the approver's name", async () => {
    const user = await addUser(admin, { approver_id: admin.id });
    expect(await readUser(user)).toMatchObject({
      org_id: admin.org_id,
      active: true,
      default_currency: 'EUR',
      approver_name: 'Ada Lind',
    });
  });

  test('mails a welcome that links to the app and keeps the name as text', async () => {
    const user = await addUser(admin, { full_name: '<b>Tom</b> & Co' });
    const { to, text, html } = getLastMail();
    expect(to).toBe(user.email);
    expect(text).toContain('Welcome, <b>Tom</b> & Co');
    expect(html).toContain('Welcome, &lt;b&gt;Tom&lt;/b&gt; &amp; Co');
    expect(html).toContain('href="https://travel.example.com"');
  });

  test('keeps the user when the mail fails', async () => {
    mailer.send.mockRejectedValue(new Error('connection refused'));
    const input = { userId: randomUUID(), fields: buildUserFields() };
    const { user, isWelcomeSent } = await callAs(admin, 'createUser', input);
    expect(isWelcomeSent).toBe(false);
    expect(await readUser(user)).toEqual(user);
  });

  test('twice with one id yields one user', async () => {
    const input = { userId: randomUUID(), fields: buildUserFields() };
    const { user } = await callAs(admin, 'createUser', input);
    await callAs(admin, 'createUser', input);
    expect(await readRecords('users', 'email', user.email)).toEqual([user]);
  });

  test('refuses an address that any organization has, whatever its case', async () => {
    const { email } = (await addOrganization()).admin;
    const call = addUser(admin, { email: ` ${email.toUpperCase()} ` });
    expect(await getOutcome(call)).toBe('email_taken');
  });

  test('twice at once with one address yields one user', async () => {
    const email = createEmail();
    const outcomes = await Promise.all([1, 2].map(() => getOutcome(addUser(admin, { email }))));
    expect(outcomes.sort()).toEqual(['email_taken', 'ok']);
  });

  test('ignores fields that only the server writes', async () => {
    const user = await addUser(admin, { org_id: 'other', session_version: 9 });
    expect(user).toMatchObject({ org_id: admin.org_id, session_version: 1 });
  });

  test.each([
    ['full_name', 'x'.repeat(121), 'Use at most 120 characters.'],
    ['department', 'x'.repeat(61), 'Use at most 60 characters.'],
    [
      'email',
      'a@example.com\nBcc: b@example.com',
      'Enter an email address, like name@company.com.',
    ],
    ['approval_scope', Array(101).fill('Sales'), 'Choose at most 100 departments.'],
  ])('names an invalid %s', async (field, value, message) => {
    expect(await getFailure(addUser(admin, { [field]: value }))).toEqual({
      reason: 'invalid_input',
      fieldErrors: { [field]: message },
    });
  });
});

describe.each([
  ['an employee', () => addUser(admin)],
  ['a deactivated approver', async () => deactivateUser(admin, await addApprover(admin))],
  ["another organization's administrator", async () => (await addOrganization()).admin],
  ['the user themself', (user) => user],
])('%s', (_title, createCandidate) => {
  test('cannot be the approver', async () => {
    const user = await addApprover(admin);
    const call = updateUser(admin, user, { approver_id: (await createCandidate(user)).id });
    expect(await getOutcome(call)).toBe('invalid_approver');
  });

  test('cannot be the successor', async () => {
    const user = await addApprover(admin);
    const call = deactivateUser(admin, user, (await createCandidate(user)).id);
    expect(await getOutcome(call)).toBe('invalid_approver');
  });
});

describe('a department', () => {
  test('keeps one spelling in departments and scopes', async () => {
    const fields = { department: ' FINANCE ', approval_scope: ['finance', 'Finance'] };
    expect(await addApprover(admin, fields)).toMatchObject({
      department: 'Finance',
      approval_scope: ['Finance'],
    });
  });

  test('can be respelled while nobody else uses it', async () => {
    const user = await addUser(admin, { department: 'it' });
    await updateUser(admin, user, { department: 'IT' });
    expect((await addUser(admin, { department: 'it' })).department).toBe('IT');
  });
});

test('an address is fixed after the first sign-in', async () => {
  const user = await addUser(admin);
  await signIn(user.email);
  expect(await getOutcome(updateUser(admin, user, { email: createEmail() }))).toBe('email_locked');
});

test('an employee has no approval scope', async () => {
  const user = await addApprover(admin, { approval_scope: ['Sales'] });
  expect((await updateUser(admin, user, { role: 'employee' })).approval_scope).toEqual([]);
});

test('Resend welcome reports a failed mail', async () => {
  mailer.send.mockRejectedValue(new Error('connection refused'));
  const call = callAs(admin, 'resendWelcome', { userId: admin.id });
  expect(await getOutcome(call)).toBe('mail_failed');
});

describe('a session', () => {
  test('survives a change of scope', async () => {
    const user = await addApprover(admin);
    await updateUser(admin, user, { approval_scope: ['Sales'] });
    expect(await callAs(user, 'checkSession')).toEqual({ serverTime: START_TIME });
  });

  test('from before a deactivation stays ended after reactivation', async () => {
    const user = await addUser(admin);
    await deactivateUser(admin, user);
    await callAs(admin, 'reactivateUser', { userId: user.id });
    expect(await getOutcome(callAs(user, 'checkSession'))).toBe('session_ended');
  });
});

describe('the Auth account', () => {
  let user;

  beforeEach(async () => {
    user = await addUser(admin);
    await auth.createUser({ uid: user.id });
  });

  test('is disabled and its refresh tokens are revoked on deactivation', async () => {
    const revokeRefreshTokens = jest.spyOn(auth, 'revokeRefreshTokens');
    await deactivateUser(admin, user);
    expect((await auth.getUser(user.id)).disabled).toBe(true);
    expect(revokeRefreshTokens).toHaveBeenCalledWith(user.id);
  });

  test('is enabled on reactivation', async () => {
    await deactivateUser(admin, user);
    await callAs(admin, 'reactivateUser', { userId: user.id });
    expect((await auth.getUser(user.id)).disabled).toBe(false);
  });
});

describe('the last administrator', () => {
  test('cannot be demoted', async () => {
    expect(await getOutcome(updateUser(admin, admin, { role: 'approver' }))).toBe('last_admin');
  });

  test('cannot be deactivated', async () => {
    await deactivateUser(admin, await addUser(admin, { role: 'admin' }));
    expect(await getOutcome(deactivateUser(admin, admin))).toBe('last_admin');
  });

  test('remains when two demote each other at once', async () => {
    const secondAdmin = await addUser(admin, { role: 'admin' });
    await Promise.all([
      getOutcome(updateUser(admin, secondAdmin, { role: 'employee' })),
      getOutcome(updateUser(secondAdmin, admin, { role: 'employee' })),
    ]);
    const users = await readRecords('users', 'org_id', admin.org_id);
    expect(users.map(({ role }) => role).sort()).toEqual(['admin', 'employee']);
  });
});

test('a repeated deletion request yields one announcement that opens the user', async () => {
  const user = await addUser(admin);
  await callAs(user, 'requestDeletion');
  clock.now += 1000;
  await callAs(user, 'requestDeletion');
  expect((await readUser(user)).deletion_requested_at).toBe(START_TIME);
  expect(await readInbox(admin)).toMatchObject([
    { kind: 'announcement', item_type: 'user', item_id: user.id, created_at: START_TIME },
  ]);
});
