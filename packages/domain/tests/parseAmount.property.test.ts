import fc from 'fast-check';
import { CURRENCIES, getStoredDecimals } from '../src/currencies';
import { formatAmountInput } from '../src/money';
import { parseAmount } from '../src/parseAmount';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 3000 };
const LOCALES = [
  'en-US',
  'de-DE',
  'fr-FR',
  'de-CH',
  'en-IN',
  'pt-BR',
  'sv-SE',
  'ja-JP',
  'ar-EG',
  'fa-IR',
  'es-ES',
  'nl-NL',
];

const moneyArbitrary = fc
  .tuple(fc.constantFrom(...CURRENCIES.map(({ code }) => code)), fc.nat(100_000_000), fc.nat(5))
  .map(([currency, randomInteger, droppedDigitCount]) => {
    const minorUnits = Math.floor(randomInteger / 10 ** droppedDigitCount);
    return { currency, amount: minorUnits / 10 ** getStoredDecimals(currency) };
  });
const localeArbitrary = fc.constantFrom(...LOCALES);
const separatorArbitrary = fc.constantFrom('.', ',');

test('an amount written in any locale parses to itself or to an error, on any device', () => {
  const displayArbitrary = fc.constantFrom(undefined, 'code', 'symbol', 'narrowSymbol');
  fc.assert(
    fc.property(
      moneyArbitrary,
      localeArbitrary,
      separatorArbitrary,
      displayArbitrary,
      ({ amount, currency }, locale, decimalSeparator, currencyDisplay) => {
        const text = amount.toLocaleString(locale, {
          maximumFractionDigits: 3,
          ...(currencyDisplay && { style: 'currency', currency, currencyDisplay }),
        });
        const parsed = parseAmount(text, { currency, decimalSeparator });
        expect([{ amount }, { error: expect.any(String) }]).toContainEqual(parsed);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('an amount written with two decimals always parses, in any locale and on any device', () => {
  fc.assert(
    fc.property(
      moneyArbitrary,
      localeArbitrary,
      separatorArbitrary,
      ({ amount, currency }, locale, decimalSeparator) => {
        const text = amount.toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(parseAmount(text, { currency, decimalSeparator })).toEqual({ amount });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('the text that an editor shows for a stored amount parses to that amount', () => {
  fc.assert(
    fc.property(moneyArbitrary, separatorArbitrary, ({ amount, currency }, decimalSeparator) => {
      const text = formatAmountInput(amount, currency, decimalSeparator);
      expect(parseAmount(text, { currency, decimalSeparator })).toEqual({ amount });
    }),
    PROPERTY_OPTIONS,
  );
});
