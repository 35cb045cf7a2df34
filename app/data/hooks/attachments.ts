import { useMemo } from 'react';
import type { ExpenseReference } from '../cache/userQueries';
import { createAttachmentsView, type AttachmentView } from '../views/attachmentsView';
import type { View } from '../views/view';
import type { ListState } from './types';
import { useSession, useView } from './useView';

export type { AttachmentView };

const EMPTY_LIST: ListState<AttachmentView> = {
  items: [],
  status: 'ready',
  hasMore: false,
  loadMore: () => undefined,
};
const EMPTY_VIEW: View<ListState<AttachmentView>> = { queries: [], select: () => EMPTY_LIST };

/** Lists documents in the order added. It also works for an expense that has no draft yet. */
export function useAttachments(expense: ExpenseReference | undefined): ListState<AttachmentView> {
  const session = useSession();
  const { id, owner_id } = expense ?? {};
  const view = useMemo(
    () => (id && owner_id ? createAttachmentsView(session, { id, owner_id }) : EMPTY_VIEW),
    [session, id, owner_id],
  );
  return useView(view);
}
