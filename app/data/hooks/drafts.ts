import type { ItemType } from '@waystamp/domain/records';
import { useMemo } from 'react';
import { createDraftStateView, type DraftState } from '../views/draftStateView';
import { useView } from './useView';

export type { DraftState };

/** Opens no listener, so every row of a list can call it. */
export function useDraftState<Type extends ItemType>(type: Type, id: string): DraftState<Type> {
  return useView(useMemo(() => createDraftStateView(type, id), [type, id]));
}
