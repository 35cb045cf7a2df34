import { randomUUID } from 'node:crypto';
import { contracts } from '@waystamp/domain/contracts';
import {
  callWithAuth,
  createAuth,
  getFailure,
  getOutcome,
  START_TIME,
} from './support/environment';
import { addExpense, addTrip } from './support/items';
import {
  addApprover,
  addOrganization,
  addTeam,
  addUser,
  buildUserFields,
  deactivateUser,
  updateUser,
} from './support/people';
import { buildTransitionInput } from './support/records';
import { requestCode } from './support/signIn';

const SESSION_FAILURES = {
  signedOut: 'unauthenticated',
  selfRegistered: 'inactive',
  deactivated: 'inactive',
  demoted: 'session_ended',
  expired: 'session_ended',
  passwordProvider: 'session_ended',
};
const MEMBERS = ['owner', 'colleague', 'reviewer', 'outOfScopeApprover', 'admin', 'foreignAdmin'];

let team;
let trip;
let callers;

beforeAll(async () => {
  team = await addTeam();
  trip = await addTrip(team, 'approved');
  const { admin } = team;
  const deactivatedAdmin = await addUser(admin, { role: 'admin', approval_scope: ['Sales'] });
  const demotedAdmin = await addUser(admin, { role: 'admin', approval_scope: ['Sales'] });
  await deactivateUser(admin, deactivatedAdmin);
  await updateUser(admin, demotedAdmin, { role: 'employee' });
  callers = {
    signedOut: undefined,
    selfRegistered: {
      uid: randomUUID(),
      token: { email: admin.email, firebase: { sign_in_provider: 'password' } },
    },
    deactivated: createAuth(deactivatedAdmin),
    demoted: createAuth(demotedAdmin),
    expired: { uid: admin.id, token: { ...createAuth(admin).token, session_ends_at: START_TIME } },
    passwordProvider: createAuth(admin, 'password'),
    owner: createAuth(team.employee),
    colleague: createAuth(await addUser(admin)),
    reviewer: createAuth(team.approver),
    outOfScopeApprover: createAuth(await addApprover(admin, { approval_scope: ['Legal'] })),
    admin: createAuth(admin),
    foreignAdmin: createAuth((await addOrganization()).admin),
  };
});

function assignOutcome(callerNames, outcome) {
  return Object.fromEntries(callerNames.map((name) => [name, outcome]));
}

function allowOnly(callerNames, foreignAdmin) {
  return {
    ...SESSION_FAILURES,
    ...assignOutcome(MEMBERS, 'forbidden'),
    ...assignOutcome(callerNames, 'ok'),
    foreignAdmin,
  };
}

const ANYONE = assignOutcome([...Object.keys(SESSION_FAILURES), ...MEMBERS], 'ok');
const ANY_MEMBER = allowOnly(MEMBERS, 'ok');
// These create a record in the caller's own organization.
const ANY_ADMIN = allowOnly(['admin'], 'ok');
const OWN_ADMIN = allowOnly(['admin'], 'not_found');
const OWNER = allowOnly(['owner'], 'not_found');
const REVIEWER = { ...allowOnly(['reviewer'], 'not_found'), owner: 'self_approval' };

async function createUserInput() {
  const user = await addUser(team.admin);
  return { userId: user.id, fields: user, successorId: null, removedFileIds: [] };
}

async function createInactiveUserInput() {
  const input = await createUserInput();
  await deactivateUser(team.admin, input.fields);
  return input;
}

function buildTransitionCase(action, status, expected) {
  const createInput = async () => buildTransitionInput(await addTrip(team, status), action);
  return [`transitionItem ${action}`, expected, createInput];
}

const CASES = [
  ['requestSignInCode', ANYONE, () => ({ email: team.employee.email, deviceToken: null })],
  ['verifySignInCode', ANYONE, () => requestCode(team.approver.email)],
  ['checkSession', ANY_MEMBER, () => ({})],
  ['requestDeletion', ANY_MEMBER, () => ({})],
  buildTransitionCase('submit', 'draft', OWNER),
  buildTransitionCase('cancel', 'submitted', OWNER),
  buildTransitionCase('approve', 'submitted', REVIEWER),
  buildTransitionCase('reject', 'submitted', REVIEWER),
  buildTransitionCase('return', 'submitted', REVIEWER),
  [
    'getTripSpend',
    allowOnly(['owner', 'reviewer'], 'not_found'),
    async () => ({ expenseId: (await addExpense(team, trip, 'submitted')).id }),
  ],
  ['createUser', ANY_ADMIN, () => ({ userId: randomUUID(), fields: buildUserFields() })],
  ['createUser with an existing id', allowOnly(['admin'], 'forbidden'), createUserInput],
  ['updateUser', OWN_ADMIN, createUserInput],
  ['deactivateUser', OWN_ADMIN, createUserInput],
  ['reactivateUser', OWN_ADMIN, createInactiveUserInput],
  ['resendWelcome', OWN_ADMIN, createUserInput],
  ['purgeUser', OWN_ADMIN, createInactiveUserInput],
  ['saveCategory', OWN_ADMIN, () => ({ categoryId: team.category.id, fields: team.category })],
  [
    'sendAnnouncement',
    ANY_ADMIN,
    () => ({ requestId: randomUUID(), fields: { title: 'Policy', body: 'Rail first.' } }),
  ],
];

test('the matrix covers every callable', () => {
  const coveredNames = new Set(CASES.map(([title]) => title.split(' ')[0]));
  expect(coveredNames).toEqual(new Set(Object.keys(contracts)));
});

test.each(CASES)('%s admits only the intended callers', async (title, expected, createInput) => {
  const [name] = title.split(' ');
  const outcomes = {};
  let input = await createInput();
  for (const [callerName, auth] of Object.entries(callers)) {
    outcomes[callerName] = await getOutcome(callWithAuth(auth, name, input));
    if (outcomes[callerName] === 'ok') input = await createInput();
  }
  expect(outcomes).toEqual(expected);
});

test.each(Object.keys(contracts))('%s refuses input that is not an object', async (name) => {
  expect(await getOutcome(callWithAuth(callers.admin, name, 'text'))).toBe('invalid_input');
});

test('an id with a path separator is refused under its field name', async () => {
  const call = callWithAuth(callers.owner, 'getTripSpend', { expenseId: 'a/b/c' });
  expect(await getFailure(call)).toEqual({
    reason: 'invalid_input',
    fieldErrors: { expenseId: expect.any(String) },
  });
});
