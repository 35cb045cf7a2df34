import { ITEM_COLLECTIONS, type Item, type ItemOf, type ItemType } from '@waystamp/domain/records';
import { idSchema } from '@waystamp/domain/schemas';
import memoizeOne from 'memoize-one';
import { buildRecordQuery } from '../cache/query';
import { getCachedItem } from '../cache/recordCache';
import { overlayDraft } from '../drafts/draft';
import type { RecordState } from '../hooks/types';
import type { SessionState } from '../session/state';
import { getLoadStatus } from './listView';
import type { View } from './view';

type RecordStatus = RecordState<Item>['status'];

const MISSING_RECORD = { record: undefined, status: 'missing' } as const;

/** `id` may come from a pasted address. One that is null or malformed is `missing`. */
export function createItemView<Type extends ItemType>(
  type: Type,
  id: string | null,
): View<RecordState<ItemOf<Type>>> {
  if (id === null || !idSchema.safeParse(id).success) {
    return { queries: [], select: () => MISSING_RECORD };
  }
  const query = buildRecordQuery(ITEM_COLLECTIONS[type], id);
  const getRecordState = memoizeOne((item: Item | undefined, status: RecordStatus) => ({
    record: item as ItemOf<Type> | undefined,
    status,
  }));

  function getAbsenceStatus(state: SessionState): RecordStatus {
    const status = getLoadStatus(state, [query]);
    const isDenied = state.listeners.get(query.key)?.status === 'denied';
    return status === 'ready' || isDenied ? 'missing' : status;
  }

  return {
    queries: [query],
    select(state) {
      const draft = state.drafts.get(id);
      if (draft && draft.type !== type) return MISSING_RECORD;
      const item = overlayDraft(draft, getCachedItem(state.records, type, id), state.user);
      if (item) return getRecordState(item, 'ready');
      return getRecordState(undefined, draft?.isDiscarded ? 'missing' : getAbsenceStatus(state));
    },
  };
}
