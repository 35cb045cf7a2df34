import type { CountTracker } from '../cache/countTracker';
import type { SessionContext } from '../session/context';

export interface NotificationCommands {
  /** Shows at once. Offline, it is sent when the connection returns during this session. */
  markNotificationRead: (id: string) => void;
  markAllNotificationsRead: () => Promise<void>;
}

const BATCH_SIZE = 200;

export function createNotificationCommands(
  { store, server, subscriptions, queries }: SessionContext,
  countTracker: CountTracker,
): NotificationCommands {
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

  async function sendUnsent(id: string): Promise<void> {
    unsentIds.delete(id);
    await sendRead([id]).catch(() => unsentIds.add(id));
    countTracker.recount('unread');
  }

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
