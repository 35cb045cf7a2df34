import type { Role, User } from '@waystamp/domain/records';
import type { UserFields } from '@waystamp/domain/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormField } from '../../components/form/FormField';
import { TextField } from '../../components/form/TextField';
import { describeFailure } from '../../messages/describeFailure';
import { ROLE_STYLES } from './roleStyles';
import { ApproverField, DepartmentField, ScopeField } from './UserSelectFields';

interface Props extends PropsWithChildren {
  control: Control<UserFields>;
  userId: string;
  /** The stored user, or undefined for a new one. */
  user: User | undefined;
  /** The role currently selected in the form. */
  role: Role;
}

/** `children` follow the role, for the questions that a role change raises. */
export function UserFormFields({ control, userId, user, role, children }: Props): ReactElement {
  const isEmailLocked = user !== undefined && user.first_signed_in_at !== null;
  const isRoleChanged = user !== undefined && user.role !== role;
  return (
    <>
      <FormField control={control} name="full_name">
        {(field) => (
          <TextField
            {...field}
            label="Full name"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
      </FormField>
      <FormField control={control} name="email">
        {(field) => (
          <TextField
            {...field}
            label="Email"
            readOnly={isEmailLocked}
            helpText={
              isEmailLocked
                ? describeFailure({ reason: 'email_locked' })
                : 'They sign in with codes sent to this address.'
            }
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
        )}
      </FormField>
      <FormField control={control} name="employee_no">
        {(field) => (
          <TextField
            {...field}
            label="Employee number"
            labelNote="optional"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </FormField>
      <FormField control={control} name="role">
        {(field) => (
          <ChoiceField
            {...field}
            label="Role"
            choices={ROLE_STYLES}
            helpText={isRoleChanged ? 'After a change of role they sign in again.' : undefined}
          />
        )}
      </FormField>
      {children}
      <FormField control={control} name="department">
        {(field) => <DepartmentField {...field} label="Department" />}
      </FormField>
      <FormField control={control} name="approver_id">
        {(field) => <ApproverField {...field} label="Approver" excludedUserId={userId} />}
      </FormField>
      {role !== 'employee' && (
        <FormField control={control} name="approval_scope">
          {(field) => <ScopeField {...field} label="Approval scope" />}
        </FormField>
      )}
    </>
  );
}
