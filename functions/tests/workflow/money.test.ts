import { readItem } from '../support/database';
import { callAs, clock } from '../support/environment';
import { addExpense, addTrip, applyAction, editItem } from '../support/items';
import { addTeam, addUser, saveCategory } from '../support/people';

let baseTeam;
let team;
let trip;

beforeAll(async () => {
  baseTeam = await addTeam();
  await saveCategory(baseTeam.admin, { ...baseTeam.category, daily_limit: 15 });
});

beforeEach(async () => {
  team = { ...baseTeam, employee: await addUser(baseTeam.admin) };
  trip = await addTrip(team, 'approved');
});

function submitExpense(content) {
  return addExpense(team, trip, 'submitted', content);
}

describe('with a daily limit of 15', () => {
  test.each([
    [15, null],
    [15.01, { limit_hundredths: 1500, day_total_hundredths: 1501 }],
  ])('%p is flagged as %j', async (amount, expected) => {
    expect((await submitExpense({ amount })).over_limit).toEqual(expected);
  });

  test('only the second of 10 and 6 on one day is flagged', async () => {
    const first = await submitExpense({ amount: 10 });
    const second = await submitExpense({ amount: 6 });
    expect((await readItem(first)).over_limit).toBeNull();
    expect(second.over_limit).toEqual({ limit_hundredths: 1500, day_total_hundredths: 1600 });
  });

  test('one of 10 and 6 that are submitted at once is flagged', async () => {
    const expenses = await Promise.all([10, 6].map((amount) => submitExpense({ amount })));
    expect(expenses.filter(({ over_limit }) => over_limit)).toHaveLength(1);
  });

  test('one of 10 and 6 that are submitted at once on two trips is flagged', async () => {
    const otherTrip = await addTrip(team, 'approved');
    const expenses = await Promise.all([
      submitExpense({ amount: 10 }),
      addExpense(team, otherTrip, 'submitted', { amount: 6 }),
    ]);
    expect(expenses.filter(({ over_limit }) => over_limit)).toHaveLength(1);
  });

  test.each([
    ['another currency', 'submitted', { currency: 'USD' }],
    ['another day', 'submitted', { spent_on: '2027-03-12' }],
    ['a draft', 'draft', {}],
    ['a rejected expense', 'rejected', {}],
  ])('%s raises no flag', async (_title, status, content) => {
    await addExpense(team, trip, status, { amount: 10, ...content });
    expect(await submitExpense({ amount: 10 })).toMatchObject({
      over_limit: null,
      possible_duplicate: false,
    });
  });

  test('a returned 10 that is changed to 70 is flagged and counted once', async () => {
    const returned = await addExpense(team, trip, 'returned', { amount: 10 });
    const edited = await editItem(returned, { amount: 70 });
    const { over_limit } = await applyAction(team.employee, edited, 'submit');
    expect(over_limit).toEqual({ limit_hundredths: 1500, day_total_hundredths: 7000 });
  });
});

test('the same date, amount and currency is submitted as a possible duplicate', async () => {
  await addExpense(team, trip, 'approved', { amount: 4.5 });
  expect(await submitExpense({ amount: 4.5 })).toMatchObject({
    status: 'submitted',
    possible_duplicate: true,
  });
});

describe("a trip's spend", () => {
  test('adds approved and pending amounts exactly, per currency', async () => {
    await addExpense(team, trip, 'approved', { amount: 0.1 });
    await addExpense(team, trip, 'approved', { amount: 0.2 });
    await submitExpense({ amount: 80.6 });
    await submitExpense({ amount: 30, currency: 'USD' });
    const category_id = team.category.id;
    expect((await readItem(trip)).spend).toEqual([
      { category_id, currency: 'EUR', approved_hundredths: 30, pending_hundredths: 8060 },
      { category_id, currency: 'USD', approved_hundredths: 0, pending_hundredths: 3000 },
    ]);
  });

  test.each(['rejected', 'returned'])('excludes a %s expense', async (status) => {
    await addExpense(team, trip, status);
    expect((await readItem(trip)).spend).toEqual([]);
  });

  test("changes neither the trip's revision nor its update time", async () => {
    clock.now += 1000;
    await submitExpense({});
    const { revision, updated_at } = trip;
    expect(await readItem(trip)).toMatchObject({ revision, updated_at });
  });

  test("is returned to the expense's reviewer", async () => {
    const expense = await submitExpense({ amount: 12 });
    const { spend } = await callAs(team.approver, 'getTripSpend', { expenseId: expense.id });
    expect(spend).toMatchObject([{ currency: 'EUR', pending_hundredths: 1200 }]);
  });

  test('is not returned to a colleague whose draft names the trip', async () => {
    await submitExpense({});
    const colleague = baseTeam.employee;
    const draft = await addExpense(baseTeam, trip, 'draft');
    expect(await callAs(colleague, 'getTripSpend', { expenseId: draft.id })).toEqual({ spend: [] });
  });
});
