import { formatTripDates } from '@waystamp/domain/formatDates';
import { getItemAmount } from '@waystamp/domain/items';
import { formatMoney } from '@waystamp/domain/money';
import type { CalendarDate, Item, Trip } from '@waystamp/domain/records';

/** `Berlin, Jan 11 – 14`. */
export function describeTrip(trip: Trip, today: CalendarDate): string {
  return `${trip.dest_city}, ${formatTripDates(trip, today)}`;
}

/** `Hotel Spree, €486.00` or `Berlin, Jan 11 – 14, €1,400.00`, for an item that was submitted. */
export function describeItem(item: Item, today: CalendarDate): string {
  const subject = item.item_type === 'trip' ? describeTrip(item, today) : item.merchant;
  return `${subject}, ${formatMoney(getItemAmount(item) ?? 0, item.currency, 'en-US')}`;
}
