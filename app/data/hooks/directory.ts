import type { Category, User } from '@waystamp/domain/records';
import { useMemo } from 'react';
import { createDirectoryView } from '../views/directoryView';
import type { ListState } from './types';
import { useSession, useView } from './useView';

/** Includes disabled categories. */
export function useCategories(): ListState<Category> {
  const session = useSession();
  const view = useMemo(() => createDirectoryView(session, session.queries.categories), [session]);
  return useView(view);
}

/** The whole organization. Only administrators may read it. */
export function useUsers(): ListState<User> {
  const session = useSession();
  const view = useMemo(() => createDirectoryView(session, session.queries.users), [session]);
  return useView(view);
}

/** One small page of users, which tells an administrator whether the organization is new. */
export function useFirstUsers(): ListState<User> {
  const session = useSession();
  const view = useMemo(() => createDirectoryView(session, session.queries.firstUsers), [session]);
  return useView(view);
}
