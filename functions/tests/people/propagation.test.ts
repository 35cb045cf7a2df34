import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '../../src/database/queries';
import { runAllJobs } from '../../src/propagation/runJobs';
import {
  findPathsContaining,
  interruptCall,
  readInbox,
  readItem,
  readRecords,
  readUser,
  writeRecords,
} from '../support/database';
import { callAs, dependencies, getOutcome } from '../support/environment';
import { addExpense, addTrip, applyAction } from '../support/items';
import {
  addApprover,
  addTeam,
  addUser,
  deactivateUser,
  getSortedIds,
  updateUser,
} from '../support/people';

let team;
let admin;
let approver;
let scopedApprover;
let employee;

beforeEach(async () => {
  team = await addTeam();
  ({ admin, approver, scopedApprover, employee } = team);
});

async function readReviewerIds(item) {
  return (await readItem(item)).reviewer_ids;
}

describe('when an approver leaves', () => {
  test('the successor gets their people', async () => {
    await deactivateUser(admin, approver, scopedApprover.id);
    expect(await readUser(employee)).toMatchObject({
      approver_id: scopedApprover.id,
      approver_name: 'Priya Nair',
    });
  });

  test.each(['approve', 'reject', 'return'])('the successor can %s what waits', async (action) => {
    const expense = await addExpense(team, await addTrip(team, 'approved'), 'submitted');
    const successor = await addApprover(admin);
    await deactivateUser(admin, approver, successor.id);
    expect(await readReviewerIds(expense)).toEqual(getSortedIds(successor, scopedApprover));
    expect(await getOutcome(applyAction(successor, expense, action))).toBe('ok');
  });

  test('a successor who reported to them does not become their own approver', async () => {
    const successor = await addApprover(admin, { approver_id: approver.id });
    await deactivateUser(admin, approver, successor.id);
    expect(await readUser(successor)).toMatchObject({ approver_id: null, approver_name: null });
  });

  test('a demotion without a successor leaves pending items to the scopes', async () => {
    const trip = await addTrip(team, 'submitted');
    await updateUser(admin, approver, { role: 'employee' });
    expect(await readItem(trip)).toEqual({
      ...trip,
      reviewer_ids: [scopedApprover.id],
      assigned_approver_id: null,
      assigned_approver_name: null,
    });
  });

  test('a report can be deactivated before the hand-over has finished', async () => {
    await writeRecords('users', [{ ...approver, active: false }]);
    expect(await getOutcome(deactivateUser(admin, employee))).toBe('ok');
  });

  test('a decided item loses the leaver and does not gain the successor', async () => {
    const trip = await addTrip(team, 'approved');
    await deactivateUser(admin, approver, (await addApprover(admin)).id);
    expect(await readReviewerIds(trip)).toEqual([scopedApprover.id]);
  });
});

describe('a pending item', () => {
  test("follows a change of its owner's approver", async () => {
    const trip = await addTrip(team, 'submitted');
    await updateUser(admin, employee, { approver_id: scopedApprover.id });
    expect((await readItem(trip)).assigned_approver_name).toBe('Priya Nair');
  });

  test("follows a change of its owner's department", async () => {
    const trip = await addTrip(team, 'submitted');
    await updateUser(admin, employee, { department: 'Legal' });
    expect(await readReviewerIds(trip)).toEqual([approver.id]);
  });

  test('loses a reviewer whose scope shrinks', async () => {
    const trip = await addTrip(team, 'submitted');
    await updateUser(admin, scopedApprover, { approval_scope: ['Legal'] });
    expect(await readReviewerIds(trip)).toEqual([approver.id]);
  });

  test('moves from the administrators to a new approver in scope', async () => {
    const owner = await addUser(admin, { department: 'Legal' });
    const trip = await addTrip({ employee: owner }, 'submitted');
    const newApprover = await addApprover(admin, { approval_scope: ['legal'] });
    expect(await readReviewerIds(trip)).toEqual([newApprover.id]);
  });

  test('without an approver reaches a new administrator', async () => {
    const owner = await addUser(admin, { department: 'Legal' });
    const trip = await addTrip({ employee: owner }, 'submitted');
    const newAdmin = await addUser(admin, { role: 'admin' });
    expect(await readReviewerIds(trip)).toEqual(getSortedIds(admin, newAdmin));
  });

  test('reaches a reactivated approver in scope', async () => {
    await deactivateUser(admin, scopedApprover);
    const trip = await addTrip(team, 'submitted');
    await callAs(admin, 'reactivateUser', { userId: scopedApprover.id });
    expect(await readReviewerIds(trip)).toEqual(getSortedIds(approver, scopedApprover));
  });

  test('stays decidable after its owner leaves', async () => {
    const trip = await addTrip(team, 'submitted');
    await deactivateUser(admin, employee);
    expect(await getOutcome(applyAction(approver, trip, 'approve'))).toBe('ok');
  });
});

test('a draft is not routed when its owner changes', async () => {
  const draft = await addTrip(team, 'draft');
  await updateUser(admin, employee, { approver_id: scopedApprover.id });
  expect(await readItem(draft)).toEqual(draft);
});

test.each(['employee', 'approver'])(
  "after the %s's rename, only past notifications hold the former name",
  async (role) => {
    const formerName = randomUUID();
    await updateUser(admin, team[role], { full_name: formerName });
    const expense = await addExpense(team, await addTrip(team, 'approved'), 'returned');
    await applyAction(employee, expense, 'submit');

    await updateUser(admin, team[role], { full_name: 'Alex Moreau' });

    const paths = await findPathsContaining(formerName);
    expect(paths.filter((path) => !path.startsWith('notifications/'))).toEqual([]);
    expect((await readItem(expense)).timeline).toContainEqual(
      expect.objectContaining({ actor_id: team[role].id, actor_name: 'Alex Moreau' }),
    );
  },
);

describe('a hand-over that is interrupted between two pages of items', () => {
  const itemCount = PAGE_SIZE + 5;

  function readAssignedTrips() {
    return readRecords('travelRequests', 'assigned_approver_id', scopedApprover.id);
  }

  beforeEach(async () => {
    const trip = await addTrip(team, 'submitted');
    const copies = Array.from({ length: itemCount - 1 }, () => ({ ...trip, id: randomUUID() }));
    await writeRecords('travelRequests', copies);
    // The transactions are: the user, their reports, the first page and the second page.
    interruptCall('runTransaction', 4);
    await expect(deactivateUser(admin, approver, scopedApprover.id)).rejects.toThrow('interrupted');
    expect(await readAssignedTrips()).toHaveLength(PAGE_SIZE);
  });

  test('finishes when the call is repeated, with one notification for the successor', async () => {
    await deactivateUser(admin, approver, scopedApprover.id);
    expect(await readAssignedTrips()).toHaveLength(itemCount);
    expect(await readInbox(scopedApprover)).toMatchObject([
      { kind: 'new_pending', title: 'Reviews handed over to you' },
    ]);
  });

  test('finishes in the daily job', async () => {
    await runAllJobs(dependencies);
    expect(await readAssignedTrips()).toHaveLength(itemCount);
  });
});
