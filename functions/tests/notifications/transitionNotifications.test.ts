import { readRecords } from '../support/database';
import { addExpense, addTrip, applyAction } from '../support/items';
import { addTeam } from '../support/people';

let team;

beforeAll(async () => {
  team = await addTeam();
});

async function readNotifications(item, action) {
  const notifications = await readRecords('notifications', 'item_id', item.id);
  return notifications.filter((notification) => notification.action === action);
}

test('a submission tells the approver what, how much and from whom', async () => {
  const trip = await addTrip(team, 'submitted');
  expect(await readNotifications(trip, 'submit')).toMatchObject([
    {
      user_id: team.approver.id,
      kind: 'new_pending',
      item_type: 'trip',
      title: 'Trip to review',
      body: 'Berlin, Mar 10 – 12, €1,400.00, from Maya Okafor',
      read: false,
    },
  ]);
});

test.each([
  ['approve', 'Expense approved', 'Hotel Spree, €80.60, by Daniel Weiss'],
  ['reject', 'Expense rejected', 'Hotel Spree, €80.60, by Daniel Weiss: “Please explain.”'],
  ['return', 'Expense returned', 'Hotel Spree, €80.60, by Daniel Weiss: “Please explain.”'],
])('%s notifies the owner once', async (action, title, body) => {
  const expense = await addExpense(team, await addTrip(team, 'approved'), 'submitted');
  await applyAction(team.approver, expense, action);
  expect(await readNotifications(expense, action)).toMatchObject([
    { user_id: team.employee.id, kind: 'decision', title, body },
  ]);
});

test('cancelling a submitted trip notifies the assigned approver', async () => {
  const trip = await addTrip(team, 'cancelled');
  expect(await readNotifications(trip, 'cancel')).toMatchObject([
    { user_id: team.approver.id, title: 'Trip cancelled' },
  ]);
});

test('cancelling an approved trip notifies whoever approved it', async () => {
  const trip = await applyAction(team.scopedApprover, await addTrip(team, 'submitted'), 'approve');
  await applyAction(team.employee, trip, 'cancel');
  expect(await readNotifications(trip, 'cancel')).toMatchObject([
    { user_id: team.scopedApprover.id },
  ]);
});

test('cancelling an incomplete draft notifies nobody', async () => {
  const content = { start_date: null, end_date: null, est_amount: null };
  const trip = await applyAction(team.employee, await addTrip(team, 'draft', content), 'cancel');
  expect(await readNotifications(trip, 'cancel')).toEqual([]);
});
