import type { Item, Trip } from '@waystamp/domain/records';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getReference } from '../database/documents';
import { FailureError } from '../FailureError';

/** A callable returns an item's data only to those whom the rules let read the item. */
export function assertCanRead(item: Item, userId: string): void {
  if (item.owner_id === userId || item.reviewer_ids.includes(userId)) return;
  throw new FailureError({ reason: 'forbidden' });
}

/** The owner writes `trip_id`, so a caller must check that the trip has the same owner. */
export function getParentTripReference(
  firestore: Firestore,
  item: Item,
): DocumentReference<Trip> | null {
  if (item.item_type === 'trip' || item.trip_id === null) return null;
  return getReference(firestore, 'travelRequests', item.trip_id);
}
