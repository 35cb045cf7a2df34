import type { ContentOf, ItemOf, ItemType } from '@waystamp/domain/records';
import isDeepEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import { getCachedItem } from '../cache/recordCache';
import { hasConflict } from '../drafts/draft';
import type { SessionState } from '../session/state';
import { createStabilizer, type View } from './view';

export interface DraftState<Type extends ItemType> {
  /** `device`: the item has text or files that only this device holds. */
  location: 'none' | 'device' | 'server';
  /** The last write to the device failed, because its storage is full. */
  hasSaveFailed: boolean;
  /** `remote` may be locked, and is undefined if another device discarded the item. */
  conflict?: { local: ContentOf<Type>; remote: ItemOf<Type> | undefined };
}

export function createDraftStateView<Type extends ItemType>(
  type: Type,
  id: string,
): View<DraftState<Type>> {
  const stabilize = createStabilizer<DraftState<Type>>(isDeepEqual);
  const hasFileChanges = memoizeOne((changes: SessionState['fileChanges']) =>
    [...changes.values()].some(({ attachment }) => attachment.expense_id === id),
  );

  return {
    queries: [],
    select({ drafts, records, fileChanges, unsavedDraftIds, refusedDraftIds }) {
      const draft = drafts.get(id);
      const remote = getCachedItem(records, type, id);
      const syncedLocation = remote ? 'server' : 'none';
      const isInConflict = draft && hasConflict(draft, remote, refusedDraftIds.has(id));
      return stabilize({
        location: draft || hasFileChanges(fileChanges) ? 'device' : syncedLocation,
        hasSaveFailed: unsavedDraftIds.has(id),
        conflict: isInConflict ? { local: draft.content as ContentOf<Type>, remote } : undefined,
      });
    },
  };
}
