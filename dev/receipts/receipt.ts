import { getStoredDecimals } from '@waystamp/domain/currencies';
import { toLocalDate } from '@waystamp/domain/dates';
import { fromHundredths, toHundredths } from '@waystamp/domain/money';
import type { CalendarDate } from '@waystamp/domain/records';

export type ReceiptLine = [label: string, amount: number];

export interface Receipt {
  merchant: string;
  city: string;
  /** An ISO 3166 code. It selects the notation of dates and amounts. */
  country: string;
  date: CalendarDate;
  currency: string;
  customerName: string;
  lines: ReceiptLine[];
}

export function sumLines(lines: ReceiptLine[]): number {
  return fromHundredths(lines.reduce((sum, [, amount]) => sum + toHundredths(amount), 0));
}

function getLocale({ country }: Receipt): string {
  return country === 'DE' ? 'de-DE' : 'en-GB';
}

export function formatReceiptAmount(receipt: Receipt, amount: number): string {
  const minimumFractionDigits = getStoredDecimals(receipt.currency);
  return amount.toLocaleString(getLocale(receipt), { minimumFractionDigits });
}

export function formatReceiptDate(receipt: Receipt): string {
  return toLocalDate(receipt.date).toLocaleDateString(getLocale(receipt), { dateStyle: 'medium' });
}
