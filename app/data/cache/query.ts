import { clientQueries } from '@waystamp/domain/queries/clientQueries';
import type { FilterValue, QueryShape, QueryValues } from '@waystamp/domain/queries/queryShape';
import type { Collections } from '@waystamp/domain/records';
import type { Query } from '../backend';
import type { CachedCollection, CachedRecord, RecordCache } from '../session/state';

type Shapes = typeof clientQueries;

export const PAGE_SIZE = 20;

export interface CacheQuery<Name extends CachedCollection = CachedCollection> extends Query<Name> {
  /** Equal for two queries exactly when their shape, values and first page size are equal. */
  key: string;
  /** The size of the first page; `Infinity` for a query that is not paged. */
  initialLimit: number;
  /** The key of a query whose result includes this one's. */
  supersetKey?: string;
  /** Set if the query stands for one document. */
  recordId?: string;
}

export function buildQuery<Name extends keyof Shapes>(
  name: Name,
  values: QueryValues<Shapes[Name]>,
  { initialLimit = PAGE_SIZE, supersetKey }: { initialLimit?: number; supersetKey?: string } = {},
): CacheQuery<Shapes[Name]['collection']> {
  const { where, orderBy = {} }: QueryShape = clientQueries[name];
  const collection = clientQueries[name].collection;
  const filters = Object.entries(where).map(([field, operator]) => ({
    field,
    operator,
    value: values[field as keyof typeof values],
  }));
  return {
    key: `${collection}/${name}/${initialLimit}?${filters.map(({ value }) => String(value)).join('&')}`,
    collection,
    filters,
    sortKeys: Object.entries(orderBy).map(([field, direction]) => ({ field, direction })),
    initialLimit,
    supersetKey,
  };
}

export function buildRecordQuery<Name extends CachedCollection>(
  collection: Name,
  recordId: string,
): CacheQuery<Name> {
  return {
    key: `${collection}/${recordId}`,
    collection,
    filters: [{ field: 'id', operator: '==', value: recordId }],
    sortKeys: [],
    initialLimit: Infinity,
    recordId,
  };
}

type FieldValue = FilterValue | null;

function getField(record: CachedRecord, field: string): FieldValue {
  return record[field as keyof CachedRecord];
}

/** Orders values of one type as Firestore does, with null first. */
function compareValues(first: FieldValue, second: FieldValue): number {
  if (first === second) return 0;
  if (first === null) return -1;
  return second !== null && first < second ? -1 : 1;
}

export function matchesQuery(query: Query, record: CachedRecord): boolean {
  return query.filters.every(({ field, operator, value }) => {
    const actual = getField(record, field);
    switch (operator) {
      case '==':
        return actual === value;
      case 'in':
        return Array.isArray(value) && value.includes(actual);
      case 'array-contains':
        return Array.isArray(actual) && actual.includes(value);
      default:
        throw new Error(`The cache cannot evaluate the operator "${operator}"`);
    }
  });
}

/** Firestore breaks ties by document id, in the direction of the last sort key. */
export function compareRecords(query: Query, first: CachedRecord, second: CachedRecord): number {
  let sign = 1;
  for (const { field, direction } of query.sortKeys) {
    sign = direction === 'asc' ? 1 : -1;
    const order = compareValues(getField(first, field), getField(second, field));
    if (order !== 0) return sign * order;
  }
  return sign * compareValues(first.id, second.id);
}

/** An undefined `boundary` includes every record. */
export function isWithinBoundary(
  query: Query,
  record: CachedRecord,
  boundary: CachedRecord | undefined,
): boolean {
  return !boundary || compareRecords(query, record, boundary) <= 0;
}

/** Filters and sorts `records` as the server would. */
export function evaluateQuery<Value extends CachedRecord>(
  query: Query,
  records: Iterable<Value>,
): Value[] {
  return [...records]
    .filter((record) => matchesQuery(query, record))
    .sort((first, second) => compareRecords(query, first, second));
}

export function selectCachedRecords<Name extends CachedCollection>(
  records: RecordCache,
  query: Query<Name>,
): Collections[Name][] {
  return evaluateQuery(query, records[query.collection].values());
}
