import { randomUUID } from 'node:crypto';
import { ACTIONS } from '@waystamp/domain/records';
import { dumpDatabase, readItem, readRecords } from '../support/database';
import { clock, getFailure, getOutcome, START_TIME } from '../support/environment';
import { addExpense, addTrip, applyAction, editItem, getActor } from '../support/items';
import { addTeam } from '../support/people';

const INVALID = 'invalid_transition';
const DECIDED = 'already_decided';
const FORBIDDEN = 'forbidden';

let team;
let approvedTrip;

beforeAll(async () => {
  team = await addTeam();
  approvedTrip = await addTrip(team, 'approved');
});

// The columns are submit, approve, reject, return and cancel.
describe.each([
  ['trip', 'draft', ['submitted', FORBIDDEN, FORBIDDEN, FORBIDDEN, 'cancelled']],
  ['trip', 'submitted', [INVALID, 'approved', 'rejected', 'returned', 'cancelled']],
  ['trip', 'approved', [INVALID, DECIDED, DECIDED, DECIDED, 'cancelled']],
  ['trip', 'returned', ['submitted', DECIDED, DECIDED, DECIDED, INVALID]],
  ['trip', 'rejected', [INVALID, DECIDED, DECIDED, DECIDED, INVALID]],
  ['trip', 'cancelled', [INVALID, DECIDED, DECIDED, DECIDED, INVALID]],
  ['expense', 'draft', ['submitted', FORBIDDEN, FORBIDDEN, FORBIDDEN, INVALID]],
  ['expense', 'submitted', [INVALID, 'approved', 'rejected', 'returned', INVALID]],
  ['expense', 'approved', [INVALID, DECIDED, DECIDED, DECIDED, INVALID]],
  ['expense', 'returned', ['submitted', DECIDED, DECIDED, DECIDED, INVALID]],
  ['expense', 'rejected', [INVALID, DECIDED, DECIDED, DECIDED, INVALID]],
])('for a %s in status %s', (itemType, status, results) => {
  const cases = ACTIONS.map((action, index) => [action, results[index]]);

  test.each(cases)('%s yields %s', async (action, expected) => {
    const item = await (itemType === 'trip'
      ? addTrip(team, status)
      : addExpense(team, approvedTrip, status));
    const failure = await getFailure(applyAction(getActor(team, action), item, action));
    const stored = await readItem(item);
    expect(failure?.reason ?? stored.status).toBe(expected);
    expect(stored.revision).toBe(failure ? item.revision : item.revision + 1);
  });
});

describe('a decision', () => {
  test('returns the item as it is stored', async () => {
    const trip = await addTrip(team, 'approved');
    expect(trip).toEqual(await readItem(trip));
    expect(trip).toMatchObject({ decided_by_id: team.approver.id, decided_at: START_TIME });
  });

  test('stores its comment exactly, in the approval and in the timeline', async () => {
    const comment = 'Keep it <50 & ask <b>first</b>';
    const requestId = randomUUID();
    const trip = await addTrip(team, 'submitted');
    const { timeline } = await applyAction(team.approver, trip, 'return', { requestId, comment });
    const entry = {
      id: requestId,
      actor_id: team.approver.id,
      actor_name: 'Daniel Weiss',
      action: 'return',
      comment,
      at: START_TIME,
    };
    expect(timeline).toEqual([...trip.timeline, entry]);
    expect(await readRecords('approvals', 'id', requestId)).toEqual([
      {
        ...entry,
        org_id: trip.org_id,
        owner_id: trip.owner_id,
        item_type: 'trip',
        item_id: trip.id,
      },
    ]);
  });

  test.each([
    ['reject', null],
    ['return', ' \n '],
  ])('to %s is refused with the comment %j', async (action, comment) => {
    const trip = await addTrip(team, 'submitted');
    const call = applyAction(team.approver, trip, action, { comment });
    expect(await getOutcome(call)).toBe('comment_required');
  });

  test('is refused with a comment of 1,001 characters', async () => {
    const trip = await addTrip(team, 'submitted');
    const call = applyAction(team.approver, trip, 'approve', { comment: 'x'.repeat(1001) });
    expect((await getFailure(call)).fieldErrors).toEqual({
      comment: 'Use at most 1,000 characters.',
    });
  });

  test('is refused for an item that was changed and submitted again meanwhile', async () => {
    const seenTrip = await addTrip(team, 'submitted');
    const returnedTrip = await applyAction(team.scopedApprover, seenTrip, 'return');
    await applyAction(team.employee, await editItem(returnedTrip, { est_amount: 9000 }), 'submit');
    const call = applyAction(team.approver, seenTrip, 'approve');
    expect(await getOutcome(call)).toBe('stale_revision');
  });

  test('by the second of two simultaneous approvers is told who decided', async () => {
    const trip = await addTrip(team, 'submitted');
    const failures = await Promise.all([
      getFailure(applyAction(team.approver, trip, 'approve')),
      getFailure(applyAction(team.scopedApprover, trip, 'reject')),
    ]);
    const { status, timeline } = await readItem(trip);
    expect(timeline).toHaveLength(2);
    expect(failures.filter(Boolean)).toEqual([
      { reason: 'already_decided', status, actorName: timeline[1].actor_name },
    ]);
  });
});

test('a resubmission keeps the timeline and clears the decision', async () => {
  const returned = await addExpense(team, approvedTrip, 'returned');
  const edited = await editItem(returned, { amount: 36 });
  expect(await applyAction(team.employee, edited, 'submit')).toMatchObject({
    amount: 36,
    decided_by_id: null,
    decided_at: null,
    timeline: [{ action: 'submit' }, { action: 'return' }, { action: 'submit' }],
  });
});

describe('a request id', () => {
  test('that is repeated returns the current item and writes nothing', async () => {
    const request = { requestId: randomUUID() };
    const draft = await addTrip(team, 'draft');
    const submitted = await applyAction(team.employee, draft, 'submit', request);
    const returned = await applyAction(team.approver, submitted, 'return');
    const databaseBefore = await dumpDatabase();
    expect(await applyAction(team.employee, draft, 'submit', request)).toEqual(returned);
    expect(await dumpDatabase()).toEqual(databaseBefore);
  });

  test('that is sent twice at once yields one approval and one notification', async () => {
    const request = { requestId: randomUUID() };
    const draft = await addTrip(team, 'draft');
    await Promise.all([1, 2].map(() => applyAction(team.employee, draft, 'submit', request)));
    expect(await readRecords('approvals', 'item_id', draft.id)).toHaveLength(1);
    expect(await readRecords('notifications', 'item_id', draft.id)).toHaveLength(1);
  });

  test('is refused for a different item', async () => {
    const request = { requestId: approvedTrip.timeline[0].id };
    const call = applyAction(team.employee, await addTrip(team, 'draft'), 'submit', request);
    expect(await getOutcome(call)).toBe('invalid_input');
  });
});

describe('cancelling a trip', () => {
  test.each(['draft', 'submitted', 'approved'])(
    'in status %s is refused on its start date',
    async (status) => {
      const trip = await addTrip(team, status, { start_date: '2027-03-01' });
      expect(await getOutcome(applyAction(team.employee, trip, 'cancel'))).toBe('trip_started');
    },
  );

  test.each([
    [13 * 60, 'trip_started'],
    [-8 * 60, 'ok'],
  ])('at noon UTC on the day before, at offset %i, is %s', async (utcOffsetMinutes, expected) => {
    const trip = await addTrip(team, 'submitted');
    clock.now = Date.parse('2027-03-09T12:00:00Z');
    const call = applyAction(team.employee, trip, 'cancel', { utcOffsetMinutes });
    expect(await getOutcome(call)).toBe(expected);
  });

  test('that was never submitted gives it no reviewers', async () => {
    const cancelled = await applyAction(team.employee, await addTrip(team, 'draft'), 'cancel');
    expect(cancelled.reviewer_ids).toEqual([]);
  });

  test('marks its submitted expenses, which stay decidable', async () => {
    const trip = await addTrip(team, 'approved');
    const expense = await addExpense(team, trip, 'submitted');
    await applyAction(team.employee, trip, 'cancel');
    expect(await applyAction(team.approver, expense, 'approve')).toMatchObject({
      status: 'approved',
      trip_summary: { status: 'cancelled' },
    });
  });

  test('leaves its draft expenses unchanged', async () => {
    const trip = await addTrip(team, 'approved');
    const draft = await addExpense(team, trip, 'draft');
    await applyAction(team.employee, trip, 'cancel');
    expect(await readItem(draft)).toEqual(draft);
  });
});
