import { createDraftItem } from '@waystamp/domain/items';
import type {
  Attachment,
  ContentOf,
  ExpenseContent,
  Instant,
  Item,
  ItemType,
  User,
} from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import isDeepEqual from 'fast-deep-equal';
import { CONTENT_SCHEMAS } from './schemas';

export type Content = ContentOf<ItemType>;

/** A change to an item that the server has not confirmed. */
export interface Draft {
  type: ItemType;
  id: string;
  content: Content;
  /** The revision that `content` was derived from, or 0 for an item that is not on the server. */
  baseRevision: number;
  /** Contents sent since `baseRevision`. They identify an own write whose reply was lost. */
  sentContents: Content[];
  isDiscarded: boolean;
  /** The attachments that the device knew of at the discard. */
  discardedFileIds: string[];
  /** The device had never loaded the attachments, so the discard covers all earlier ones. */
  discardsEarlierFiles?: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Upload {
  kind: 'upload';
  attachment: Attachment;
  /** The content for a new draft, if another device discards the expense before the upload. */
  expenseContent: ExpenseContent;
}

/** A change to an expense's documents that the server has not confirmed. */
export type FileChange = Upload | { kind: 'removal'; attachment: Attachment };

/** Returns only the fields that an owner writes. `source` may be a whole item. */
export function pickContent<Type extends ItemType>(type: Type, source: Content): ContentOf<Type> {
  const fields = Object.keys(CONTENT_SCHEMAS[type].shape) as (keyof Content)[];
  const entries = fields.map((field) => [field, source[field]]);
  return Object.fromEntries(entries) as ContentOf<Type>;
}

export function hasContent(item: Item, content: Content): boolean {
  return isDeepEqual(pickContent(item.item_type, item), content);
}

/** Whether nobody but this device has changed `remote` since the draft's base revision. */
export function isBasedOn(draft: Draft, remote: Item): boolean {
  return (
    remote.revision === draft.baseRevision ||
    draft.sentContents.some((content) => hasContent(remote, content))
  );
}

/** Whether the user must choose between `draft` and `remote`, the cached server state. */
export function hasConflict(draft: Draft, remote: Item | undefined, isRefused: boolean): boolean {
  if (draft.isDiscarded) return false;
  // The cache may merely be behind, so only the server's own answer shows these conflicts.
  if (!remote || remote.revision < draft.baseRevision) return isRefused;
  if (!isEditable(remote.status)) return isRefused || !hasContent(remote, draft.content);
  return !isBasedOn(draft, remote) && !hasContent(remote, draft.content);
}

export function buildNewItem({ type, id, content, createdAt }: Draft, owner: User): Item {
  const identity = { id, org_id: owner.org_id, owner_id: owner.id, created_at: createdAt };
  return createDraftItem(type, identity, content);
}

/** Keeps the identity of an overlaid item while its inputs are unchanged. */
const overlays = new WeakMap<Draft, { remote: Item | undefined; item: Item }>();

/** Returns the item as screens show it. The server's status stands: a locked item is unchanged. */
export function overlayDraft(
  draft: Draft | undefined,
  remote: Item | undefined,
  owner: User,
): Item | undefined {
  if (!draft || (remote && !isEditable(remote.status))) return remote;
  if (draft.isDiscarded) return undefined;
  const overlay = overlays.get(draft);
  if (overlay && overlay.remote === remote) return overlay.item;
  const base = remote ?? buildNewItem(draft, owner);
  const item = { ...base, ...draft.content, updated_at: draft.updatedAt };
  overlays.set(draft, { remote, item });
  return item;
}
