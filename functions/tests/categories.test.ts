import { readItem, readRecord } from './support/database';
import { getFailure, getOutcome } from './support/environment';
import { addExpense, addTrip, applyAction } from './support/items';
import { addTeam, saveCategory } from './support/people';

let team;
let trip;

beforeAll(async () => {
  team = await addTeam();
  trip = await addTrip(team, 'approved');
});

test('a daily limit can be set and cleared', async () => {
  const category = await saveCategory(team.admin, { daily_limit: 62.5 });
  expect((await readRecord('categories', category.id)).daily_limit).toBe(62.5);
  await saveCategory(team.admin, { ...category, daily_limit: null });
  expect((await readRecord('categories', category.id)).daily_limit).toBeNull();
});

test.each([0, -1, 1.234])('the limit %p is refused', async (limit) => {
  const failure = await getFailure(saveCategory(team.admin, { daily_limit: limit }));
  expect(failure.fieldErrors).toEqual({ daily_limit: expect.any(String) });
});

test('names are unique whatever their case and spacing', async () => {
  const call = saveCategory(team.admin, { name: ' MEALS ' });
  expect(await getOutcome(call)).toBe('category_name_taken');
});

test('a rename reaches submitted expenses and leaves drafts unchanged', async () => {
  const category = await saveCategory(team.admin, { name: 'taxi' });
  const submitted = await addExpense({ ...team, category }, trip, 'submitted');
  const draft = await addExpense({ ...team, category }, trip, 'draft');
  await saveCategory(team.admin, { ...category, name: 'Taxi' });
  expect(await readItem(submitted)).toEqual({ ...submitted, category_name: 'Taxi' });
  expect(await readItem(draft)).toEqual(draft);
});

test('an expense of a disabled category keeps the name and can be decided', async () => {
  const category = await saveCategory(team.admin, { name: 'Gifts' });
  const expense = await addExpense({ ...team, category }, trip, 'submitted');
  await saveCategory(team.admin, { ...category, active: false });
  expect(await applyAction(team.approver, expense, 'approve')).toMatchObject({
    status: 'approved',
    category_name: 'Gifts',
  });
});
