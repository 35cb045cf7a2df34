import { getMinorUnitDigits, getStoredDecimals } from './currencies';
import { resolveCurrencyMark } from './currencyMarks';
import { describeLengthLimit, MAX_LENGTH } from './limits';
import { describeDecimalLimit, fromHundredths, type DecimalSeparator } from './money';

export interface AmountFormat {
  /** Null for a number without a currency, such as a daily limit. */
  currency: string | null;
  /** The device's separator. It decides only inputs such as `1,234`, which have two readings. */
  decimalSeparator: DecimalSeparator;
}

export type ParsedAmount = { amount: number; error?: never } | { amount?: never; error: string };

interface DigitParts {
  integerDigits: string;
  fractionDigits: string;
}

const MALFORMED_MESSAGE = 'Enter the amount as a number, like 12.50.';
/** Keeps the amount in hundredths below `Number.MAX_SAFE_INTEGER`. */
const MAX_INTEGER_DIGITS = 13;

/** Leading mark, number, trailing mark. A dot after letters ends an abbreviation, as in `Fr. 12`. */
const AMOUNT_PATTERN =
  /^([a-z]{2}\.|[^\d\s.,]*)\s*([\d.,](?:[\d\s.,']*[\d.,])?)\s*([^\d\s.,]*)\.?$/i;
/** Western (1,234,567) or Indian (12,34,567) grouping with one kind of separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Maps full-width and Arabic digits, separators and typographic spaces to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u066c’]/g, "'")
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(\d)[.,][-–]+(?=\D*$)/, '$1');
}

function tokenizeAmount(text: string): { numberText: string; marks: string[] } | undefined {
  const [, prefix = '', numberText, suffix = ''] = AMOUNT_PATTERN.exec(text) ?? [];
  if (numberText === undefined || !/\d/.test(numberText)) return undefined;
  return { numberText, marks: [prefix.replace('.', ''), suffix].filter((mark) => mark !== '') };
}

/** Tells whether `numberText` is a whole number with group separators and has no other reading. */
function isGroupedInteger(numberText: string, format: AmountFormat): boolean {
  if (!GROUPED_INTEGER_PATTERN.test(numberText)) return false;
  const singleSeparator = /^\d+([.,])\d{3}$/.exec(numberText)?.[1];
  if (singleSeparator === undefined) return true;
  const hasThreeDecimals = format.currency !== null && getMinorUnitDigits(format.currency) > 2;
  return singleSeparator !== format.decimalSeparator && !hasThreeDecimals;
}

function splitDigits(numberText: string, format: AmountFormat): DigitParts | undefined {
  if (/^\d+$/.test(numberText) || isGroupedInteger(numberText, format)) {
    return { integerDigits: numberText.replace(/\D/g, ''), fractionDigits: '' };
  }
  const [, integerText = '', separator, fractionDigits = ''] =
    /^(.*)([.,])(\d*)$/.exec(numberText) ?? [];
  if (separator === undefined || integerText.includes(separator)) return undefined;
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER_PATTERN.test(integerText)) return undefined;
  return { integerDigits: integerText.replace(/\D/g, ''), fractionDigits };
}

/** A third decimal is refused even if it is zero, because `1.230` may mean 1,230. */
function exceedsDecimalLimit(fractionDigits: string, currency: string | null): boolean {
  const allowedDecimals = currency === null ? 2 : getStoredDecimals(currency);
  return fractionDigits.length > 2 || /[1-9]/.test(fractionDigits.slice(allowedDecimals));
}

/** Returns the amount that `text` means, or an error that names the cause. It never rounds. */
export function parseAmount(text: string, format: AmountFormat): ParsedAmount {
  if (text.trim().length > MAX_LENGTH.amountText) {
    return { error: describeLengthLimit(MAX_LENGTH.amountText) };
  }
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') return { error: 'Enter an amount.' };
  if (/^\D*[-−–(]\D*\d|\d-$/.test(normalizedText)) {
    return { error: 'The amount cannot be negative.' };
  }

  const tokens = tokenizeAmount(normalizedText);
  const digits = tokens && splitDigits(tokens.numberText, format);
  if (!digits) return { error: MALFORMED_MESSAGE };

  for (const mark of tokens.marks) {
    const markedCurrency = resolveCurrencyMark(mark, format.currency);
    if (markedCurrency === undefined) return { error: MALFORMED_MESSAGE };
    if (format.currency !== null && markedCurrency !== format.currency) {
      return { error: `The amount says ${mark}, but the currency is ${format.currency}.` };
    }
  }
  if (exceedsDecimalLimit(digits.fractionDigits, format.currency)) {
    return { error: describeDecimalLimit(format.currency) };
  }
  if (digits.integerDigits.length > MAX_INTEGER_DIGITS)
    return { error: 'The amount is too large.' };
  return {
    amount: fromHundredths(Number(digits.integerDigits + digits.fractionDigits.padEnd(2, '0'))),
  };
}

/** Returns the currency that `text` names, as in `90.28 USD`, so that an editor can select it. */
export function detectCurrency(text: string, selectedCurrency: string): string | undefined {
  if (text.trim().length > MAX_LENGTH.amountText) return undefined;
  const mark = tokenizeAmount(normalizeCharacters(text))?.marks.at(-1);
  return mark === undefined ? undefined : resolveCurrencyMark(mark, selectedCurrency);
}
