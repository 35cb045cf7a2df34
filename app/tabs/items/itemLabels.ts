import { formatTripDates } from '@waystamp/domain/formatDates';
import { getItemAmount } from '@waystamp/domain/items';
import { formatMoney, fromHundredths } from '@waystamp/domain/money';
import type {
  CalendarDate,
  Hundredths,
  Item,
  Transport,
  TripSummary,
} from '@waystamp/domain/records';
import type { IconName } from '../../components/Icon';
import { joinDetails } from '../../messages/joinDetails';

export const TRANSPORT_STYLES: Record<Transport, { label: string; icon: IconName }> = {
  air: { label: 'Air', icon: 'airplane-outline' },
  rail: { label: 'Rail', icon: 'train-outline' },
  car: { label: 'Car', icon: 'car-outline' },
  other: { label: 'Other', icon: 'navigate-outline' },
};

/** `Berlin · Jan 11 – 14`. */
export function formatTripLabel(trip: TripSummary, today: CalendarDate): string {
  return joinDetails(trip.dest_city, formatTripDates(trip, today));
}

/** Undefined for a draft without an amount. */
export function formatItemAmount(item: Item): string | undefined {
  const amount = getItemAmount(item);
  return amount === null ? undefined : formatMoney(amount, item.currency);
}

export function formatHundredths(hundredths: Hundredths, currency: string): string {
  return formatMoney(fromHundredths(hundredths), currency);
}

export function describeLodging(isNeeded: boolean): string {
  return isNeeded ? 'Needed' : 'Not needed';
}
