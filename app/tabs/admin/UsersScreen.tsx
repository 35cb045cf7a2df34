import type { User } from '@waystamp/domain/records';
import { canReview } from '@waystamp/domain/routing';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { ContentColumn, Screen } from '../../components/Screen';
import { useUsers } from '../../data/hooks/directory';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FilterChips } from '../common/FilterChips';
import { PagedList } from '../common/PagedList';
import { ScreenHeader } from '../common/ScreenHeader';
import { searchUsers, USER_FILTER_LABELS, type UserFilter } from './searchUsers';
import { UserRow } from './UserRow';

const UserList = memo(function UserList({
  query,
  filter,
}: {
  query: string;
  filter: UserFilter;
}): ReactElement {
  const users = useUsers();
  const reviewers = useMemo(() => users.items.filter(canReview), [users.items]);
  const matches = useMemo(
    () => searchUsers(users.items, query, filter),
    [users.items, query, filter],
  );
  const renderUser = useCallback(
    (user: User) => <UserRow user={user} reviewers={reviewers} />,
    [reviewers],
  );
  return (
    <PagedList
      list={{ ...users, items: matches }}
      renderItem={renderUser}
      emptyState={
        <EmptyState
          icon="search-outline"
          title="Nobody matches"
          message="Check the spelling, or choose another filter."
        />
      }
    />
  );
});

export function UsersScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<UserFilter>('all');
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen
      header={
        <ScreenHeader title="Users">
          <Button label="New user" icon="add" onPress={() => navigation.navigate('NewUser')} />
        </ScreenHeader>
      }
    >
      <ContentColumn gap="md" paddingBottom="sm">
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder="Search name, email or department"
        />
        <ChipBar>
          <FilterChips labels={USER_FILTER_LABELS} selected={filter} onSelect={setFilter} />
        </ChipBar>
      </ContentColumn>
      <UserList query={deferredQuery} filter={filter} />
    </Screen>
  );
}
