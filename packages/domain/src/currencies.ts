import currencyCodes from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
  /** The ISO 4217 minor unit: 0 for JPY, 2 for EUR, 3 for KWD. */
  minorUnitDigits: number;
}

/** ISO 4217 lists precious metals and its test codes under pseudo-countries named `ZZnn_…`. */
const PSEUDO_COUNTRY = /^zz\d/i;

export const CURRENCIES: readonly Currency[] = currencyCodes.data
  .filter(({ countries }) => !countries.some((country) => PSEUDO_COUNTRY.test(country)))
  .map(({ code, currency, digits }) => ({ code, name: currency, minorUnitDigits: digits }));

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(code: string): boolean {
  return currenciesByCode.has(code);
}

export function getMinorUnitDigits(code: string): number {
  return currenciesByCode.get(code)?.minorUnitDigits ?? 2;
}

/** Amounts are stored with two decimals, so a three-decimal currency is limited to two. */
export function getStoredDecimals(code: string): number {
  return Math.min(getMinorUnitDigits(code), 2);
}
