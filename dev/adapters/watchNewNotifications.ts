import type { Notification } from '@waystamp/domain/records';
import {
  collection,
  endAt,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
  type Unsubscribe,
} from 'firebase/firestore';

/**
 * Calls `listener` once for each notification of `userId` that is created after this resolves.
 * The query starts at the newest stored notification, so it reads no history and no device clock.
 */
export async function watchNewNotifications(
  firestore: Firestore,
  userId: string,
  listener: (notification: Notification) => void,
): Promise<Unsubscribe> {
  const newestFirst = query(
    collection(firestore, 'notifications'),
    where('user_id', '==', userId),
    orderBy('created_at', 'desc'),
  );
  const { docs } = await getDocsFromServer(query(newestFirst, limit(1)));
  const newest = docs[0]?.data() as Notification | undefined;

  return new Promise((resolve, reject) => {
    const seenIds = new Set<string>();
    let hasServerSnapshot = false;
    const unsubscribe = onSnapshot(
      query(newestFirst, endAt(newest?.created_at ?? 0)),
      { includeMetadataChanges: true },
      (snapshot) => {
        for (const { doc } of snapshot.docChanges()) {
          if (hasServerSnapshot && !seenIds.has(doc.id)) listener(doc.data() as Notification);
          seenIds.add(doc.id);
        }
        hasServerSnapshot ||= !snapshot.metadata.fromCache;
        if (hasServerSnapshot) resolve(unsubscribe);
      },
      reject,
    );
  });
}
