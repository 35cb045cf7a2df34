import { formatTripDates } from '../src/formatDates';
import { findTransitionRefusal } from '../src/transitions';
import { findCurrentOrNextTrip, findLikelyTrip } from '../src/tripSelection';
import { buildTrip } from './builders';

test.each([
  ['2027-01-11', '2027-01-14', 'Jan 11 – 14'],
  ['2027-01-30', '2027-02-02', 'Jan 30 – Feb 2'],
  ['2026-11-09', '2026-11-10', 'Nov 9 – 10, 2026'],
  ['2026-12-30', '2027-01-02', 'Dec 30, 2026 – Jan 2, 2027'],
  ['2027-02-17', '2027-02-17', 'Feb 17'],
  ['2027-02-17', null, 'Feb 17'],
  [null, null, ''],
])('in 2027 a trip from %s to %s reads %j', (start_date, end_date, expectedText) => {
  expect(formatTripDates({ start_date, end_date }, '2027-01-08')).toBe(expectedText);
});

test.each([
  ['2027-03-09', undefined],
  ['2027-03-10', 'trip_started'],
])('on %s the refusal to cancel a trip of 10 March is %s', (today, expectedRefusal) => {
  expect(findTransitionRefusal(buildTrip(), 'cancel', 'owner', today)).toBe(expectedRefusal);
});

describe('with trips on 10–12 and 23–25 March', () => {
  const trips = [
    buildTrip({ id: 'later', start_date: '2027-03-23', end_date: '2027-03-25' }),
    buildTrip({ id: 'earlier' }),
  ];

  test.each([
    ['2027-03-01', 'earlier'],
    ['2027-03-12', 'earlier'],
    ['2027-03-13', 'later'],
    ['2027-03-26', undefined],
  ])('on %s the current or next trip is %s', (today, expectedId) => {
    expect(findCurrentOrNextTrip(trips, today)?.id).toBe(expectedId);
  });

  test.each([
    ['2027-03-11', 'earlier'],
    ['2027-03-19', 'earlier'],
    ['2027-03-20', 'later'],
    ['2027-06-01', 'later'],
  ])('on %s a new expense belongs to the %s trip', (today, expectedId) => {
    expect(findLikelyTrip(trips, today)?.id).toBe(expectedId);
  });
});
