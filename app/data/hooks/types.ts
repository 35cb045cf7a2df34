/** `offline` and `error` are reported only if nothing cached can answer. */
export type LoadStatus = 'loading' | 'ready' | 'error' | 'offline';

export interface ListState<Value> {
  items: Value[];
  status: LoadStatus;
  hasMore: boolean;
  loadMore: () => void;
}

export interface RecordState<Value> {
  record: Value | undefined;
  /** `missing`: the record does not exist, or the user may not read it. */
  status: LoadStatus | 'missing';
}
