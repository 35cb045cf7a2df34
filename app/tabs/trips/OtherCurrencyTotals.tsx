import type { SpendLine } from '@waystamp/domain/records';
import { sumSpend, type SpendTotal } from '@waystamp/domain/spend';
import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { joinDetails } from '../../messages/joinDetails';
import { formatHundredths } from '../items/itemLabels';

/** `€644.00 approved · €126.50 pending`, without a part that is zero. */
export function describeSpend({ approved, pending }: SpendTotal, currency: string): string {
  return joinDetails(
    approved > 0 ? `${formatHundredths(approved, currency)} approved` : undefined,
    pending > 0 ? `${formatHundredths(pending, currency)} pending` : undefined,
  );
}

interface Props {
  spend: readonly SpendLine[];
  tripCurrency: string;
}

/** One line for each currency other than the trip's. Nothing is converted. */
export function OtherCurrencyTotals({ spend, tripCurrency }: Props): ReactElement[] {
  return [...new Set(spend.map((line) => line.currency))]
    .filter((currency) => currency !== tripCurrency)
    .sort()
    .map((currency) => (
      <Text key={currency} variant="caption" muted>
        {`Plus ${describeSpend(sumSpend(spend, currency), currency)}`}
      </Text>
    ));
}
