import { ITEM_COLLECTIONS, type Attachment, type Item } from '@waystamp/domain/records';
import { selectCachedRecords } from '../cache/query';
import { isBasedOn, type Draft } from '../drafts/draft';
import type { SessionContext } from '../session/context';
import { syncFiles } from './syncFiles';

function isCoveredByDiscard({ id, created_at }: Attachment, draft: Draft): boolean {
  const isEarlier = created_at < draft.updatedAt;
  return draft.discardedFileIds.includes(id) || (isEarlier && draft.discardsEarlierFiles === true);
}

/** Resolves to false, and removes no stored file, if there is one that the user has not seen. */
async function removeExpenseFiles(context: SessionContext, draft: Draft): Promise<boolean> {
  const { userId, store, server, queries, fileChanges } = context;
  await syncFiles(context, draft.id);
  const query = queries.attachments({ id: draft.id, owner_id: userId });
  const fetched = await server.request(({ backend }) => backend.fetchRecords(query, Infinity));
  if (!fetched.every((attachment) => isCoveredByDiscard(attachment, draft))) return false;
  // An open listener may answer the fetch, and may not have seen this device's last upload yet.
  const cached = selectCachedRecords(store.getState().records, query);
  // Stored removals are completed even if the discard is interrupted and then cancelled.
  for (const attachment of [...cached, ...fetched]) await fileChanges.addRemoval(attachment);
  await syncFiles(context, draft.id);
  return true;
}

/**
 * Another device can finish an upload between the file check and the deletion. The rules refuse
 * uploads to a deleted expense, so a check after the deletion misses none.
 */
async function hasUploadedFile(
  { userId, server, queries }: SessionContext,
  id: string,
): Promise<boolean> {
  const query = queries.attachments({ id, owner_id: userId });
  const records = await server.request(async ({ backend }) => {
    // An open listener may answer the query with records that are already deleted.
    const candidates = await backend.fetchRecords(query, Infinity);
    return Promise.all(candidates.map((record) => backend.fetchRecord('attachments', record.id)));
  });
  return records.some((record) => record?.uploaded);
}

/** Deletes a discarded item, files first. A change made on another device cancels the discard. */
export async function syncDiscard(context: SessionContext, draft: Draft): Promise<void> {
  const { server, subscriptions, drafts } = context;
  const collection = ITEM_COLLECTIONS[draft.type];
  const canDelete = (item: Item | undefined): boolean =>
    item?.status === 'draft' && isBasedOn(draft, item) && drafts.get(draft.id) === draft;

  let remote = await server.request(({ backend }) => backend.fetchRecord(collection, draft.id));
  if (canDelete(remote) && (draft.type === 'trip' || (await removeExpenseFiles(context, draft)))) {
    remote = await server.request(({ backend }) =>
      backend.transactRecord(collection, draft.id, (item) => (canDelete(item) ? undefined : item)),
    );
  }
  subscriptions.storeRecord(collection, draft.id, remote);
  const mustRestore =
    !remote && draft.type === 'expense' && (await hasUploadedFile(context, draft.id));
  if (drafts.get(draft.id) !== draft) return;
  if (!mustRestore) return drafts.remove(draft.id);
  await drafts.save({
    ...drafts.build(draft.type, draft.id, draft.content),
    baseRevision: 0,
    sentContents: [],
  });
}
