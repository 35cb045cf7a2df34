import type { Expense } from '@waystamp/domain/records';
import type { FormErrors } from '../../components/form/createResolver';
import { validateExpenseDraft } from '../../data/commands/findSubmitErrors';
import { useAttachments, type AttachmentView } from '../../data/hooks/attachments';
import { useCategories } from '../../data/hooks/directory';
import { useItem, useTrips } from '../../data/hooks/items';
import { readAmountInput } from '../editor/amountInput';
import { toExpenseContent, type ExpenseFormValues } from './expenseFormValues';

interface ExpenseValidation {
  attachments: AttachmentView[];
  /** While true, `validate` would report records as missing that are only not loaded yet. */
  isLoading: boolean;
  validate: (values: ExpenseFormValues) => FormErrors;
}

/** Loads the records that an expense's rules depend on. */
export function useExpenseValidation(
  expense: Pick<Expense, 'id' | 'owner_id'>,
  initialTripId: string | null,
): ExpenseValidation {
  const attachments = useAttachments(expense);
  const categories = useCategories();
  const initialTrip = useItem('trip', initialTripId);
  const approvedTrips = useTrips({ status: 'approved' }).items;

  function validateValues(values: ExpenseFormValues): FormErrors {
    const errors = validateExpenseDraft(toExpenseContent(values), {
      trip: [initialTrip.record, ...approvedTrips].find((trip) => trip?.id === values.trip_id),
      category: categories.items.find((category) => category.id === values.category_id),
      attachments: attachments.items,
    });
    const { parseError } = readAmountInput(values.amountText, values.currency);
    return { ...errors, amountText: parseError ?? errors.amount };
  }

  const isLoading = [attachments, categories, initialTrip].some(
    ({ status }) => status === 'loading',
  );
  return { attachments: attachments.items, isLoading, validate: validateValues };
}
