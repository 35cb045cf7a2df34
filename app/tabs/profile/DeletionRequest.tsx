import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useCommands, useCurrentUser, useToday } from '../../data/hooks/session';
import { formatDay } from '../../messages/formatInstants';
import { ConfirmButton } from '../common/ConfirmButton';

export function DeletionRequest(): ReactElement {
  const commands = useCommands();
  const today = useToday();
  const requestedAt = useCurrentUser().deletion_requested_at;
  if (requestedAt !== null) {
    return (
      <Notice
        tone="info"
        icon="time-outline"
        title={`Deletion requested on ${formatDay(requestedAt, today)}.`}
        message="An administrator will deactivate your account and delete its data."
      />
    );
  }
  return (
    <ConfirmButton
      label="Request data deletion"
      question="Ask to delete your data?"
      consequence="Your administrators are told. They deactivate your account and delete your profile, trips, expenses and documents for good."
      onConfirm={async () => {
        await commands.callServer('requestDeletion', {});
      }}
    />
  );
}
