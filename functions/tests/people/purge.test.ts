import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../src/durations';
import { sendReminders } from '../../src/notifications/sendReminders';
import {
  findPathsContaining,
  interruptCall,
  readItem,
  readRecords,
  readUser,
  writeRecords,
} from '../support/database';
import { auth, callAs, clock, dependencies, getOutcome } from '../support/environment';
import { addExpense, addTrip } from '../support/items';
import { addApprover, addTeam, addUser, deactivateUser } from '../support/people';
import { buildAttachment, buildExpense } from '../support/records';
import { requestCode } from '../support/signIn';

let team;

beforeAll(async () => {
  team = await addTeam();
});

async function callPurge(user, removedFiles = []) {
  const input = { userId: user.id, removedFileIds: removedFiles.map(({ id }) => id) };
  return (await callAs(team.admin, 'purgeUser', input)).pendingFiles;
}

/** Loops as the administrator's device does. `storedPaths` stands for its MediaStore. */
async function runPurge(user, storedPaths = new Set()) {
  let pendingFiles = [];
  do {
    pendingFiles = await callPurge(user, pendingFiles);
    for (const { object_path } of pendingFiles) storedPaths.delete(object_path);
  } while (pendingFiles.length > 0);
}

async function addLeaverWithFiles(fileCount) {
  const user = await deactivateUser(team.admin, await addUser(team.admin));
  const expenses = Array.from({ length: fileCount }, () => buildExpense(user));
  const attachments = expenses.map((expense) => buildAttachment(expense));
  await writeRecords('expenses', expenses);
  await writeRecords('attachments', attachments);
  return { user, attachments };
}

describe('after the purge of an approver who also travelled', () => {
  const phone = '+49 30 5550 1234';
  let leaver;
  let ownTrip;
  let decidedTrip;

  beforeAll(async () => {
    leaver = await addApprover(team.admin, { full_name: 'Zora Quist', approval_scope: ['Sales'] });
    await writeRecords('users', [{ ...leaver, phone }]);
    await writeRecords('deviceTokens', [{ id: randomUUID(), user_id: leaver.id }]);
    await auth.createUser({ uid: leaver.id });
    await requestCode(leaver.email);

    const ownTeam = { ...team, employee: leaver };
    ownTrip = await addTrip(ownTeam, 'approved', { dest_city: 'Tromsø' });
    await addExpense(ownTeam, ownTrip, 'submitted', { merchant: 'Fjord Grill' });
    await addExpense(ownTeam, ownTrip, 'draft', { merchant: 'Fjord Grill' });

    const report = await addUser(team.admin, { approver_id: leaver.id });
    decidedTrip = await addTrip({ employee: report, approver: leaver }, 'rejected');
    await addTrip({ employee: report }, 'submitted');

    clock.now += 20 * DAY_MS;
    await sendReminders(dependencies);
    await callAs(leaver, 'requestDeletion');
    await deactivateUser(team.admin, leaver);
    await runPurge(leaver);
  });

  test.each([
    ['id', () => leaver.id],
    ['name', () => leaver.full_name],
    ['address', () => leaver.email],
    ['phone', () => phone],
    ['trip id', () => ownTrip.id],
    ['destination', () => 'Tromsø'],
    ['merchant', () => 'Fjord Grill'],
  ])('no document holds their %s', async (_title, getText) => {
    expect(await findPathsContaining(getText())).toEqual([]);
  });

  test('Auth has no account for them', async () => {
    await expect(auth.getUser(leaver.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('their decisions stay under "Former employee"', async () => {
    const [submission, rejection] = decidedTrip.timeline;
    const anonymized = { ...rejection, actor_id: null, actor_name: 'Former employee' };
    expect((await readItem(decidedTrip)).timeline).toEqual([submission, anonymized]);
    expect(await readRecords('approvals', 'id', rejection.id)).toMatchObject([anonymized]);
  });

  test('a repeated call reports completion', async () => {
    expect(await callPurge(leaver)).toEqual([]);
  });
});

test('an active user cannot be purged', async () => {
  expect(await getOutcome(callPurge(team.employee))).toBe('user_still_active');
});

describe('while a file is not confirmed as removed', () => {
  let user;
  let expectedRecords;

  beforeEach(async () => {
    const leaver = await addLeaverWithFiles(1);
    const [{ id, org_id, object_path }] = leaver.attachments;
    user = leaver.user;
    expectedRecords = [{ id, org_id, object_path, user_id: user.id }];
    await callPurge(user);
  });

  test('it is listed again and the user stays', async () => {
    expect(await callPurge(user)).toEqual(expectedRecords);
    expect(await readUser(user)).toEqual(user);
  });

  test("another user's purge cannot confirm it", async () => {
    await callPurge((await addLeaverWithFiles(1)).user, expectedRecords);
    expect(await readRecords('purgeRecords', 'user_id', user.id)).toEqual(expectedRecords);
  });

  test('the user cannot be reactivated', async () => {
    const call = callAs(team.admin, 'reactivateUser', { userId: user.id });
    expect(await getOutcome(call)).toBe('purge_in_progress');
  });
});

// Each of the three calls for 260 files uses two batches; the later ones delete the records.
test.each([
  ['files', 4],
  ['records', 8],
])('a purge of 520 records that is interrupted in the %s finishes', async (_phase, batchNumber) => {
  const { user, attachments } = await addLeaverWithFiles(260);
  const storedPaths = new Set(attachments.map(({ object_path }) => object_path));
  interruptCall('batch', batchNumber);
  await expect(runPurge(user, storedPaths)).rejects.toThrow('interrupted');

  await runPurge(user, storedPaths);

  expect(storedPaths.size).toBe(0);
  expect(await findPathsContaining(user.id)).toEqual([]);
});
