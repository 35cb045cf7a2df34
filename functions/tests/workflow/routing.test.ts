import { readItem, readRecords, writeRecords } from '../support/database';
import { getOutcome } from '../support/environment';
import { addTrip, applyAction } from '../support/items';
import { addApprover, addOrganization, addTeam, addUser, getSortedIds } from '../support/people';

let team;

beforeAll(async () => {
  team = await addTeam();
});

async function submitAsNewUser(fields) {
  return addTrip({ employee: await addUser(team.admin, fields) }, 'submitted');
}

async function readNotifiedIds(item) {
  const notifications = await readRecords('notifications', 'item_id', item.id);
  return notifications.map(({ user_id }) => user_id).sort();
}

test('the named approver is assigned and notified, and all in scope can review', async () => {
  const trip = await addTrip(team, 'submitted');
  expect(trip).toMatchObject({
    assigned_approver_id: team.approver.id,
    assigned_approver_name: 'Daniel Weiss',
    reviewer_ids: getSortedIds(team.approver, team.scopedApprover),
  });
  expect(await readNotifiedIds(trip)).toEqual([team.approver.id]);
});

test('a named approver needs no scope', async () => {
  const approver = await addApprover(team.admin);
  const trip = await submitAsNewUser({ department: 'Legal', approver_id: approver.id });
  expect(trip.reviewer_ids).toEqual([approver.id]);
});

test('with no named approver, each approver in scope is told once and the owner is not', async () => {
  const trip = await submitAsNewUser({});
  expect(trip.assigned_approver_id).toBeNull();
  expect(await readNotifiedIds(trip)).toEqual(getSortedIds(team.approver, team.scopedApprover));
});

test('with no approver at all, the administrators decide', async () => {
  const trip = await submitAsNewUser({ department: 'Legal' });
  expect(trip.reviewer_ids).toEqual([team.admin.id]);
  expect(await getOutcome(applyAction(team.admin, trip, 'approve'))).toBe('ok');
});

test('an approver is not a reviewer of their own item', async () => {
  const trip = await addTrip({ employee: team.approver }, 'submitted');
  expect(trip.reviewer_ids).toEqual([team.scopedApprover.id]);
});

test('an administrator cannot approve their own item', async () => {
  const { admin } = await addOrganization();
  const owner = await addUser(admin, { role: 'admin', approval_scope: ['Sales'] });
  const trip = await addTrip({ employee: owner }, 'submitted');
  expect(await getOutcome(applyAction(owner, trip, 'approve'))).toBe('self_approval');
});

test('with nobody to review, the submission is refused and the draft stays', async () => {
  const draft = await addTrip({ employee: team.admin }, 'draft');
  expect(await getOutcome(applyAction(team.admin, draft, 'submit'))).toBe('no_reviewer');
  expect(await readItem(draft)).toEqual(draft);
});

test('a decision checks the live scope, before any re-routing has run', async () => {
  const approver = await addApprover(team.admin, { approval_scope: ['Support'] });
  const trip = await submitAsNewUser({ department: 'Support' });
  await writeRecords('users', [{ ...approver, approval_scope: [] }]);
  expect(trip.reviewer_ids).toEqual([approver.id]);
  expect(await getOutcome(applyAction(approver, trip, 'approve'))).toBe('forbidden');
});
