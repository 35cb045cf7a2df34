import { DAY_MS } from '../../src/durations';
import { sendReminders } from '../../src/notifications/sendReminders';
import { readInbox } from '../support/database';
import { clock, firestore, START_TIME } from '../support/environment';
import { addExpense, addTrip, applyAction } from '../support/items';
import { addTeam, addUser, deactivateUser } from '../support/people';

/** Days from `START_TIME` to the third day after the trip, which ends on 12 March. */
const TRIP_OVERDUE_DAY = 14;

let team;

beforeEach(async () => {
  team = await addTeam();
});

function runJobOnDay(dayCount) {
  return sendReminders({ firestore, getNow: () => START_TIME + dayCount * DAY_MS });
}

async function readReminders(user) {
  const reminders = (await readInbox(user)).filter(({ kind }) => kind === 'reminder');
  return reminders.sort((first, second) => first.created_at - second.created_at);
}

describe('a reviewer', () => {
  test('is reminded after three days, and then every third day, however often the job runs', async () => {
    await addTrip(team, 'submitted');
    for (const day of [2, 3, 3, 4, 5, 6]) await runJobOnDay(day);
    const reminders = await readReminders(team.approver);
    expect(reminders.map(({ created_at }) => (created_at - START_TIME) / DAY_MS)).toEqual([3, 6]);
  });

  test('gets one reminder, which opens the oldest item of either type', async () => {
    const expense = await addExpense(team, await addTrip(team, 'approved'), 'submitted');
    clock.now += DAY_MS;
    await addTrip(team, 'submitted');
    await runJobOnDay(4);
    expect(await readReminders(team.approver)).toMatchObject([
      {
        item_type: 'expense',
        item_id: expense.id,
        body: 'Hotel Spree, €80.60, from Maya Okafor, and 1 more',
      },
    ]);
  });

  test('is not reminded of an item that is assigned to someone else', async () => {
    await addTrip(team, 'submitted');
    await runJobOnDay(3);
    expect(await readReminders(team.scopedApprover)).toEqual([]);
  });

  test('is reminded of an unassigned item in their scope', async () => {
    await addTrip({ employee: await addUser(team.admin) }, 'submitted');
    await runJobOnDay(3);
    expect(await readReminders(team.scopedApprover)).toHaveLength(1);
  });

  test('who also travelled gets the two topics in turn', async () => {
    const ownTeam = { ...team, employee: team.approver, approver: team.scopedApprover };
    await addExpense(ownTeam, await addTrip(ownTeam, 'approved'), 'draft');
    await addTrip(team, 'submitted');
    await runJobOnDay(TRIP_OVERDUE_DAY);
    await runJobOnDay(TRIP_OVERDUE_DAY + 3);
    expect(await readReminders(team.approver)).toMatchObject([
      { title: 'Still waiting for your review' },
      { title: 'Expenses to submit' },
    ]);
  });
});

describe('a traveller with a draft expense', () => {
  let trip;

  beforeEach(async () => {
    trip = await addTrip(team, 'approved');
    await addExpense(team, trip, 'draft');
  });

  test('is reminded of draft and returned expenses three days after the trip', async () => {
    await addExpense(team, trip, 'returned');
    await addExpense(team, trip, 'approved');
    await runJobOnDay(TRIP_OVERDUE_DAY);
    expect(await readReminders(team.employee)).toMatchObject([
      {
        item_type: 'trip',
        item_id: trip.id,
        body: 'Berlin, Mar 10 – 12: 2 expenses are not submitted yet.',
      },
    ]);
  });

  test('is not reminded two days after the trip', async () => {
    await runJobOnDay(TRIP_OVERDUE_DAY - 1);
    expect(await readReminders(team.employee)).toEqual([]);
  });

  test('is not reminded of a cancelled trip', async () => {
    await applyAction(team.employee, trip, 'cancel');
    await runJobOnDay(TRIP_OVERDUE_DAY);
    expect(await readReminders(team.employee)).toEqual([]);
  });

  test('is not reminded after deactivation', async () => {
    await deactivateUser(team.admin, team.employee);
    await runJobOnDay(TRIP_OVERDUE_DAY);
    expect(await readReminders(team.employee)).toEqual([]);
  });
});
