import type { Item, TimelineEntry } from '@waystamp/domain/records';
import type { Firestore } from 'firebase-admin/firestore';
import { getItemReference, readDocuments, runTransaction } from '../database/documents';
import { buildQuery, readPages, toRecords } from '../database/queries';

type Actor = Pick<TimelineEntry, 'actor_id' | 'actor_name'>;

function replaceActor(
  item: Item,
  userId: string,
  actor: Actor,
): Pick<Item, 'timeline' | 'decided_by_id'> {
  return {
    timeline: item.timeline.map((entry) =>
      entry.actor_id === userId ? { ...entry, ...actor } : entry,
    ),
    decided_by_id: item.decided_by_id === userId ? actor.actor_id : item.decided_by_id,
  };
}

/** Replaces the user with `actor` in their `approvals` documents and in the timeline copies. */
export async function rewriteActor(
  firestore: Firestore,
  userId: string,
  actor: Actor,
): Promise<void> {
  const query = buildQuery(firestore, 'approvalsByActor', { actor_id: userId });
  for await (const page of readPages(query)) {
    const itemReferences = toRecords(page).map(({ item_type, item_id }) =>
      getItemReference(firestore, item_type, item_id),
    );
    await runTransaction(firestore, async ({ transaction }) => {
      // Several approvals of one item yield the same record, which is written once.
      for (const item of new Set(await readDocuments(transaction, itemReferences))) {
        if (!item) continue;
        const reference = getItemReference(firestore, item.item_type, item.id);
        transaction.update(reference, replaceActor(item, userId, actor));
      }
      for (const { ref } of page) transaction.update(ref, actor);
    });
  }
}
