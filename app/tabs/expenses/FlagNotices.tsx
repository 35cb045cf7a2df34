import { formatLimit, fromHundredths } from '@waystamp/domain/money';
import type { ExpenseFlags, OverLimit } from '@waystamp/domain/records';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { formatHundredths } from '../items/itemLabels';

interface Props {
  flags: ExpenseFlags;
  amount: number | null;
  currency: string;
  categoryName: string | null | undefined;
  isBeforeSubmit?: boolean;
}

function describeOverLimit(
  overLimit: OverLimit,
  { amount, currency, categoryName }: Props,
): string {
  const { limit_hundredths: limit, day_total_hundredths: dayTotal } = overLimit;
  const excess = `${formatHundredths(dayTotal - limit, currency)} above the daily limit of ${formatLimit(fromHundredths(limit))} for ${categoryName ?? 'this category'}.`;
  const includesOtherExpenses = fromHundredths(dayTotal) !== amount;
  return includesOtherExpenses
    ? `${excess} That day’s total is ${formatHundredths(dayTotal, currency)}.`
    : excess;
}

/** The same warnings and figures for the owner, before and after Submit, and for reviewers. */
export function FlagNotices(props: Props): ReactElement {
  const { over_limit, possible_duplicate } = props.flags;
  const suffix = props.isBeforeSubmit ? ' You can still submit.' : '';
  return (
    <>
      {over_limit && (
        <Notice
          tone="warning"
          title="Over limit."
          message={describeOverLimit(over_limit, props) + suffix}
        />
      )}
      {possible_duplicate && (
        <Notice
          tone="warning"
          icon="copy-outline"
          title="Possible duplicate."
          message={`Another expense has the same date and amount.${suffix}`}
        />
      )}
    </>
  );
}
