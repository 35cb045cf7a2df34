import type { User } from '@waystamp/domain/records';
import { computeRoute } from '@waystamp/domain/routing';
import { memo, type ReactElement } from 'react';
import { Avatar } from '../../components/Avatar';
import { Badge, type BadgeProps } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../messages/joinDetails';
import { ROLE_STYLES } from './roleStyles';

interface Props {
  user: User;
  /** The organization's active approvers and administrators. */
  reviewers: readonly User[];
}

function listBadges({ user, reviewers }: Props): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (user.deletion_requested_at !== null)
    badges.push({ label: 'Deletion request', icon: 'trash-outline', tone: 'danger' });
  if (!user.active) return [...badges, { label: 'Inactive', icon: 'ban-outline', tone: 'neutral' }];
  if (user.role !== 'employee') badges.push({ ...ROLE_STYLES[user.role], tone: 'neutral' });
  if (!computeRoute(user, reviewers).isCovered)
    badges.push({ label: 'No approver', icon: 'alert-circle-outline', tone: 'warning' });
  return badges;
}

export const UserRow = memo(function UserRow({ user, reviewers }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<Avatar name={user.full_name} />}
      title={user.full_name}
      subtitle={joinDetails(user.department, user.email)}
      trailing={listBadges({ user, reviewers }).map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
      onPress={() => navigation.navigate('User', { id: user.id })}
    />
  );
});
