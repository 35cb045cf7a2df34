import { formatAmountInput } from '@waystamp/domain/money';
import { parseAmount } from '@waystamp/domain/parseAmount';
import { deviceDecimalSeparator } from '../../device/locale';

export interface AmountValues {
  amountText: string;
  currency: string;
}

interface AmountInput {
  amount: number | null;
  /** The typed text, if it does not parse. */
  unparsedText: string | null;
  parseError: string | undefined;
}

export function readAmountInput(amountText: string, currency: string | null): AmountInput {
  if (amountText.trim() === '') return { amount: null, unparsedText: null, parseError: undefined };
  const { amount = null, error } = parseAmount(amountText, {
    currency,
    decimalSeparator: deviceDecimalSeparator,
  });
  return { amount, unparsedText: amount === null ? amountText.trim() : null, parseError: error };
}

export function toAmountText(amount: number | null, currency: string | null): string {
  return amount === null ? '' : formatAmountInput(amount, currency, deviceDecimalSeparator);
}
