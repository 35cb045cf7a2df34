import type { Category } from '@waystamp/domain/records';
import { categoryFieldsSchema, findSchemaError } from '@waystamp/domain/schemas';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Card } from '../../components/Card';
import { createResolver, type FormErrors } from '../../components/form/createResolver';
import { FormField } from '../../components/form/FormField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { showToast } from '../../components/Toast';
import { createId } from '../../data/createId';
import { useCommands } from '../../data/hooks/session';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { ActionSheet } from '../common/ActionSheet';
import { readAmountInput, toAmountText } from '../editor/amountInput';

interface CategoryFormValues {
  name: string;
  limitText: string;
  active: boolean;
}

function validateCategoryForm({ name, limitText }: CategoryFormValues): FormErrors {
  const { shape } = categoryFieldsSchema;
  const { amount, parseError } = readAmountInput(limitText, null);
  return {
    name: findSchemaError(shape.name, name),
    limitText: parseError ?? findSchemaError(shape.daily_limit, amount),
  };
}

interface Props {
  /** Undefined for a new category. */
  category: Category | undefined;
  onClose: () => void;
}

export function CategorySheet({ category, onClose }: Props): ReactElement {
  const commands = useCommands();
  const [categoryId] = useState(() => category?.id ?? createId());
  const form = useForm({
    defaultValues: {
      name: category?.name ?? '',
      limitText: toAmountText(category?.daily_limit ?? null, null),
      active: category?.active ?? true,
    },
    resolver: createResolver(validateCategoryForm),
  });

  async function saveCategory({ name, limitText, active }: CategoryFormValues): Promise<void> {
    const fields = { name, active, daily_limit: readAmountInput(limitText, null).amount };
    await commands.callServer('saveCategory', { categoryId, fields });
    showToast('Category saved');
    onClose();
  }

  const submission = useFormSubmission(form, saveCategory, { category_name_taken: 'name' });
  return (
    <ActionSheet
      title={category ? 'Edit category' : 'New category'}
      confirmLabel="Save"
      action={submission}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
    >
      <FormField control={form.control} name="name">
        {(field) => <TextField {...field} label="Name" autoFocus={!category} />}
      </FormField>
      <FormField control={form.control} name="limitText">
        {(field) => (
          <TextField
            {...field}
            label="Daily limit"
            labelNote="optional"
            helpText="Per person and day. Leave it empty for no limit."
            inputMode="decimal"
          />
        )}
      </FormField>
      {category && (
        <Card borderRadius="control">
          <FormField control={form.control} name="active">
            {(field) => (
              <SwitchRow
                {...field}
                label="Enabled"
                description="A disabled category takes no new expenses."
              />
            )}
          </FormField>
        </Card>
      )}
    </ActionSheet>
  );
}
