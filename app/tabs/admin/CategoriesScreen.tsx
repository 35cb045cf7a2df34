import { formatLimit } from '@waystamp/domain/money';
import type { Category } from '@waystamp/domain/records';
import { useCallback, useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCategories } from '../../data/hooks/directory';
import { PagedList } from '../common/PagedList';
import { ScreenHeader } from '../common/ScreenHeader';
import { getCategoryIcon } from '../expenses/categoryIcons';
import { CategorySheet } from './CategorySheet';

export function CategoriesScreen(): ReactElement {
  const categories = useCategories();
  const [sheet, setSheet] = useState<{ category: Category | undefined }>();
  const renderCategory = useCallback(
    (category: Category) => (
      <ListRow
        leading={<IconTile icon={getCategoryIcon(category.name)} />}
        title={category.name}
        subtitle={
          category.daily_limit === null
            ? 'No daily limit'
            : `${formatLimit(category.daily_limit)} a day`
        }
        trailing={!category.active && <Badge label="Disabled" icon="ban-outline" tone="neutral" />}
        onPress={() => setSheet({ category })}
      />
    ),
    [],
  );
  return (
    <Screen
      header={
        <ScreenHeader title="Categories">
          <Button
            label="New category"
            icon="add"
            onPress={() => setSheet({ category: undefined })}
          />
        </ScreenHeader>
      }
    >
      <PagedList
        list={categories}
        renderItem={renderCategory}
        header={
          <Text variant="caption" muted>
            Limits are not converted: 60 means 60 in whichever currency was spent. Going over a
            limit warns and flags, but never blocks.
          </Text>
        }
        emptyState={
          <EmptyState
            icon="pricetags-outline"
            title="No categories yet"
            message="Add one, so that people can claim expenses."
          />
        }
      />
      {sheet && <CategorySheet category={sheet.category} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
