import type { Notification } from '@waystamp/domain/records';
import { useMemo } from 'react';
import { createListView } from '../views/listView';
import type { ListState } from './types';
import { useSession, useView } from './useView';

export function useNotifications(): ListState<Notification> {
  const session = useSession();
  const view = useMemo(() => createListView(session, [session.queries.notifications]), [session]);
  return useView(view);
}
