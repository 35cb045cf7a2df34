/** Copy-on-write updates. Each returns its argument if nothing changes, so selectors can skip. */

/** An undefined `value` deletes the entry. */
export function withEntry<Value>(
  map: ReadonlyMap<string, Value>,
  key: string,
  value: Value | undefined,
): ReadonlyMap<string, Value> {
  if (map.get(key) === value) return map;
  const copy = new Map(map);
  if (value === undefined) copy.delete(key);
  else copy.set(key, value);
  return copy;
}

export function withMember(
  set: ReadonlySet<string>,
  value: string,
  isMember: boolean,
): ReadonlySet<string> {
  if (set.has(value) === isMember) return set;
  const copy = new Set(set);
  if (isMember) copy.add(value);
  else copy.delete(value);
  return copy;
}
