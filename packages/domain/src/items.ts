import type {
  ContentOf,
  Instant,
  Item,
  ItemOf,
  ItemType,
  Trip,
  TripSummary,
  WorkflowFields,
} from './records';

interface DraftIdentity {
  id: string;
  org_id: string;
  owner_id: string;
  created_at: Instant;
}

const initialWorkflowFields: WorkflowFields = {
  status: 'draft',
  owner_name: null,
  owner_department: null,
  assigned_approver_id: null,
  assigned_approver_name: null,
  reviewer_ids: [],
  submitted_at: null,
  decided_by_id: null,
  decided_at: null,
  timeline: [],
};

const initialFieldsByType = {
  trip: { item_type: 'trip', spend: [] },
  expense: {
    item_type: 'expense',
    over_limit: null,
    possible_duplicate: false,
    category_name: null,
    trip_summary: null,
  },
};

/** Builds revision 1 of an item: the only document shape that the rules let a client create. */
export function createDraftItem<Type extends ItemType>(
  itemType: Type,
  identity: DraftIdentity,
  content: ContentOf<Type>,
): ItemOf<Type> {
  const commonFields = { ...identity, revision: 1, updated_at: identity.created_at };
  return {
    ...content,
    ...commonFields,
    ...initialWorkflowFields,
    ...initialFieldsByType[itemType],
  } as unknown as ItemOf<Type>;
}

/** Returns a trip's estimate or an expense's amount. */
export function getItemAmount(item: Item): number | null {
  return item.item_type === 'trip' ? item.est_amount : item.amount;
}

export function summarizeTrip(trip: Trip): TripSummary {
  const { status, purpose, dest_city, start_date, end_date, transport, est_amount, currency } =
    trip;
  return { status, purpose, dest_city, start_date, end_date, transport, est_amount, currency };
}

/** True also after a later cancellation, so it tells whether the trip can have expenses. */
export function wasApproved(trip: Trip): boolean {
  return trip.status === 'approved' || trip.timeline.some((entry) => entry.action === 'approve');
}
