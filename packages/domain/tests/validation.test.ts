import { validateExpense, validateTrip } from '../src/validation';
import { buildCategory, buildExpense, buildTrip } from './builders';

describe('a trip, on 1 March 2027', () => {
  const validate = (overrides) => validateTrip(buildTrip(overrides), '2027-03-01');

  test.each([
    { purpose: 'abc' },
    { end_date: '2027-03-10' },
    { start_date: '2027-01-30' },
    { est_amount: 0 },
    { est_amount: 1_000_000 },
  ])('is valid with %j', (overrides) => {
    expect(validate(overrides)).toEqual({});
  });

  test.each([
    ['purpose', ' ab ', 'Purpose must be 3–200 characters.'],
    ['dest_city', ' ', 'Enter the destination city.'],
    ['dest_country', 'ZZ', 'Choose a country.'],
    ['start_date', '2027-02-30', 'Choose a start date.'],
    [
      'start_date',
      '2027-01-29',
      'Start date cannot be more than 30 days in the past. Choose Jan 30, 2027 or later.',
    ],
    ['end_date', '2027-03-09', 'End date cannot be before the start date.'],
    ['est_amount', 1_000_000.01, 'The estimate must be between 0 and 1,000,000.'],
    ['est_amount', -1, 'The estimate must be between 0 and 1,000,000.'],
    ['est_amount', 1.005, 'Use at most 2 decimals.'],
    ['currency', 'ABC', 'Choose a currency.'],
  ])('with %s %j is refused: %s', (field, value, message) => {
    expect(validate({ [field]: value })).toEqual({ [field]: message });
  });

  test('may have a purpose of 200 characters, but not 201', () => {
    expect([200, 201].map((length) => validate({ purpose: 'x'.repeat(length) }))).toEqual([
      {},
      { purpose: 'Use at most 200 characters.' },
    ]);
  });
});

describe('an expense on a trip from 10 to 12 March', () => {
  const attachment = { mime: 'image/jpeg', size_bytes: 10 * 1024 * 1024, uploaded: true };
  const context = {
    trip: buildTrip({ status: 'approved' }),
    category: buildCategory(),
    attachments: [attachment],
  };
  const windowMessage = 'For this trip, choose a date from Mar 7, 2027 to Mar 19, 2027.';

  test.each([
    { spent_on: '2027-03-07' },
    { spent_on: '2027-03-19' },
    { amount: 100_000 },
    { amount: 0.01 },
  ])('is valid with %j', (overrides) => {
    expect(validateExpense(buildExpense(overrides), context)).toEqual({});
  });

  test.each([
    ['spent_on', '2027-03-06', windowMessage],
    ['spent_on', '2027-03-20', windowMessage],
    ['amount', 0, 'The amount must be greater than 0.'],
    [
      'amount',
      100_000.01,
      'The amount can be at most 100,000 in any currency. Enter the amount that your card was billed.',
    ],
    ['merchant', '', 'Enter the merchant.'],
  ])('with %s %j is refused: %s', (field, value, message) => {
    expect(validateExpense(buildExpense({ [field]: value }), context)).toEqual({
      [field]: message,
    });
  });

  test.each([
    ['Add at least one document.', { attachments: [] }],
    ['An expense can have at most 10 documents.', { attachments: Array(11).fill(attachment) }],
    [
      'Each document can be at most 10 MB.',
      { attachments: [{ ...attachment, size_bytes: attachment.size_bytes + 1 }] },
    ],
    [
      'Documents must be JPEG, PNG, HEIC or PDF.',
      { attachments: [{ ...attachment, mime: 'text/plain' }] },
    ],
    [
      'Wait until every document is uploaded.',
      { attachments: [{ ...attachment, uploaded: false }] },
    ],
    ['Choose an approved trip.', { trip: buildTrip({ status: 'submitted' }) }],
    [
      'This trip was cancelled. Choose another approved trip.',
      { trip: buildTrip({ status: 'cancelled' }) },
    ],
    [
      'Meals is no longer in use. Choose another category.',
      { category: buildCategory({ active: false }) },
    ],
  ])('is refused with "%s"', (message, contextOverrides) => {
    expect(
      Object.values(validateExpense(buildExpense(), { ...context, ...contextOverrides })),
    ).toEqual([message]);
  });
});
