import { computeExpenseFlags, predictBatchFlags } from '../src/expenseFlags';
import { buildCategory, buildExpense } from './builders';

const buildOtherExpense = (overrides) =>
  buildExpense({ id: 'other', status: 'submitted', ...overrides });

describe('over limit', () => {
  const findOverLimit = (amount, otherExpenses, limit) =>
    computeExpenseFlags(buildExpense({ amount }), otherExpenses, limit).over_limit;

  test('15.00 is within a limit of 15', () => {
    expect(findOverLimit(15, [], 15)).toBeNull();
  });

  test('15.01 exceeds a limit of 15', () => {
    expect(findOverLimit(15.01, [], 15)).toEqual({
      limit_hundredths: 1500,
      day_total_hundredths: 1501,
    });
  });

  test('6 after 10 on the same day exceeds a limit of 15', () => {
    expect(findOverLimit(6, [buildOtherExpense({ amount: 10 })], 15)).toMatchObject({
      day_total_hundredths: 1600,
    });
  });

  test.each([
    { currency: 'USD' },
    { spent_on: '2027-03-10' },
    { category_id: 'lodging' },
    { status: 'draft' },
    { status: 'returned' },
    { status: 'rejected' },
  ])('an expense with %j does not count toward the limit', (difference) => {
    expect(findOverLimit(30, [buildOtherExpense({ amount: 30, ...difference })], 50)).toBeNull();
  });

  test('the stored copy of the same expense is not counted again', () => {
    expect(
      findOverLimit(70, [buildExpense({ amount: 40, status: 'submitted' })], 50),
    ).toMatchObject({ day_total_hundredths: 7000 });
  });

  test('a category without a limit is never exceeded', () => {
    expect(findOverLimit(100_000, [], null)).toBeNull();
  });
});

test.each([
  [{ category_id: 'lodging', merchant: 'Another shop' }, true],
  [{ status: 'approved' }, true],
  [{ status: 'rejected' }, false],
  [{ amount: 20.01 }, false],
  [{ currency: 'USD' }, false],
  [{ spent_on: '2027-03-12' }, false],
])('beside an expense that differs by %j, possible_duplicate is %s', (difference, expectedFlag) => {
  expect(
    computeExpenseFlags(buildExpense(), [buildOtherExpense(difference)], null).possible_duplicate,
  ).toBe(expectedFlag);
});

test('in a batch, each draft counts the drafts before it', () => {
  const drafts = [
    buildExpense({ id: 'first', amount: 10 }),
    buildExpense({ id: 'second', amount: 6 }),
  ];
  const flags = predictBatchFlags(drafts, drafts, [buildCategory({ daily_limit: 15 })]);
  expect(flags.map(({ over_limit }) => over_limit !== null)).toEqual([false, true]);
});
