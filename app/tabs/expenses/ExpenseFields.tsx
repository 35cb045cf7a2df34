import { memo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { TextField } from '../../components/form/TextField';
import { useToday } from '../../data/hooks/session';
import { AmountFields } from '../editor/AmountFields';
import { DraftWarnings } from './DraftWarnings';
import type { ExpenseFormValues } from './expenseFormValues';
import { CategoryField, TripField } from './ExpenseSelectFields';

interface Props {
  id: string;
  control: Control<ExpenseFormValues>;
}

// Memoized, because each change of the form's state renders the component that owns the form.
export const ExpenseFields = memo(function ExpenseFields({ id, control }: Props): ReactElement {
  const today = useToday();
  return (
    <>
      <AmountFields label="Amount" />
      <FormField control={control} name="merchant">
        {(field) => (
          <TextField {...field} label="Merchant" autoCapitalize="words" autoCorrect={false} />
        )}
      </FormField>
      <FieldRow>
        <FormField control={control} name="category_id">
          {(field) => <CategoryField {...field} label="Category" />}
        </FormField>
        <FormField control={control} name="spent_on">
          {(field) => <DateField {...field} label="Date" initialDate={today} />}
        </FormField>
      </FieldRow>
      <DraftWarnings id={id} control={control} />
      <FormField control={control} name="trip_id">
        {(field) => <TripField {...field} label="Trip" />}
      </FormField>
      <FormField control={control} name="description">
        {(field) => (
          <TextField
            {...field}
            label="Description"
            labelNote="optional"
            multiline
            style={{ minHeight: 64 }}
          />
        )}
      </FormField>
    </>
  );
});
