import type { Expense, ExpenseContent } from '@waystamp/domain/records';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { showToast } from '../../components/Toast';
import { createId } from '../../data/createId';
import { useDraftState } from '../../data/hooks/drafts';
import { useCurrentUser } from '../../data/hooks/session';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DocumentsField } from '../documents/DocumentsField';
import { EditorLayout } from '../editor/EditorLayout';
import { useDraftEditor } from '../editor/useDraftEditor';
import { ExpenseFields } from './ExpenseFields';
import { toExpenseContent, toExpenseFormValues, type ExpenseDefaults } from './expenseFormValues';
import { useExpenseValidation } from './useExpenseValidation';

interface Props {
  id: string;
  title: string;
  initialExpense: Expense | undefined;
  initialContent: ExpenseContent | ExpenseDefaults;
}

/** Leaves the saved draft for later and starts the next expense. */
function AddAnotherButton({ id }: { id: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { location, hasSaveFailed } = useDraftState('expense', id);
  if (location === 'none' || hasSaveFailed) return null;

  function startNextExpense(): void {
    showToast('Draft saved');
    navigation.replace('NewExpense', { id: createId(), previousId: id });
  }
  return <Button label="Add another" icon="add" variant="outlined" onPress={startNextExpense} />;
}

export function ExpenseForm({ id, title, initialExpense, initialContent }: Props): ReactElement {
  const expense = { id, owner_id: useCurrentUser().id };
  const { attachments, isLoading, validate } = useExpenseValidation(
    expense,
    initialContent.trip_id,
  );
  const [isPreparing, setIsPreparing] = useState(false);

  const editor = useDraftEditor({
    itemType: 'expense',
    id,
    initialValues: toExpenseFormValues(initialContent),
    toContent: toExpenseContent,
    validate,
  });
  const { form } = editor;
  const { control } = form;

  useEffect(() => {
    if (form.getFieldState('documents').invalid) void form.trigger('documents');
  }, [form, attachments]);

  return (
    <EditorLayout
      title={title}
      editor={editor}
      initialItem={initialExpense}
      submitBlocker={isLoading ? 'Loading…' : undefined}
      isPreparingFiles={isPreparing}
    >
      <FormField control={control} name="documents">
        {({ error, ref }) => (
          <DocumentsField
            ref={ref}
            expense={expense}
            error={error}
            onBeforePick={editor.saveDraft}
            onPreparingChange={setIsPreparing}
          />
        )}
      </FormField>
      <ExpenseFields id={id} control={control} />
      {initialExpense?.status !== 'returned' && !isPreparing && <AddAnotherButton id={id} />}
    </EditorLayout>
  );
}
