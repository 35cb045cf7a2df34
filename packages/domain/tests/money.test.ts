import { formatLimit, formatMoney, toHundredths } from '../src/money';
import { applyStatusChange, sumSpend } from '../src/spend';
import { buildExpense } from './builders';

test.each([
  [80.6, 'USD', '$80.60'],
  [48600, 'JPY', '¥48,600'],
  [12.34, 'KWD', 'KWD\u00a012.34'],
  [1500.5, 'HUF', 'HUF\u00a01,500.50'],
])('%d %s is shown as %s', (amount, currency, expectedText) => {
  expect(formatMoney(amount, currency, 'en-US')).toBe(expectedText);
});

test.each([
  [60, '60'],
  [62.5, '62.50'],
])('the limit %d is shown as %s', (limit, expectedText) => {
  expect(formatLimit(limit, 'en-US')).toBe(expectedText);
});

test.each([
  [80.6, 8060],
  [1.15, 115],
  [0.29, 29],
])('%d is exactly %d hundredths', (amount, expectedHundredths) => {
  expect(toHundredths(amount)).toBe(expectedHundredths);
});

describe('trip spend', () => {
  const submitAll = (expenses) =>
    expenses.reduce((spend, expense) => applyStatusChange(spend, expense, 'submitted'), []);

  test('0.10 and 0.20 add up to exactly 0.30', () => {
    const spend = submitAll([buildExpense({ amount: 0.1 }), buildExpense({ amount: 0.2 })]);
    expect(sumSpend(spend, 'EUR')).toEqual({ approved: 0, pending: 30 });
  });

  test('currencies are never added together', () => {
    const spend = submitAll([
      buildExpense({ amount: 30 }),
      buildExpense({ amount: 5, currency: 'USD' }),
    ]);
    expect([sumSpend(spend, 'EUR').pending, sumSpend(spend, 'USD').pending]).toEqual([3000, 500]);
  });

  test('an approval moves the amount from pending to approved', () => {
    const spend = applyStatusChange(
      submitAll([buildExpense()]),
      buildExpense({ status: 'submitted' }),
      'approved',
    );
    expect(sumSpend(spend, 'EUR')).toEqual({ approved: 2000, pending: 0 });
  });

  test.each(['returned', 'rejected'])('a %s expense leaves no line', (status) => {
    expect(
      applyStatusChange(submitAll([buildExpense()]), buildExpense({ status: 'submitted' }), status),
    ).toEqual([]);
  });
});
