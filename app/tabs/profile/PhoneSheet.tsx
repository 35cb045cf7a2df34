import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { phoneFieldsSchema } from '@waystamp/domain/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '../../components/form/FormField';
import { TextField } from '../../components/form/TextField';
import { showToast } from '../../components/Toast';
import { useCommands, useCurrentUser } from '../../data/hooks/session';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { ActionSheet } from '../common/ActionSheet';

export function PhoneSheet({ onClose }: { onClose: () => void }): ReactElement {
  const commands = useCommands();
  const user = useCurrentUser();
  const form = useForm({
    defaultValues: { phone: user.phone ?? '' },
    resolver: standardSchemaResolver(phoneFieldsSchema),
  });
  const save = useFormSubmission(form, async ({ phone }) => {
    await commands.updateProfile({ phone: phone || null });
    showToast('Phone saved');
    onClose();
  });
  return (
    <ActionSheet
      title="Your phone number"
      confirmLabel="Save"
      action={save}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
    >
      <FormField control={form.control} name="phone">
        {(field) => (
          <TextField
            {...field}
            label="Phone"
            labelNote="optional"
            inputMode="tel"
            autoComplete="tel"
            autoFocus
            onSubmitEditing={save.run}
          />
        )}
      </FormField>
    </ActionSheet>
  );
}
