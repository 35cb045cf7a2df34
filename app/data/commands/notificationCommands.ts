import * as z from 'zod';
import type { CountTracker } from '../cache/countTracker';
import { toFailure } from '../failure';
import type { SessionContext } from '../session/context';
import { buildUserPrefix } from '../storage/keys';
import { readJson } from '../storage/keyValueStorage';

export interface NotificationCommands {
  /** Shows at once. Offline, it is sent when the connection returns. */
  markNotificationRead: (id: string) => void;
  markAllNotificationsRead: () => Promise<void>;
}

const BATCH_SIZE = 200;

export function createNotificationCommands(
  { userId, store, scope, device, server, subscriptions, queries }: SessionContext,
  countTracker: CountTracker,
): NotificationCommands {
  const storageKey = `${buildUserPrefix(userId, 'cache')}readNotifications`;
  const unsentIds = new Set<string>();

  function sendRead(ids: string[]): Promise<void> {
    return server.request(({ backend }) =>
      backend.updateRecords('notifications', ids, { read: true }),
    );
  }

  function markCachedRead(id: string): void {
    const notification = store.getState().records.notifications.get(id);
    if (!notification) return;
    subscriptions.storeRecord('notifications', id, { ...notification, read: true });
  }

  function saveUnsentIds(): void {
    if (scope.isClosed()) return;
    void Promise.allSettled([device.storage.setItem(storageKey, JSON.stringify([...unsentIds]))]);
  }

  async function sendUnsent(id: string): Promise<void> {
    unsentIds.add(id);
    saveUnsentIds();
    // The rules refuse a deleted notification, which is then not retried.
    const isSettled = await sendRead([id]).then(
      () => true,
      (error: unknown) => toFailure(error).reason === 'forbidden',
    );
    if (!isSettled) return;
    unsentIds.delete(id);
    saveUnsentIds();
    countTracker.recount('unread');
  }

  void readJson(device.storage, storageKey).then((value) => {
    for (const id of z.array(z.string()).safeParse(value).data ?? []) void sendUnsent(id);
  });

  store.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) for (const id of [...unsentIds]) void sendUnsent(id);
  });

  return {
    markNotificationRead(id) {
      if (store.getState().records.notifications.get(id)?.read) return;
      markCachedRead(id);
      void sendUnsent(id);
    },

    async markAllNotificationsRead() {
      let ids: string[];
      do {
        const unread = await server.request(({ backend }) =>
          backend.fetchRecords(queries.unreadNotifications, BATCH_SIZE),
        );
        ids = unread.map(({ id }) => id);
        if (ids.length > 0) await sendRead(ids);
        ids.forEach(markCachedRead);
        countTracker.recount('unread');
      } while (ids.length === BATCH_SIZE);
    },
  };
}
