import type { Trip } from '@waystamp/domain/records';
import type { ReactElement } from 'react';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useCategories } from '../../data/hooks/directory';
import { formatHundredths } from '../items/itemLabels';
import { describeSpend } from './OtherCurrencyTotals';

export function SpendByCategory({ trip }: { trip: Trip }): ReactElement | null {
  const categories = useCategories().items;
  const rows = categories.flatMap((category) =>
    trip.spend
      .filter((line) => line.category_id === category.id)
      .sort((first, second) => first.currency.localeCompare(second.currency))
      .map((line) => ({ ...line, name: category.name })),
  );
  if (rows.length === 0) return null;
  return (
    <Section title="Spend by category">
      <RowGroup>
        {rows.map(
          ({ name, currency, approved_hundredths: approved, pending_hundredths: pending }) => (
            <ListRow
              key={`${name} ${currency}`}
              title={name}
              subtitle={describeSpend({ approved, pending }, currency)}
              trailing={
                <Text strong tabular>
                  {formatHundredths(approved + pending, currency)}
                </Text>
              }
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
