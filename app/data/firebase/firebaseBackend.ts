import type { CallableInput, CallableOutput } from '@waystamp/domain/contracts';
import type { Collections } from '@waystamp/domain/records';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query as createFirestoreQuery,
  runTransaction,
  where,
  writeBatch,
  type Query as FirestoreQuery,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import type { Backend, Query } from '../backend';
import type { FirebaseConnection } from './connection';
import { listenToDocument, listenToQuery } from './listeners';
import { listenInShards } from './listenInShards';
import { throwTranslatedError } from './translateError';

// The sync worker has its own backoff; the SDK's five attempts would only delay the failure.
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

// Callers set their own deadlines; the SDK's 70 seconds would cut the longest ones short.
const CALLABLE_OPTIONS = { timeout: 600_000 };

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseConnection): Backend {
  function buildQuery(query: Query, maxCount = Infinity): FirestoreQuery {
    return createFirestoreQuery(
      collection(firestore, query.collection),
      ...query.filters.map(({ field, operator, value }) => where(field, operator, value)),
      ...query.sortKeys.map(({ field, direction }) => orderBy(field, direction)),
      ...(maxCount === Infinity ? [] : [limit(maxCount)]),
    );
  }

  const transactRecord: Backend['transactRecord'] = (name, id, updater) => {
    const reference = doc(firestore, name, id);
    return runTransaction(
      firestore,
      async (transaction) => {
        const snapshot = await transaction.get(reference);
        const current = snapshot.data() as Collections[typeof name] | undefined;
        const next = await updater(current);
        if (next === current) return current;
        if (next) transaction.set(reference, next);
        else transaction.delete(reference);
        return next;
      },
      TRANSACTION_OPTIONS,
    ).catch(throwTranslatedError);
  };

  return {
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwTranslatedError);
    },

    signOut: () => signOut(auth).catch(throwTranslatedError),

    watchUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    async callFunction(name, input) {
      type Name = typeof name;
      const callable = httpsCallable<CallableInput<Name>, CallableOutput<Name>>(
        functions,
        name,
        CALLABLE_OPTIONS,
      );
      const { data } = await callable(input).catch(throwTranslatedError);
      return data;
    },

    watchQuery(query, maxCount, observer) {
      const canShard = maxCount === Infinity && query.sortKeys.length === 0;
      return canShard
        ? listenInShards(buildQuery(query), observer)
        : listenToQuery(buildQuery(query, maxCount), observer);
    },

    watchRecord: (name, id, observer) => listenToDocument(doc(firestore, name, id), observer),

    // A plain read may be answered by an open listener, which can lag behind the server.
    fetchRecord: (name, id) => transactRecord(name, id, (current) => current),

    async fetchRecords(query, maxCount) {
      const snapshot = await getDocsFromServer(buildQuery(query, maxCount)).catch(
        throwTranslatedError,
      );
      return snapshot.docs.map(
        (document) => document.data() as Collections[typeof query.collection],
      );
    },

    async countRecords(query) {
      const snapshot = await getCountFromServer(buildQuery(query)).catch(throwTranslatedError);
      return snapshot.data().count;
    },

    transactRecord,

    async updateRecords(name, ids, fields) {
      const batch = writeBatch(firestore);
      for (const id of ids) batch.update(doc(firestore, name, id), fields as object);
      await batch.commit().catch(throwTranslatedError);
    },

    async restartNetwork() {
      await disableNetwork(firestore).catch(throwTranslatedError);
      await enableNetwork(firestore).catch(throwTranslatedError);
    },
  };
}
