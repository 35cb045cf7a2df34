// The fixture is a database that format version 1 wrote, with every collection. It must never be
// regenerated: a later format has to pass these tests unchanged or through a migration.
import { sendReminders } from '../src/notifications/sendReminders';
import { runAllJobs } from '../src/propagation/runJobs';
import fixture from './fixtures/firestoreVersion1.json';
import { findPathsContaining, readRecord, readRecords } from './support/database';
import { callAs, clock, dependencies, firestore } from './support/environment';
import { applyAction } from './support/items';
import { addUser } from './support/people';
import { verifyCode } from './support/signIn';

const EXPORT_TIME = Date.parse('2027-03-04T12:00:00Z');

function getRecords(collection) {
  const entries = Object.entries(fixture).filter(([path]) => path.startsWith(`${collection}/`));
  return entries.map(([, record]) => record);
}

const admin = getRecords('users').find(({ role }) => role === 'admin');

beforeEach(async () => {
  clock.now = EXPORT_TIME;
  const batch = firestore.batch();
  for (const [path, record] of Object.entries(fixture)) {
    const timestamps = record.delete_at && { delete_at: new Date(record.delete_at) };
    batch.set(firestore.doc(path), { ...record, ...timestamps });
  }
  await batch.commit();
});

test('an open challenge signs its user in', async () => {
  const [challenge] = getRecords('signInChallenges');
  const { user } = await verifyCode({ challengeId: challenge.id, code: '01234567' });
  expect(user.id).toBe('approver');
});

test.each([
  ['employee', 'submit', 'travelRequests/draft-trip', 'submitted'],
  ['employee', 'cancel', 'travelRequests/approved-trip', 'cancelled'],
  ['employee', 'submit', 'expenses/returned-expense', 'submitted'],
  ['approver', 'reject', 'expenses/submitted-expense', 'rejected'],
])('the %s can %s %s', async (actorId, action, path, status) => {
  const item = fixture[path];
  expect(await applyAction(fixture[`users/${actorId}`], item, action)).toMatchObject({
    status,
    reviewer_ids: ['approver'],
    timeline: [...item.timeline, { action }],
  });
});

test("an approval continues the trip's stored spend", async () => {
  await applyAction(fixture['users/approver'], fixture['expenses/submitted-expense'], 'approve');
  expect((await readRecord('travelRequests', 'approved-trip')).spend).toEqual([
    { category_id: 'hotels', currency: 'EUR', approved_hundredths: 8060, pending_hundredths: 0 },
  ]);
});

test('a new user gets the stored currency and department spelling', async () => {
  const user = await addUser(admin, { department: 'SALES' });
  expect(user).toMatchObject({ department: 'Sales', default_currency: 'EUR' });
});

test('an unfinished rename completes', async () => {
  await runAllJobs(dependencies);
  expect((await readRecord('users', 'employee')).approver_name).toBe('Daniel Roth');
});

test('an unfinished purge completes', async () => {
  const removedFileIds = getRecords('purgeRecords').map(({ id }) => id);
  await callAs(admin, 'purgeUser', { userId: 'leaver', removedFileIds });
  expect(await findPathsContaining('leaver')).toEqual([]);
});

test("the previous day's reminder is not repeated", async () => {
  await sendReminders({ firestore, getNow: () => Date.parse('2027-03-05T12:00:00Z') });
  expect(await readRecords('notifications', 'kind', 'reminder')).toHaveLength(1);
});
