import type { Expense, TripSummary } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import { useCategories } from '../../data/hooks/directory';
import { useItem } from '../../data/hooks/items';

// A locked expense shows the copies made at its submission. An editable one may since have moved
// to another trip or category, so it shows the current records.

export function useExpenseTrip(expense: Expense): TripSummary | undefined {
  const usesCopy = !isEditable(expense.status);
  const currentTrip = useItem('trip', usesCopy ? null : expense.trip_id).record;
  return usesCopy ? (expense.trip_summary ?? undefined) : currentTrip;
}

export function useCategoryName(expense: Expense): string | undefined {
  const categories = useCategories().items;
  if (!isEditable(expense.status)) return expense.category_name ?? undefined;
  return categories.find((category) => category.id === expense.category_id)?.name;
}
