import { findCountryName } from '@waystamp/domain/countries';
import { formatFullDate, formatTripDates } from '@waystamp/domain/formatDates';
import { formatMoney } from '@waystamp/domain/money';
import type { ContentOf, ItemType } from '@waystamp/domain/records';
import { useCategories } from '../../data/hooks/directory';
import { useItem } from '../../data/hooks/items';
import { useToday } from '../../data/hooks/session';
import { joinDetails } from '../../messages/joinDetails';
import { describeLodging, formatTripLabel, TRANSPORT_STYLES } from './itemLabels';

type Content = ContentOf<ItemType>;
export type ContentTexts = Record<string, string | null | undefined>;

function formatDraftAmount(amount: number | null, content: Content): string {
  return amount === null
    ? joinDetails(content.unparsed_amount, content.currency)
    : formatMoney(amount, content.currency);
}

/** Returns each field of a draft as display text, keyed by its label. */
export function useContentTexts(content: Content | undefined): ContentTexts {
  const today = useToday();
  const categories = useCategories().items;
  const trip = useItem('trip', content && 'trip_id' in content ? content.trip_id : null).record;
  if (!content) return {};
  if ('trip_id' in content) {
    return {
      Amount: formatDraftAmount(content.amount, content),
      Merchant: content.merchant,
      Category: categories.find(({ id }) => id === content.category_id)?.name,
      Date: content.spent_on && formatFullDate(content.spent_on),
      Trip: trip && formatTripLabel(trip, today),
      Description: content.description,
    };
  }
  return {
    Purpose: content.purpose,
    'Destination city': content.dest_city,
    Country: findCountryName(content.dest_country),
    Dates: formatTripDates(content, today),
    Transport: TRANSPORT_STYLES[content.transport].label,
    Accommodation: describeLodging(content.lodging),
    'Estimated cost': formatDraftAmount(content.est_amount, content),
    Notes: content.notes,
  };
}
