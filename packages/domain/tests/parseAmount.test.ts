import { detectCurrency, parseAmount } from '../src/parseAmount';

test.each([
  ['12,50', 'EUR', '.', 12.5],
  ['12.50', 'EUR', '.', 12.5],
  ['12.50', 'EUR', ',', 12.5],
  ['$90.28', 'USD', '.', 90.28],
  ['$90.28', 'CAD', '.', 90.28],
  [' 90.28 USD ', 'USD', '.', 90.28],
  ['90.28 usd\n', 'USD', '.', 90.28],
  ['1,000.00', 'USD', '.', 1000],
  ['1.000,00', 'USD', '.', 1000],
  ['1 000,00', 'USD', '.', 1000],
  ['1\u202f000,00\u00a0€', 'EUR', ',', 1000],
  ['CHF 1’250.50', 'CHF', '.', 1250.5],
  ['Fr. 12.–', 'CHF', '.', 12],
  ['₹1,00,000', 'INR', '.', 100000],
  ['1,234', 'USD', '.', 1234],
  ['1.234', 'EUR', ',', 1234],
  ['12,000', 'JPY', '.', 12000],
  ['１２，０００円', 'JPY', '.', 12000],
  ['1200.00', 'JPY', '.', 1200],
  ['١٢٫٥٠', 'AED', '.', 12.5],
  ['.5', 'USD', '.', 0.5],
  ['12.', 'USD', '.', 12],
  ['80.60', 'USD', '.', 80.6],
  ['0', 'USD', '.', 0],
])('%j in %s with the decimal separator %j is %d', (text, currency, decimalSeparator, amount) => {
  expect(parseAmount(text, { currency, decimalSeparator })).toEqual({ amount });
});

test.each([
  ['1.234', 'USD', '.', 'Use at most 2 decimals.'],
  ['1.230', 'USD', '.', 'Use at most 2 decimals.'],
  ['0,234', 'USD', '.', 'Use at most 2 decimals.'],
  ['12.345', 'KWD', '.', 'Use at most 2 decimals.'],
  ['12.345', 'KWD', ',', 'Use at most 2 decimals.'],
  ['12.50', 'JPY', '.', 'JPY amounts have no decimals.'],
  ['-5', 'USD', '.', 'The amount cannot be negative.'],
  ['($5.00)', 'USD', '.', 'The amount cannot be negative.'],
  ['5.00-', 'USD', '.', 'The amount cannot be negative.'],
  ['1e3', 'USD', '.', 'Enter the amount as a number, like 12.50.'],
  ['12 50', 'USD', '.', 'Enter the amount as a number, like 12.50.'],
  ['12.-50', 'USD', '.', 'Enter the amount as a number, like 12.50.'],
  ['1.2.3', 'USD', '.', 'Enter the amount as a number, like 12.50.'],
  ['5k', 'USD', '.', 'Enter the amount as a number, like 12.50.'],
  ['€90', 'USD', '.', 'The amount says €, but the currency is USD.'],
  ['  ', 'USD', '.', 'Enter an amount.'],
  ['9'.repeat(20), 'USD', '.', 'The amount is too large.'],
])(
  '%j in %s with the decimal separator %j is refused: %s',
  (text, currency, decimalSeparator, error) => {
    expect(parseAmount(text, { currency, decimalSeparator })).toEqual({ error });
  },
);

test('oversize text is refused by its length', () => {
  expect(parseAmount('1 '.repeat(500_000), { currency: 'USD', decimalSeparator: '.' })).toEqual({
    error: 'Use at most 40 characters.',
  });
});

test.each([
  ['90.28 USD', 'EUR', 'USD'],
  ['$90.28', 'EUR', 'USD'],
  ['$90.28', 'AUD', 'AUD'],
  ['90.28', 'EUR', undefined],
])('%j with %s selected names the currency %s', (text, selectedCurrency, expectedCurrency) => {
  expect(detectCurrency(text, selectedCurrency)).toBe(expectedCurrency);
});
