import type { CallableInput, CallableName, CallableOutput } from '@waystamp/domain/contracts';
import type { FilterOperator, FilterValue } from '@waystamp/domain/queries/queryShape';
import type { CollectionName, Collections } from '@waystamp/domain/records';
import type { FailureError } from './failure';

export type Unsubscribe = () => void;

export interface Query<Name extends CollectionName = CollectionName> {
  collection: Name;
  filters: { field: string; operator: FilterOperator; value: FilterValue }[];
  sortKeys: { field: string; direction: 'asc' | 'desc' }[];
}

export interface Observer<Value> {
  /** Receives server results only, never one from Firestore's own cache. */
  onValue: (value: Value) => void;
  /** The listener has ended and delivers nothing further. */
  onError: (error: FailureError) => void;
  /** The listener had a server result and is no longer in sync. It recovers by itself. */
  onInterrupt: () => void;
}

/**
 * Maps the stored record to its replacement; undefined means absent. Returning `current` itself
 * writes nothing. It may run more than once.
 */
export type RecordUpdater<Value> = (
  current: Value | undefined,
) => Value | undefined | Promise<Value | undefined>;

/** The server, without the Firebase SDK. Every rejection is a `FailureError`. */
export interface Backend {
  signIn: (customToken: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Reports the restored user first, then each change. */
  watchUserId: (listener: (userId: string | null) => void) => Unsubscribe;
  callFunction: <Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ) => Promise<CallableOutput<Name>>;
  /** `limit` may be `Infinity`. An unchanged record keeps its identity between results. */
  watchQuery: <Name extends CollectionName>(
    query: Query<Name>,
    limit: number,
    observer: Observer<Collections[Name][]>,
  ) => Unsubscribe;
  watchRecord: <Name extends CollectionName>(
    collection: Name,
    id: string,
    observer: Observer<Collections[Name] | undefined>,
  ) => Unsubscribe;
  fetchRecord: <Name extends CollectionName>(
    collection: Name,
    id: string,
  ) => Promise<Collections[Name] | undefined>;
  fetchRecords: <Name extends CollectionName>(
    query: Query<Name>,
    limit: number,
  ) => Promise<Collections[Name][]>;
  countRecords: (query: Query) => Promise<number>;
  /** Runs `updater` in a transaction, and resolves to the record as it is stored afterwards. */
  transactRecord: <Name extends CollectionName>(
    collection: Name,
    id: string,
    updater: RecordUpdater<Collections[Name]>,
  ) => Promise<Collections[Name] | undefined>;
  /** Sets `fields` on every record of `ids`, atomically. */
  updateRecords: <Name extends CollectionName>(
    collection: Name,
    ids: readonly string[],
    fields: Partial<Collections[Name]>,
  ) => Promise<void>;
  /** Reconnects at once. Firestore's own backoff grows to 60 seconds. */
  restartNetwork: () => Promise<void>;
}
