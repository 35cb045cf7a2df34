import { useCounts } from '../../data/hooks/counts';
import type { QueueFilter } from '../../navigation/routes';

export function useWaitingCount(filter: QueueFilter): number {
  const { waitingTrips, waitingExpenses } = useCounts();
  return {
    all: waitingTrips + waitingExpenses,
    trip: waitingTrips,
    expense: waitingExpenses,
    decided: 0,
  }[filter];
}
