import { getStoredDecimals } from './currencies';
import type { Hundredths } from './records';

export type DecimalSeparator = '.' | ',';

/** Converts a stored two-decimal amount. The rounding only removes binary floating-point error. */
export function toHundredths(amount: number): Hundredths {
  return Math.round(amount * 100);
}

export function fromHundredths(hundredths: Hundredths): number {
  return hundredths / 100;
}

export function hasAtMostDecimals(amount: number, decimalCount: number): boolean {
  return Number(amount.toFixed(decimalCount)) === amount;
}

export function describeDecimalLimit(currency: string | null): string {
  return currency !== null && getStoredDecimals(currency) === 0
    ? `${currency} amounts have no decimals.`
    : 'Use at most 2 decimals.';
}

// Constructing a formatter costs far more than using one, and list rows format on every render.
const formatterCache = new Map<string, Intl.NumberFormat>();

/** Formats `84.5, 'EUR'` as `€84.50`. `locale` defaults to that of the device. */
export function formatMoney(amount: number, currency: string, locale?: string): string {
  const cacheKey = `${currency} ${locale ?? ''}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: getStoredDecimals(currency),
      maximumFractionDigits: 2,
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(amount);
}

/** Formats a daily limit, which has no currency: `60` or `62.50`. */
export function formatLimit(limit: number, locale?: string): string {
  return limit.toLocaleString(locale, { minimumFractionDigits: Number.isInteger(limit) ? 0 : 2 });
}

/** Formats an amount as editable text that `parseAmount` reads back unchanged. */
export function formatAmountInput(
  amount: number,
  currency: string | null,
  decimalSeparator: DecimalSeparator,
): string {
  const currencyHasDecimals = currency !== null && getStoredDecimals(currency) > 0;
  const decimalCount = currencyHasDecimals || !Number.isInteger(amount) ? 2 : 0;
  return amount.toFixed(decimalCount).replace('.', decimalSeparator);
}
