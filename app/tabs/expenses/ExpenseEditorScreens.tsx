import { memo, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { UnloadedScreen } from '../common/LoadState';
import { EditorLoader } from '../editor/EditorLoader';
import { ExpenseForm } from './ExpenseForm';
import type { ExpenseDefaults } from './expenseFormValues';
import { useExpenseDefaults } from './useExpenseDefaults';

interface EditorProps {
  id: string;
  title: string;
  /** Present for a new expense. */
  defaults?: ExpenseDefaults;
}

const ExpenseEditor = memo(function ExpenseEditor({
  id,
  title,
  defaults,
}: EditorProps): ReactElement {
  return (
    <EditorLoader itemType="expense" id={id} title={title} isNew={defaults !== undefined}>
      {(expense) => {
        const initialContent = expense ?? defaults;
        return (
          initialContent && (
            <ExpenseForm
              id={id}
              title={title}
              initialExpense={expense}
              initialContent={initialContent}
            />
          )
        );
      }}
    </EditorLoader>
  );
});

function NewExpenseEditor({ route }: ScreenProps<'NewExpense'>): ReactElement {
  const defaults = useExpenseDefaults(route.params);
  if (!defaults) return <UnloadedScreen title="New expense" status="loading" />;
  return <ExpenseEditor id={route.params.id} title="New expense" defaults={defaults} />;
}

export function NewExpenseScreen({ route }: ScreenProps<'NewExpense'>): ReactElement {
  return <NewExpenseEditor key={route.params.id} route={route} />;
}

export function EditExpenseScreen({ route }: ScreenProps<'EditExpense'>): ReactElement {
  return <ExpenseEditor key={route.params.id} id={route.params.id} title="Edit expense" />;
}
