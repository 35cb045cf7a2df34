import { ITEM_COLLECTIONS } from '@waystamp/domain/records';
import { firestore } from './environment';

export async function readRecord(collection, id) {
  return (await firestore.collection(collection).doc(id).get()).data();
}

export async function readRecords(collection, field, value) {
  const { docs } = await firestore.collection(collection).where(field, '==', value).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function writeRecords(collection, records) {
  const batch = firestore.batch();
  for (const record of records) batch.set(firestore.collection(collection).doc(record.id), record);
  await batch.commit();
}

export function readItem(item) {
  return readRecord(ITEM_COLLECTIONS[item.item_type], item.id);
}

export async function writeItem(item) {
  await writeRecords(ITEM_COLLECTIONS[item.item_type], [item]);
  return item;
}

export function readUser(user) {
  return readRecord('users', user.id);
}

export function readInbox(user) {
  return readRecords('notifications', 'user_id', user.id);
}

/** Returns every document of every collection, keyed by path. */
export async function dumpDatabase() {
  const collections = await firestore.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  return Object.fromEntries(
    results.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.ref.path, snapshot.data()])),
  );
}

/** Returns the paths of the documents whose path or content includes `text`. */
export async function findPathsContaining(text) {
  const entries = Object.entries(await dumpDatabase());
  return entries.filter((entry) => JSON.stringify(entry).includes(text)).map(([path]) => path);
}

/** Makes the call of `method` with the one-based index `callNumber` throw, as a crash would. */
export function interruptCall(method, callNumber) {
  const original = firestore[method].bind(firestore);
  let callCount = 0;
  jest.spyOn(firestore, method).mockImplementation((...parameters) => {
    callCount += 1;
    if (callCount === callNumber) throw new Error('interrupted');
    return original(...parameters);
  });
}
