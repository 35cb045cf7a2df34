import type { CalendarDate, TripContent } from '@waystamp/domain/records';
import { validateTrip } from '@waystamp/domain/validation';
import type { FormErrors } from '../../components/form/createResolver';
import { readAmountInput, toAmountText, type AmountValues } from '../editor/amountInput';

export type TripFormValues = Omit<TripContent, 'est_amount' | 'unparsed_amount' | 'notes'> &
  AmountValues & { notes: string };

export function toTripFormValues(
  trip: TripContent | undefined,
  defaultCurrency: string,
): TripFormValues {
  const currency = trip?.currency ?? defaultCurrency;
  return {
    purpose: trip?.purpose ?? '',
    dest_city: trip?.dest_city ?? '',
    dest_country: trip?.dest_country ?? null,
    start_date: trip?.start_date ?? null,
    end_date: trip?.end_date ?? null,
    transport: trip?.transport ?? 'air',
    lodging: trip?.lodging ?? false,
    amountText: trip?.unparsed_amount ?? toAmountText(trip?.est_amount ?? null, currency),
    currency,
    notes: trip?.notes ?? '',
  };
}

export function toTripContent({ amountText, notes, ...fields }: TripFormValues): TripContent {
  const { amount, unparsedText } = readAmountInput(amountText, fields.currency);
  return { ...fields, est_amount: amount, unparsed_amount: unparsedText, notes: notes || null };
}

export function validateTripForm(values: TripFormValues, today: CalendarDate): FormErrors {
  const errors = validateTrip(toTripContent(values), today);
  const { parseError } = readAmountInput(values.amountText, values.currency);
  return { ...errors, amountText: parseError ?? errors.est_amount };
}
