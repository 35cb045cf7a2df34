import { createHash } from 'node:crypto';
import {
  ITEM_COLLECTIONS,
  type Collections,
  type Item,
  type ItemType,
} from '@waystamp/domain/records';
import {
  GrpcStatus,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { ServerCollections } from './serverRecords';

type Records = Collections & ServerCollections;

/** A transaction, with the database that creates the references for it. */
export interface TransactionScope {
  firestore: Firestore;
  transaction: Transaction;
}

type RecordAt<Reference> = Reference extends DocumentReference<infer Data> ? Data : never;

/**
 * When a read loses a lock conflict, the SDK repeats it in the aborted transaction. It restarts the
 * transaction if the reply is "transaction has expired", but not for the emulator's wording.
 */
function rethrowClosedAsAborted(error: Error): never {
  const isClosed = error.message.includes('Transaction is invalid or closed');
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/** `runOperation` may run several times, so mail and Auth changes belong after the commit. */
export function runTransaction<Result>(
  firestore: Firestore,
  runOperation: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction((transaction) =>
    runOperation({ firestore, transaction }).catch(rethrowClosedAsAborted),
  );
}

export function getCollection<Name extends keyof Records>(
  firestore: Firestore,
  name: Name,
): CollectionReference<Records[Name]> {
  return firestore.collection(name) as CollectionReference<Records[Name]>;
}

export function getReference<Name extends keyof Records>(
  firestore: Firestore,
  name: Name,
  id: string,
): DocumentReference<Records[Name]> {
  return getCollection(firestore, name).doc(id);
}

export function getItemReference(
  firestore: Firestore,
  itemType: ItemType,
  id: string,
): DocumentReference<Item> {
  return getReference(firestore, ITEM_COLLECTIONS[itemType], id);
}

/** Reads in one round trip. A missing document or a null reference yields undefined. */
export async function readDocuments<
  const References extends readonly (DocumentReference<unknown> | null)[],
>(
  reader: Firestore | Transaction,
  references: References,
): Promise<{ [Index in keyof References]: RecordAt<References[Index]> | undefined }> {
  const targets = references.filter((reference) => reference !== null) as DocumentReference[];
  const snapshots = targets.length === 0 ? [] : await reader.getAll(...targets);
  const recordsByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
  return references.map((reference) =>
    reference ? recordsByPath.get(reference.path) : undefined,
  ) as { [Index in keyof References]: RecordAt<References[Index]> | undefined };
}

/** Reads the documents of one collection that exist, in one round trip, keyed by id. */
export async function readByIds<Data extends { id: string }>(
  reader: Firestore | Transaction,
  collection: CollectionReference<Data>,
  ids: readonly (string | null)[],
): Promise<Map<string, Data>> {
  const references = [...new Set(ids)].filter((id) => id !== null).map((id) => collection.doc(id));
  const records = await readDocuments(reader, references);
  return new Map(
    records.filter((record) => record !== undefined).map((record) => [record.id, record]),
  );
}

/** Returns a document id that depends on `parts` alone, whatever characters they contain. */
export function deriveId(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 40);
}
