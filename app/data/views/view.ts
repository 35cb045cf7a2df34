import type { CacheQuery } from '../cache/query';
import type { SessionState } from '../session/state';

/** A value derived from the store, with the queries that keep it current. */
export interface View<Value> {
  queries: readonly CacheQuery[];
  /** Returns the same object for as long as the value is unchanged. */
  select: (state: SessionState) => Value;
}

/** Returns a function that gives back its previous argument if the new one is equal to it. */
export function createStabilizer<Value>(
  isEqual: (previous: Value, next: Value) => boolean,
): (next: Value) => Value {
  let last: { value: Value } | undefined;
  return (next) => {
    if (!last || !isEqual(last.value, next)) last = { value: next };
    return last.value;
  };
}
