import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { Role, User } from '@waystamp/domain/records';
import { userFieldsSchema, type UserFields } from '@waystamp/domain/schemas';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Hint } from '../../components/Hint';
import { ErrorNotice } from '../../components/Notice';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { createId } from '../../data/createId';
import { useCommands, useIsOnline } from '../../data/hooks/session';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { NEEDS_CONNECTION } from '../../messages/describeFailure';
import { ScreenHeader } from '../common/ScreenHeader';
import { UnsavedChangesGuard } from '../common/UnsavedChangesGuard';
import { AccountActions, AccountNotices } from './AccountActions';
import { SuccessorField } from './SuccessorField';
import { UserFormFields } from './UserFormFields';

function toUserFields(user: User | undefined, initialRole: Role): UserFields {
  return {
    full_name: user?.full_name ?? '',
    email: user?.email ?? '',
    employee_no: user?.employee_no ?? '',
    role: user?.role ?? initialRole,
    department: user?.department ?? '',
    approver_id: user?.approver_id ?? null,
    approval_scope: user?.approval_scope ?? [],
  };
}

const FIELDS_BY_FAILURE_REASON = {
  email_taken: 'email',
  email_locked: 'email',
  invalid_approver: 'approver_id',
  last_admin: 'role',
} as const;

interface Props {
  /** Undefined for a new user. */
  user: User | undefined;
  initialRole?: Role;
}

export function UserForm({ user, initialRole = 'employee' }: Props): ReactElement {
  const navigation = useAppNavigation();
  const commands = useCommands();
  const isOnline = useIsOnline();
  const [userId] = useState(() => user?.id ?? createId());
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const form = useForm({
    // Untouched fields follow the server, so Save never restores what another administrator changed.
    values: toUserFields(user, initialRole),
    resetOptions: { keepDirtyValues: true },
    resolver: standardSchemaResolver(userFieldsSchema),
  });
  const role = useWatch({ control: form.control, name: 'role' });

  function closeForm(confirmation: string): void {
    showToast(confirmation);
    if (navigation.isFocused()) navigation.goBack();
  }

  async function createUser(fields: UserFields): Promise<void> {
    const { isWelcomeSent } = await commands.callServer('createUser', { userId, fields });
    if (isWelcomeSent) closeForm(`Welcome sent to ${fields.email}`);
    else navigation.replace('User', { id: userId, welcome: 'failed' });
  }

  async function updateUser(fields: UserFields): Promise<void> {
    await commands.callServer('updateUser', { userId, fields, successorId });
    closeForm('Changes saved');
  }

  const submission = useFormSubmission(
    form,
    user ? updateUser : createUser,
    FIELDS_BY_FAILURE_REASON,
  );
  return (
    <Screen
      header={<ScreenHeader title={user ? 'User' : 'New user'} isEditor={!user} />}
      footer={
        <ScreenFooter>
          <ErrorNotice message={submission.errorMessage} />
          {!isOnline && <Hint>{NEEDS_CONNECTION}</Hint>}
          <Button
            label="Save"
            disabled={!isOnline}
            isBusy={submission.isPending}
            onPress={submission.run}
          />
        </ScreenFooter>
      }
    >
      <ScreenContent>
        {user && <AccountNotices user={user} />}
        <UserFormFields control={form.control} userId={userId} user={user} role={role}>
          {role === 'employee' && (
            <SuccessorField userId={userId} value={successorId} onChange={setSuccessorId} />
          )}
        </UserFormFields>
        {user && <AccountActions user={user} />}
      </ScreenContent>
      <UnsavedChangesGuard
        hasUnsavedChanges={
          Object.keys(form.formState.dirtyFields).length > 0 && !submission.isPending
        }
      />
    </Screen>
  );
}
