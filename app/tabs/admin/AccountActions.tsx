import { useRoute } from '@react-navigation/native';
import type { User } from '@waystamp/domain/records';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toast';
import { useCommands, useIsOnline, useToday } from '../../data/hooks/session';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatDay } from '../../messages/formatInstants';
import type { ScreenProps } from '../../navigation/routes';
import { ConfirmButton } from '../common/ConfirmButton';
import { PurgeButton } from './PurgeButton';
import { SuccessorField } from './SuccessorField';

interface Props {
  user: User;
}

export function AccountNotices({ user }: Props): ReactElement {
  const today = useToday();
  const { params } = useRoute<ScreenProps<'User'>['route']>();
  return (
    <>
      {params.welcome === 'failed' && (
        <Notice
          tone="warning"
          title="The welcome email was not sent."
          message="The account exists and can sign in. Use Resend welcome below."
        />
      )}
      {user.deletion_requested_at !== null && (
        <Notice
          tone="warning"
          icon="trash-outline"
          title={`Asked for deletion on ${formatDay(user.deletion_requested_at, today)}.`}
          message={
            user.active
              ? 'Deactivate the account, then purge its data.'
              : 'Purge the data to finish.'
          }
        />
      )}
      {!user.active && (
        <Notice
          tone="neutral"
          icon="ban-outline"
          title="Inactive."
          message="This person cannot sign in."
        />
      )}
    </>
  );
}

function DeactivateButton({ user }: Props): ReactElement {
  const commands = useCommands();
  const [successorId, setSuccessorId] = useState<string | null>(null);
  return (
    <ConfirmButton
      label="Deactivate"
      question={`Deactivate ${user.full_name}?`}
      consequence="They are signed out everywhere. Their records stay, and what they submitted can still be decided."
      onConfirm={async () => {
        await commands.callServer('deactivateUser', { userId: user.id, successorId });
        showToast('Account deactivated');
      }}
    >
      <SuccessorField userId={user.id} value={successorId} onChange={setSuccessorId} />
    </ConfirmButton>
  );
}

export function AccountActions({ user }: Props): ReactElement {
  const navigation = useAppNavigation();
  const commands = useCommands();
  const isOnline = useIsOnline();
  const resend = useAsyncAction(async () => {
    await commands.callServer('resendWelcome', { userId: user.id });
    navigation.setParams({ welcome: undefined });
    showToast(`Welcome sent to ${user.email}`);
  });
  const reactivation = useAsyncAction(async () => {
    await commands.callServer('reactivateUser', { userId: user.id });
    showToast('Account reactivated');
  });

  const action = user.active ? resend : reactivation;
  return (
    <Section title="Account">
      <ErrorNotice message={action.errorMessage} />
      <Button
        label={user.active ? 'Resend welcome' : 'Reactivate'}
        variant="outlined"
        disabled={!isOnline}
        isBusy={action.isPending}
        onPress={action.run}
      />
      {user.active ? <DeactivateButton user={user} /> : <PurgeButton user={user} />}
    </Section>
  );
}
