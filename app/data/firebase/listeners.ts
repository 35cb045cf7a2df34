import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { Observer, Unsubscribe } from '../backend';
import { translateError } from './translateError';

// Without metadata changes, a cached result that the server confirms raises no second event.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Returns a function that forwards server results. Offline, Firestore reports empty results. */
function createServerResultFilter<Value>(
  observer: Observer<Value>,
): (metadata: SnapshotMetadata, value: Value) => void {
  let isInSync = false;
  return ({ fromCache }, value) => {
    if (!fromCache) observer.onValue(value);
    else if (isInSync) observer.onInterrupt();
    isInSync = !fromCache;
  };
}

export function listenToQuery<Value>(query: Query, observer: Observer<Value[]>): Unsubscribe {
  const forwardResult = createServerResultFilter(observer);
  const records: Value[] = [];
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => {
      // Decoding only the changes keeps an update cheap in a result of thousands of records.
      for (const { oldIndex, newIndex, doc } of snapshot.docChanges()) {
        if (oldIndex !== -1) records.splice(oldIndex, 1);
        if (newIndex !== -1) records.splice(newIndex, 0, doc.data() as Value);
      }
      forwardResult(snapshot.metadata, [...records]);
    },
    (error) => observer.onError(translateError(error)),
  );
}

export function listenToDocument<Value>(
  reference: DocumentReference,
  observer: Observer<Value | undefined>,
): Unsubscribe {
  const forwardResult = createServerResultFilter(observer);
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (snapshot) => forwardResult(snapshot.metadata, snapshot.data() as Value | undefined),
    (error) => observer.onError(translateError(error)),
  );
}
