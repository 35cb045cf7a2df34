import type { CalendarDate, Collections, SpendLine, User } from '@waystamp/domain/records';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CounterName } from '../cache/counters';
import type { Draft, FileChange } from '../drafts/draft';
import type { Services } from '../services';
import { computeToday } from './clock';

export const CACHED_COLLECTIONS = [
  'travelRequests',
  'expenses',
  'attachments',
  'notifications',
  'categories',
  'users',
] as const;
export type CachedCollection = (typeof CACHED_COLLECTIONS)[number];
export type CachedRecord = Collections[CachedCollection];
export type RecordCache = { [Name in CachedCollection]: ReadonlyMap<string, Collections[Name]> };

export interface ListenerState {
  /** `live` once the server has answered; `denied` if the rules refused the query. */
  status: 'pending' | 'live' | 'denied' | 'error';
  limit: number;
  /** The last record of a full page. The cache may have gaps beyond it. */
  boundary?: CachedRecord;
}

export type UploadState = 'uploading' | 'failed' | 'lost';

export interface SessionState {
  user: User;
  services: Services | undefined;
  isOnline: boolean;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  today: CalendarDate;

  records: RecordCache;
  /** The keys of the queries whose every record was cached when the server last answered. */
  completeQueryKeys: ReadonlySet<string>;
  /** By query key. */
  listeners: ReadonlyMap<string, ListenerState>;
  serverCounts: Partial<Record<CounterName, number>>;
  /** By trip id, for the trips of expenses under review. */
  tripSpend: ReadonlyMap<string, SpendLine[]>;

  /** By item id. */
  drafts: ReadonlyMap<string, Draft>;
  /** `drafts` as lists see them: it trails typing, so that a keystroke renders no list. */
  listedDrafts: ReadonlyMap<string, Draft>;
  /** The drafts whose last write to the device failed. */
  unsavedDraftIds: ReadonlySet<string>;
  /** The drafts whose item the sync worker found locked, deleted or rolled back. */
  refusedDraftIds: ReadonlySet<string>;
  /** By attachment id. */
  fileChanges: ReadonlyMap<string, FileChange>;
  uploadStates: ReadonlyMap<string, UploadState>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(user: User): SessionStore {
  return createStore<SessionState>(() => ({
    user,
    services: undefined,
    isOnline: true,
    clockOffsetMs: 0,
    today: computeToday(0),
    records: {
      travelRequests: new Map(),
      expenses: new Map(),
      attachments: new Map(),
      notifications: new Map(),
      categories: new Map(),
      users: new Map(),
    },
    completeQueryKeys: new Set(),
    listeners: new Map(),
    serverCounts: {},
    tripSpend: new Map(),
    drafts: new Map(),
    listedDrafts: new Map(),
    unsavedDraftIds: new Set(),
    refusedDraftIds: new Set(),
    fileChanges: new Map(),
    uploadStates: new Map(),
  }));
}
