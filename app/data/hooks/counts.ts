import { useMemo } from 'react';
import { createCountsView, type Counts } from '../views/countsView';
import { useSession, useView } from './useView';

export function useCounts(): Counts {
  const session = useSession();
  return useView(useMemo(() => createCountsView(session), [session]));
}
