import { findAttachmentError, type AttachmentMetadata } from './attachments';
import { findCountryName } from './countries';
import { getStoredDecimals, isCurrencyCode } from './currencies';
import {
  getEarliestTripStart,
  getExpenseWindow,
  isCalendarDate,
  isInRange,
  MAX_DAYS_IN_PAST,
} from './dates';
import { formatFullDate } from './formatDates';
import {
  describeLengthLimit,
  MAX_ESTIMATE,
  MAX_EXPENSE_AMOUNT,
  MAX_LENGTH,
  MIN_PURPOSE_LENGTH,
} from './limits';
import { describeDecimalLimit, hasAtMostDecimals } from './money';
import type { CalendarDate, Category, ExpenseContent, TripContent, TripSummary } from './records';

/** Messages for the user, keyed by field name. An empty object means that the content is valid. */
export type FieldErrors = Partial<
  Record<keyof TripContent | keyof ExpenseContent | 'documents', string>
>;

export interface ExpenseContext {
  /** Undefined unless `trip_id` names a trip of the same owner. */
  trip: TripSummary | undefined;
  /** Undefined unless `category_id` names a category of the same organization. */
  category: Category | undefined;
  attachments: readonly AttachmentMetadata[];
}

const TEXT_FIELD_LIMITS = [
  ['purpose', MAX_LENGTH.purpose],
  ['dest_city', MAX_LENGTH.city],
  ['notes', MAX_LENGTH.notes],
  ['merchant', MAX_LENGTH.merchant],
  ['description', MAX_LENGTH.description],
  ['unparsed_amount', MAX_LENGTH.amountText],
] as const;

function omitValidFields(errors: FieldErrors): FieldErrors {
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => Boolean(message)));
}

export function hasErrors(errors: FieldErrors): boolean {
  return Object.keys(errors).length > 0;
}

/** The rules refuse even a draft with one of these errors, so it stays on the device. */
export function findLengthErrors(content: Partial<TripContent & ExpenseContent>): FieldErrors {
  const errors: FieldErrors = {};
  for (const [field, maxLength] of TEXT_FIELD_LIMITS) {
    if ((content[field]?.length ?? 0) > maxLength) errors[field] = describeLengthLimit(maxLength);
  }
  return errors;
}

function isValidDate(date: CalendarDate | null): date is CalendarDate {
  return date !== null && isCalendarDate(date);
}

function findCurrencyError(currency: string): string | undefined {
  return isCurrencyCode(currency) ? undefined : 'Choose a currency.';
}

function findDecimalsError(amount: number, currency: string): string | undefined {
  const isExact = hasAtMostDecimals(amount, getStoredDecimals(currency));
  return isExact ? undefined : describeDecimalLimit(currency);
}

function findStartDateError({ start_date }: TripContent, today: CalendarDate): string | undefined {
  if (!isValidDate(start_date)) return 'Choose a start date.';
  const earliestStart = getEarliestTripStart(today);
  if (start_date >= earliestStart) return undefined;
  return `Start date cannot be more than ${MAX_DAYS_IN_PAST} days in the past. Choose ${formatFullDate(earliestStart)} or later.`;
}

function findEndDateError({ start_date, end_date }: TripContent): string | undefined {
  if (!isValidDate(end_date)) return 'Choose an end date.';
  const isBeforeStart = isValidDate(start_date) && end_date < start_date;
  return isBeforeStart ? 'End date cannot be before the start date.' : undefined;
}

function findEstimateError({ est_amount, currency }: TripContent): string | undefined {
  if (est_amount === null) return 'Enter the estimated cost.';
  const isInBounds = est_amount >= 0 && est_amount <= MAX_ESTIMATE;
  if (!isInBounds) return 'The estimate must be between 0 and 1,000,000.';
  return findDecimalsError(est_amount, currency);
}

/** The rules that bind at Submit, in the editor and on the server. */
export function validateTrip(trip: TripContent, today: CalendarDate): FieldErrors {
  const hasPurpose = trip.purpose.trim().length >= MIN_PURPOSE_LENGTH;
  return omitValidFields({
    purpose: hasPurpose
      ? undefined
      : `Purpose must be ${MIN_PURPOSE_LENGTH}–${MAX_LENGTH.purpose} characters.`,
    dest_city: trip.dest_city.trim() ? undefined : 'Enter the destination city.',
    dest_country: findCountryName(trip.dest_country) ? undefined : 'Choose a country.',
    start_date: findStartDateError(trip, today),
    end_date: findEndDateError(trip),
    est_amount: findEstimateError(trip),
    currency: findCurrencyError(trip.currency),
    ...findLengthErrors(trip),
  });
}

function findExpenseAmountError({ amount, currency }: ExpenseContent): string | undefined {
  if (amount === null) return 'Enter an amount.';
  if (amount <= 0) return 'The amount must be greater than 0.';
  if (amount > MAX_EXPENSE_AMOUNT) {
    return 'The amount can be at most 100,000 in any currency. Enter the amount that your card was billed.';
  }
  return findDecimalsError(amount, currency);
}

function findTripError(trip: TripSummary | undefined): string | undefined {
  if (trip?.status === 'approved') return undefined;
  return trip?.status === 'cancelled'
    ? 'This trip was cancelled. Choose another approved trip.'
    : 'Choose an approved trip.';
}

function findCategoryError(category: Category | undefined): string | undefined {
  if (!category) return 'Choose a category.';
  return category.active
    ? undefined
    : `${category.name} is no longer in use. Choose another category.`;
}

function findExpenseDateError(
  date: CalendarDate | null,
  trip: TripSummary | undefined,
): string | undefined {
  if (!isValidDate(date)) return 'Choose a date.';
  const allowedRange = trip && getExpenseWindow(trip);
  if (!allowedRange || isInRange(date, allowedRange)) return undefined;
  return `For this trip, choose a date from ${formatFullDate(allowedRange.start)} to ${formatFullDate(allowedRange.end)}.`;
}

/** The rules that bind at Submit, in the editor and on the server. */
export function validateExpense(expense: ExpenseContent, context: ExpenseContext): FieldErrors {
  return omitValidFields({
    documents: findAttachmentError(context.attachments),
    amount: findExpenseAmountError(expense),
    currency: findCurrencyError(expense.currency),
    merchant: expense.merchant.trim() ? undefined : 'Enter the merchant.',
    category_id: findCategoryError(context.category),
    spent_on: findExpenseDateError(expense.spent_on, context.trip),
    trip_id: findTripError(context.trip),
    ...findLengthErrors(expense),
  });
}
