import type {
  FilterOperator,
  QueryRecord,
  QueryShape,
  QueryValues,
} from '@waystamp/domain/queries/queryShape';
import { serverQueries } from '@waystamp/domain/queries/serverQueries';
import type {
  Firestore,
  OrderByDirection,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

type ServerQueries = typeof serverQueries;

/** Bounds the memory, the commit size and the lock duration of one step of a large job. */
export const PAGE_SIZE = 200;

export function buildQuery<Name extends keyof ServerQueries>(
  firestore: Firestore,
  name: Name,
  values: QueryValues<ServerQueries[Name]>,
): Query<QueryRecord<ServerQueries[Name]>> {
  const shape: QueryShape = serverQueries[name];
  let query: Query = firestore.collection(shape.collection);
  for (const [field, operator] of Object.entries<FilterOperator>(shape.where)) {
    query = query.where(field, operator, values[field as keyof typeof values]);
  }
  for (const [field, direction] of Object.entries<OrderByDirection>(shape.orderBy ?? {})) {
    query = query.orderBy(field, direction);
  }
  return query as Query<QueryRecord<ServerQueries[Name]>>;
}

export function toRecords<Data>(snapshots: readonly QueryDocumentSnapshot<Data>[]): Data[] {
  return snapshots.map((snapshot) => snapshot.data());
}

/**
 * A query locks a range, and on the emulator its whole collection, so two transactions that query
 * and then write one collection deadlock. Frequent operations lock a single document instead.
 */
export async function readQuery<Data>(
  transaction: Transaction,
  query: Query<Data>,
): Promise<Data[]> {
  return toRecords((await transaction.get(query)).docs);
}

/** Yields non-empty pages. The consumer may change or delete the documents that it has received. */
export async function* readPages<Data>(
  query: Query<Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

export async function deleteMatches(query: Query<unknown>): Promise<void> {
  for await (const page of readPages(query.select())) {
    const batch = query.firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    await batch.commit();
  }
}
