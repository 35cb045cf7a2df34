import { isCurrencyCode } from './currencies';

/** Symbols printed on receipts, each with the currencies that use it, the most common first. */
const currenciesBySymbol = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP BSD BBD BMD BZD FJD JMD NAD TTD XCD',
    US$: 'USD',
    A$: 'AUD',
    AU$: 'AUD',
    C$: 'CAD NIO',
    CA$: 'CAD',
    HK$: 'HKD',
    MX$: 'MXN',
    NT$: 'TWD',
    NZ$: 'NZD',
    R$: 'BRL',
    S$: 'SGD',
    '€': 'EUR',
    '£': 'GBP EGP GIP FKP',
    '¥': 'JPY CNY',
    'JP¥': 'JPY',
    'CN¥': 'CNY',
    円: 'JPY',
    元: 'CNY TWD',
    '₹': 'INR',
    '₩': 'KRW',
    '₪': 'ILS',
    '₫': 'VND',
    '₱': 'PHP',
    '₺': 'TRY',
    '₴': 'UAH',
    '₽': 'RUB',
    '₦': 'NGN',
    '฿': 'THB',
    FR: 'CHF',
    FT: 'HUF',
    KČ: 'CZK',
    KR: 'SEK NOK DKK ISK',
    RM: 'MYR',
    RP: 'IDR',
    RS: 'INR PKR LKR NPR MUR',
    ZŁ: 'PLN',
  }).map(([symbol, codes]) => [symbol, codes.split(' ')]),
);

/**
 * Resolves an ISO code or a symbol to a currency code. A shared symbol such as `$` resolves to
 * `selectedCurrency` if that currency uses it.
 */
export function resolveCurrencyMark(
  mark: string,
  selectedCurrency: string | null,
): string | undefined {
  const upperCaseMark = mark.toUpperCase();
  if (isCurrencyCode(upperCaseMark)) return upperCaseMark;
  const candidates = currenciesBySymbol.get(upperCaseMark);
  return candidates?.find((code) => code === selectedCurrency) ?? candidates?.[0];
}
