import type { IconName } from '../../components/Icon';

/** Administrators name their own categories, so the icon is chosen from words in the name. */
const ICONS_BY_PATTERN: [RegExp, IconName][] = [
  [/meal|food|dinner|lunch|restaurant/i, 'restaurant-outline'],
  [/lodging|hotel|accommodation/i, 'bed-outline'],
  [/flight|\bair/i, 'airplane-outline'],
  [/\b(rail|trains?)\b/i, 'train-outline'],
  [/transport|taxi|fuel|parking|mileage|\bcar\b/i, 'car-outline'],
  [/conference|event|ticket|entertain/i, 'ticket-outline'],
  [/phone|internet|roaming/i, 'wifi-outline'],
];

export function getCategoryIcon(categoryName = ''): IconName {
  return ICONS_BY_PATTERN.find(([pattern]) => pattern.test(categoryName))?.[1] ?? 'receipt-outline';
}
