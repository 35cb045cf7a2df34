// Runs as a child process, because Jest's sandbox cannot change the process's time zone.
import { readFileSync } from 'node:fs';
import {
  getDateAtOffset,
  getEarliestTripStart,
  getExpenseWindow,
  toCalendarDate,
  toLocalDate,
} from '../src/dates';
import { formatFullDate } from '../src/formatDates';

const results = JSON.parse(readFileSync(0, 'utf8')).map(({ timeZone, date, instant }) => {
  process.env.TZ = timeZone;
  return {
    roundTrip: toCalendarDate(toLocalDate(date)),
    text: formatFullDate(date),
    earliestStart: getEarliestTripStart(date),
    expenseWindow: getExpenseWindow({ start_date: date, end_date: date }),
    today: getDateAtOffset(instant, -new Date(instant).getTimezoneOffset()),
  };
});
console.log(JSON.stringify(results));
