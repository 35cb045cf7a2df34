import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { announcementFieldsSchema } from '@waystamp/domain/schemas';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '../../components/form/FormField';
import { TextField } from '../../components/form/TextField';
import { showToast } from '../../components/Toast';
import { createId } from '../../data/createId';
import { useCommands } from '../../data/hooks/session';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { formatCount } from '../../messages/formatCount';
import { ActionSheet } from '../common/ActionSheet';

export function AnnouncementSheet({ onClose }: { onClose: () => void }): ReactElement {
  const commands = useCommands();
  const [requestId] = useState(createId);
  const form = useForm({
    defaultValues: { title: '', body: '' },
    resolver: standardSchemaResolver(announcementFieldsSchema),
  });
  const submission = useFormSubmission(form, async (fields) => {
    const { recipientCount } = await commands.callServer('sendAnnouncement', { requestId, fields });
    showToast(`Sent to ${formatCount(recipientCount, 'person', 'people')}`);
    onClose();
  });
  return (
    <ActionSheet
      title="Send announcement"
      message="It goes to the Inbox of everyone in the organization."
      confirmLabel="Send"
      action={submission}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
    >
      <FormField control={form.control} name="title">
        {(field) => <TextField {...field} label="Title" autoFocus />}
      </FormField>
      <FormField control={form.control} name="body">
        {(field) => <TextField {...field} label="Message" multiline />}
      </FormField>
    </ActionSheet>
  );
}
