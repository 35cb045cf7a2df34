import type { Category, User } from '@waystamp/domain/records';
import { getDirectoryView } from '../views/directoryView';
import type { ListState } from './types';
import { useSession, useView } from './useView';

/** Includes disabled categories. */
export function useCategories(): ListState<Category> {
  const session = useSession();
  return useView(getDirectoryView(session, session.queries.categories));
}

/** The whole organization. Only administrators may read it. */
export function useUsers(): ListState<User> {
  const session = useSession();
  return useView(getDirectoryView(session, session.queries.users));
}

/** One small page of users, which tells an administrator whether the organization is new. */
export function useFirstUsers(): ListState<User> {
  const session = useSession();
  return useView(getDirectoryView(session, session.queries.firstUsers));
}
