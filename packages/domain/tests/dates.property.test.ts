import fc from 'fast-check';
import { execFileSync } from 'node:child_process';

const DAY_MS = 86_400_000;
// Includes both extreme offsets, fractional offsets and zones whose clocks skip midnight.
const TIME_ZONES = [
  'Pacific/Auckland',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
  'Etc/GMT+12',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Asia/Beirut',
  'Europe/Berlin',
];

const formatUtcDate = (instant) => new Date(instant).toISOString().slice(0, 10);

const inputs = fc.sample(
  fc
    .record({
      timeZone: fc.constantFrom(...TIME_ZONES),
      instant: fc.noBias(fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2032, 0) })),
    })
    .map((input) => ({ ...input, date: formatUtcDate(input.instant) })),
  { seed: 20270108, numRuns: 3000 },
);
const results = JSON.parse(
  execFileSync(process.execPath, ['--import', 'tsx', require.resolve('./evaluateDateRules')], {
    input: JSON.stringify(inputs),
    encoding: 'utf8',
  }),
);

test.each([
  ['a date survives the date picker', 'roundTrip', ({ date }) => date],
  [
    'a date is shown as the same day',
    'text',
    ({ instant }) =>
      new Date(instant).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: 'UTC' }),
  ],
  [
    'the earliest start is 30 days ago',
    'earliestStart',
    ({ instant }) => formatUtcDate(instant - 30 * DAY_MS),
  ],
  [
    'expenses run from 3 days before to 7 days after',
    'expenseWindow',
    ({ instant }) => ({
      start: formatUtcDate(instant - 3 * DAY_MS),
      end: formatUtcDate(instant + 7 * DAY_MS),
    }),
  ],
  [
    'today is the date at the device',
    'today',
    ({ instant, timeZone }) => new Date(instant).toLocaleDateString('sv-SE', { timeZone }),
  ],
])('in every time zone, %s', (_description, resultName, computeExpected) => {
  expect(results.map((result) => result[resultName])).toEqual(inputs.map(computeExpected));
});
