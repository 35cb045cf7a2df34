import type { User } from '@waystamp/domain/records';
import { normalizeEmail } from '@waystamp/domain/signIn';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { createResolver } from '../../components/form/createResolver';
import { FormField } from '../../components/form/FormField';
import { TextField } from '../../components/form/TextField';
import { showToast } from '../../components/Toast';
import { useCommands } from '../../data/hooks/session';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { ActionSheet } from '../common/ActionSheet';

function PurgeSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const commands = useCommands();
  const instruction = `Type ${user.email} to confirm.`;
  const form = useForm({
    defaultValues: { email: '' },
    resolver: createResolver<{ email: string }>(({ email }) => ({
      email: normalizeEmail(email) === user.email ? undefined : instruction,
    })),
  });
  const purge = useFormSubmission(form, async () => {
    await commands.purgeUser(user.id);
    showToast('Data purged');
    if (navigation.isFocused()) navigation.popTo('Users');
  });
  return (
    <ActionSheet
      title={`Purge ${user.full_name}’s data?`}
      message="This deletes their account, trips, expenses, documents and notifications for good. Their decisions on other people’s items stay, under “Former employee”. If it is interrupted, run it again to finish."
      confirmLabel="Purge data"
      action={purge}
      isDestructive
      onClose={onClose}
    >
      <FormField control={form.control} name="email">
        {(field) => (
          <TextField
            {...field}
            label="Confirmation"
            helpText={instruction}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
      </FormField>
    </ActionSheet>
  );
}

export function PurgeButton({ user }: { user: User }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Purge data" variant="plain" isDestructive onPress={() => setIsOpen(true)} />
      {isOpen && <PurgeSheet user={user} onClose={() => setIsOpen(false)} />}
    </>
  );
}
