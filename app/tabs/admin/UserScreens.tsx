import type { ReactElement } from 'react';
import { useUsers } from '../../data/hooks/directory';
import { useCurrentUser } from '../../data/hooks/session';
import type { ScreenProps } from '../../navigation/routes';
import { UnloadedScreen } from '../common/LoadState';
import { UserForm } from './UserForm';

export function NewUserScreen({ route }: ScreenProps<'NewUser'>): ReactElement {
  return <UserForm user={undefined} initialRole={route.params?.role} />;
}

function ExistingUser({ id }: { id: string }): ReactElement {
  const users = useUsers();
  const user = users.items.find((candidate) => candidate.id === id);
  if (user) return <UserForm key={id} user={user} />;
  return (
    <UnloadedScreen title="User" status={users.status === 'ready' ? 'missing' : users.status} />
  );
}

/** A former administrator can still reach this screen from an old deletion request. */
export function UserScreen({ route }: ScreenProps<'User'>): ReactElement {
  const isAdmin = useCurrentUser().role === 'admin';
  return isAdmin ? (
    <ExistingUser id={route.params.id} />
  ) : (
    <UnloadedScreen title="User" status="missing" />
  );
}
