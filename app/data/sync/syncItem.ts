import { ITEM_COLLECTIONS, type Item, type ItemType } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import { findLengthErrors, hasErrors } from '@waystamp/domain/validation';
import { buildNewItem, hasContent, isBasedOn, type Draft } from '../drafts/draft';
import { FailureError } from '../failure';
import { getServerTime } from '../session/clock';
import type { SessionContext } from '../session/context';
import { syncDiscard } from './syncDiscard';
import { dropObsoleteFileChanges, syncFiles } from './syncFiles';

/** More than one write can be unconfirmed only if a timed-out commit is still in transit. */
const MAX_SENT_CONTENTS = 3;

export function fitsLengthLimits(draft: Draft): boolean {
  return !hasErrors(findLengthErrors(draft.content));
}

function canWrite(draft: Draft, remote: Item | undefined): boolean {
  if (draft.isDiscarded || !fitsLengthLimits(draft)) return false;
  if (!remote) return draft.baseRevision === 0;
  return (
    isEditable(remote.status) && isBasedOn(draft, remote) && !hasContent(remote, draft.content)
  );
}

/** The body of the transaction. It reads the draft last, so that it sends the latest text. */
async function prepareWrite(
  { store, scope, drafts }: SessionContext,
  id: string,
  remote: Item | undefined,
): Promise<Item | undefined> {
  if (scope.isClosed()) throw new FailureError({ reason: 'unreachable' });
  const draft = drafts.get(id);
  if (!draft || !canWrite(draft, remote)) return remote;

  const baseRevision = remote?.revision ?? 0;
  const unconfirmedContents = baseRevision === draft.baseRevision ? draft.sentContents : [];
  const sentContents = [...new Set([...unconfirmedContents, draft.content])];
  drafts.advancePin(id, baseRevision);
  // With full storage the write proceeds: the server is then the only place that can keep the text.
  await Promise.allSettled([
    drafts.save({ ...draft, baseRevision, sentContents: sentContents.slice(-MAX_SENT_CONTENTS) }),
  ]);

  const state = store.getState();
  const now = getServerTime(state);
  if (!remote) return buildNewItem({ ...draft, createdAt: now }, state.user);
  return { ...remote, ...draft.content, revision: baseRevision + 1, updated_at: now };
}

/** Removes the draft if `remote` holds its text, or rebases it if the user has typed on. */
async function confirmDraft({ drafts }: SessionContext, remote: Item): Promise<void> {
  const draft = drafts.get(remote.id);
  if (!draft || draft.isDiscarded) return;
  if (hasContent(remote, draft.content)) {
    drafts.advancePin(remote.id, remote.revision);
    await drafts.remove(remote.id);
  } else if (remote.revision > draft.baseRevision && isBasedOn(draft, remote)) {
    drafts.advancePin(remote.id, remote.revision);
    const rebasedDraft = { ...draft, baseRevision: remote.revision, sentContents: [] };
    await Promise.allSettled([drafts.save(rebasedDraft)]);
  } else if (remote.revision < draft.baseRevision) {
    drafts.markRefused(remote.id);
  }
}

/** The item is locked or absent. Unsent text and files stay on the device as a conflict. */
async function handleUnwritableItem(
  context: SessionContext,
  id: string,
  remote: Item | undefined,
): Promise<void> {
  const { drafts, fileChanges } = context;
  const isAwaitingCreation = (): boolean => !remote && drafts.get(id)?.baseRevision === 0;
  if (isAwaitingCreation()) return;
  await dropObsoleteFileChanges(context, id, remote === undefined);

  const [upload] = fileChanges.listUploads(id);
  if (!upload && remote) await confirmDraft(context, remote);
  if (upload && !drafts.get(id)) {
    const draft = drafts.build('expense', id, remote ?? upload.expenseContent);
    // A base revision above 0 keeps a deleted item from being created again.
    await Promise.allSettled([drafts.save({ ...draft, baseRevision: remote?.revision ?? 1 })]);
  }
  if (drafts.get(id) && !isAwaitingCreation()) drafts.markRefused(id);
}

/** Sends the device's changes to one item: its text against the base revision, then its files. */
export async function syncItem(context: SessionContext, type: ItemType, id: string): Promise<void> {
  const { server, subscriptions, drafts, fileChanges } = context;
  const draft = drafts.get(id);
  if (draft?.isDiscarded) await syncDiscard(context, draft);
  if (!drafts.get(id) && fileChanges.list(id).length === 0) return;

  const collection = ITEM_COLLECTIONS[type];
  const remote = await server.request(({ backend }) =>
    backend.transactRecord(collection, id, (current) => prepareWrite(context, id, current)),
  );
  subscriptions.storeRecord(collection, id, remote);
  if (!remote || !isEditable(remote.status)) return handleUnwritableItem(context, id, remote);
  await confirmDraft(context, remote);
  await syncFiles(context, id);
}
