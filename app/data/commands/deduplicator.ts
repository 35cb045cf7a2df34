type Deduplicator<Result> = (key: string, start: () => Promise<Result>) => Promise<Result>;

/** Concurrent calls with the same key share one promise. */
export function createDeduplicator<Result>(): Deduplicator<Result> {
  const pendingResults = new Map<string, Promise<Result>>();
  return (key, start) => {
    const result = pendingResults.get(key) ?? start().finally(() => pendingResults.delete(key));
    pendingResults.set(key, result);
    return result;
  };
}
