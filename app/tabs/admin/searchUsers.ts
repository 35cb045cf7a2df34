import type { User } from '@waystamp/domain/records';
import { toSearchKey } from '@waystamp/domain/text';

export const USER_FILTER_LABELS = {
  all: 'All',
  approver: 'Approvers',
  admin: 'Admins',
  inactive: 'Inactive',
};
export type UserFilter = keyof typeof USER_FILTER_LABELS;

// Records are immutable, so each user's key is computed once, not on every keystroke.
const searchKeyCache = new WeakMap<User, string>();

function getSearchKey(user: User): string {
  let key = searchKeyCache.get(user);
  if (key === undefined) {
    key = toSearchKey(`${user.full_name} ${user.email} ${user.department} ${user.employee_no}`);
    searchKeyCache.set(user, key);
  }
  return key;
}

function matchesFilter(user: User, filter: UserFilter): boolean {
  if (filter === 'all') return true;
  return filter === 'inactive' ? !user.active : user.active && user.role === filter;
}

/** Returns the users who match `filter` and every word of `query`, ignoring case and accents. */
export function searchUsers(users: readonly User[], query: string, filter: UserFilter): User[] {
  const words = toSearchKey(query).split(' ').filter(Boolean);
  return users.filter(
    (user) =>
      matchesFilter(user, filter) && words.every((word) => getSearchKey(user).includes(word)),
  );
}
