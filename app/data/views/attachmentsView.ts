import type { Attachment } from '@waystamp/domain/records';
import isDeepEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import type { ExpenseReference } from '../cache/userQueries';
import type { ListState } from '../hooks/types';
import type { SessionContext } from '../session/context';
import type { SessionState, UploadState } from '../session/state';
import { createListView } from './listView';
import { createStabilizer, type View } from './view';

type ViewField = 'id' | 'expense_id' | 'object_path' | 'mime' | 'size_bytes' | 'uploaded';

export interface AttachmentView extends Pick<Attachment, ViewField> {
  /** `lost`: the unsent bytes are gone. `elsewhere`: another device has not uploaded it yet. */
  state: UploadState | 'waiting' | 'uploaded' | 'elsewhere';
}

/** Lays the device's file changes over the expense's stored records, oldest first. */
export function buildAttachmentViews(
  expenseId: string,
  storedRecords: readonly Attachment[],
  fileChanges: SessionState['fileChanges'],
  uploadStates: SessionState['uploadStates'],
): AttachmentView[] {
  const unsentRecords = [...fileChanges.values()]
    .filter(({ kind, attachment }) => kind === 'upload' && attachment.expense_id === expenseId)
    .map(({ attachment }) => attachment);

  return [...storedRecords.filter(({ id }) => !fileChanges.has(id)), ...unsentRecords]
    .sort((first, second) => first.created_at - second.created_at)
    .map(({ id, expense_id, object_path, mime, size_bytes, uploaded }) => {
      const storedState = uploaded ? 'uploaded' : 'elsewhere';
      const state = fileChanges.has(id) ? (uploadStates.get(id) ?? 'waiting') : storedState;
      return { id, expense_id, object_path, mime, size_bytes, uploaded, state };
    });
}

export function createAttachmentsView(
  context: SessionContext,
  expense: ExpenseReference,
): View<ListState<AttachmentView>> {
  const query = context.queries.attachments(expense);
  const list = createListView(context, [query]);
  const stabilize = createStabilizer<ListState<AttachmentView>>(isDeepEqual);
  const stabilizeItems = createStabilizer<AttachmentView[]>(isDeepEqual);
  const getItems = memoizeOne((...inputs: Parameters<typeof buildAttachmentViews>) =>
    stabilizeItems(buildAttachmentViews(...inputs)),
  );

  /** An own expense that has not reached the server can have no stored documents. */
  function isUnsent({ records, drafts }: SessionState): boolean {
    const isOnServer = records.expenses.has(expense.id) || drafts.get(expense.id)?.baseRevision;
    return expense.owner_id === context.userId && !isOnServer;
  }

  return {
    queries: list.queries,
    select(state) {
      const stored = list.select(state);
      // The owner may have replaced a receipt since a reviewer cached it.
      const listenerStatus = state.listeners.get(query.key)?.status ?? 'pending';
      if (expense.owner_id !== context.userId && state.isOnline && listenerStatus !== 'live') {
        const status = listenerStatus === 'pending' ? 'loading' : 'error';
        return stabilize({ ...stored, items: [], status });
      }
      const items = getItems(expense.id, stored.items, state.fileChanges, state.uploadStates);
      const status = items.length > 0 || isUnsent(state) ? 'ready' : stored.status;
      return stabilize({ ...stored, items, status });
    },
  };
}
