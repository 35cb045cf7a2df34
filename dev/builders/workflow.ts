import { randomUUID } from 'node:crypto';
import { createDraftItem } from '@waystamp/domain/items';
import {
  ACTIONS,
  ITEM_COLLECTIONS,
  type Action,
  type ContentOf,
  type Instant,
  type Item,
  type ItemOf,
  type ItemType,
  type Status,
  type User,
} from '@waystamp/domain/records';
import { TRANSITIONS } from '@waystamp/domain/transitions';
import { callAs, getAdminFirestore } from './stackServer';

interface ActionOptions {
  /** Who decides. Defaults to the assigned approver, or else the first reviewer. */
  reviewer?: Pick<User, 'id'>;
  comment?: string;
  at?: Instant;
}

/** How an item reaches its status. `comment` belongs to the last action. */
export interface History extends Omit<ActionOptions, 'at'> {
  /** Defaults to `draft`. */
  status?: Status;
  /** When the draft was written and, unless it stays a draft, submitted. Defaults to now. */
  createdAt?: Instant;
  /** When the item was decided or cancelled. Defaults to now. */
  decidedAt?: Instant;
}

const DEFAULT_COMMENTS: Partial<Record<Action, string>> = {
  return: 'Please check the amount.',
  reject: 'This is outside the travel policy.',
};

/** Separates a builder's history options from the rest. */
export function splitHistory<Options extends History>(
  options: Options,
): [History, Omit<Options, keyof History>] {
  const { status, reviewer, comment, createdAt, decidedAt, ...rest } = options;
  return [{ status, reviewer, comment, createdAt, decidedAt }, rest];
}

/** Writes the document that the owner's device would. */
export async function createDraft<Type extends ItemType>(
  itemType: Type,
  owner: User,
  content: ContentOf<Type>,
  createdAt: Instant = Date.now(),
): Promise<ItemOf<Type>> {
  const identity = { id: randomUUID(), org_id: owner.org_id, owner_id: owner.id };
  const draft = createDraftItem(itemType, { ...identity, created_at: createdAt }, content);
  const firestore = getAdminFirestore();
  await firestore.collection(ITEM_COLLECTIONS[itemType]).doc(draft.id).create(draft);
  return draft;
}

/** Applies `action` to the revision in `item`, as its owner or reviewer, and returns the result. */
export async function applyAction<Subject extends Item>(
  item: Subject,
  action: Action,
  { reviewer, comment, at = Date.now() }: ActionOptions = {},
): Promise<Subject> {
  const reviewerId = reviewer?.id ?? item.assigned_approver_id ?? item.reviewer_ids[0];
  const actorId = TRANSITIONS[action].by === 'owner' ? item.owner_id : reviewerId;
  if (!actorId)
    throw new Error(`Item ${item.id} (${item.status}) has no reviewer to ${action} it.`);
  const input = {
    requestId: randomUUID(),
    itemType: item.item_type,
    itemId: item.id,
    action,
    revision: item.revision,
    comment: comment ?? DEFAULT_COMMENTS[action] ?? null,
    utcOffsetMinutes: -new Date(at).getTimezoneOffset(),
  };
  return (await callAs({ id: actorId }, 'transitionItem', input, at)).item as Subject;
}

/** Takes `draft` to `history.status`, by way of Submitted. */
export async function applyHistory<Subject extends Item>(
  draft: Subject,
  { status = 'draft', createdAt, decidedAt, ...decision }: History,
): Promise<Subject> {
  const lastAction = ACTIONS.find((action) => TRANSITIONS[action].to === status);
  if (!lastAction) return draft;
  const submitted = await applyAction(draft, 'submit', { at: createdAt });
  if (lastAction === 'submit') return submitted;
  return applyAction(submitted, lastAction, { ...decision, at: decidedAt });
}
