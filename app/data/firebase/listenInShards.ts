import {
  documentId,
  endBefore,
  limit,
  orderBy,
  query as extendQuery,
  startAt,
  type Query,
} from 'firebase/firestore';
import type { Observer, Unsubscribe } from '../backend';
import { listenToQuery } from './listeners';

const MIN_SHARDED_RECORD_COUNT = 250;
/** The ranges between these hold every id, and divide UUIDs evenly. */
const SHARD_BOUNDARIES = [...'123456789abcdef'];
const SHARD_COUNT = SHARD_BOUNDARIES.length + 1;

function buildShardQuery(query: Query, index: number): Query {
  const lowerBound = SHARD_BOUNDARIES[index - 1];
  const upperBound = SHARD_BOUNDARIES[index];
  return extendQuery(
    query,
    orderBy(documentId()),
    ...(lowerBound === undefined ? [] : [startAt(lowerBound)]),
    ...(upperBound === undefined ? [] : [endBefore(upperBound)]),
  );
}

/**
 * Listens to the whole result of `query`, which must have no order or limit. The SDK processes a
 * result in one task, which for thousands of documents blocks input for a second. A large result is
 * therefore loaded one id range after another. `observer` receives only complete results.
 */
export function listenInShards<Value>(query: Query, observer: Observer<Value[]>): Unsubscribe {
  const shardResults: Value[][] = [];
  const shardUnsubscribes: Unsubscribe[] = [];

  function listenToShard(index: number): void {
    function onValue(records: Value[]): void {
      const isFirstResult = index === shardResults.length;
      shardResults[index] = records;
      if (shardResults.length === SHARD_COUNT) observer.onValue(shardResults.flat());
      else if (isFirstResult) listenToShard(index + 1);
    }
    shardUnsubscribes.push(listenToQuery(buildShardQuery(query, index), { ...observer, onValue }));
  }

  const unsubscribeUnsharded = listenToQuery<Value>(
    extendQuery(query, limit(MIN_SHARDED_RECORD_COUNT)),
    {
      ...observer,
      onValue(records) {
        if (records.length < MIN_SHARDED_RECORD_COUNT) return observer.onValue(records);
        unsubscribeUnsharded();
        listenToShard(0);
      },
    },
  );

  return () => {
    for (const unsubscribe of [unsubscribeUnsharded, ...shardUnsubscribes]) unsubscribe();
  };
}
