/** The real handlers, run in this process against the stack that the environment names. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { CallableInput, CallableName, CallableOutput } from '@waystamp/domain/contracts';
import type { CollectionName, Collections, Instant, User } from '@waystamp/domain/records';
import { callables } from '@waystamp/functions/src/callables';
import type { Dependencies } from '@waystamp/functions/src/dependencies';
import { createSessionClaims } from '@waystamp/functions/src/signIn/session';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { Filter, getFirestore, type Firestore } from 'firebase-admin/firestore';
import { getAddresses, PROJECT_ID } from '../addresses';

const APP_NAME = 'builders';

function requireVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. Run this through "npm test" or "npm run dev".`);
  return value;
}

/** Returns handler dependencies whose clock stands at `now` and whose mailer sends nothing. */
export function createDependencies(now: Instant = Date.now()): Dependencies {
  // Without these two the Admin SDK would address Google's servers.
  requireVariable('FIRESTORE_EMULATOR_HOST');
  requireVariable('FIREBASE_AUTH_EMULATOR_HOST');
  const app =
    getApps().find(({ name }) => name === APP_NAME) ??
    initializeApp({ projectId: PROJECT_ID }, APP_NAME);
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    mailer: { send: () => Promise.resolve() },
    getNow: () => now,
    getHashKey() {
      throw new Error('Only the Functions emulator has SIGN_IN_HASH_KEY. Sign in through it.');
    },
    appUrl: getAddresses().appUrl,
  };
}

export function getAdminFirestore(): Firestore {
  return createDependencies().firestore;
}

/** Returns the documents that have all the field values of `filter`. */
export async function findRecords<Name extends CollectionName>(
  collection: Name,
  filter: Partial<Collections[Name]>,
): Promise<Collections[Name][]> {
  const conditions = Object.entries(filter).map(([field, value]) =>
    Filter.where(field, '==', value),
  );
  const { docs } = await getAdminFirestore()
    .collection(collection)
    .where(Filter.and(...conditions))
    .get();
  return docs.map((document) => document.data() as Collections[Name]);
}

/** Reads a document with the Admin SDK, and rejects if it does not exist. */
export async function readRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
): Promise<Collections[Name]> {
  const snapshot = await getAdminFirestore().collection(collection).doc(id).get();
  if (!snapshot.exists) throw new Error(`${collection}/${id} does not exist.`);
  return snapshot.data() as Collections[Name];
}

/** Runs a callable's handler at the instant `at`, in a current session of `caller`. */
export async function callAs<Name extends CallableName>(
  caller: Pick<User, 'id'>,
  name: Name,
  input: CallableInput<Name>,
  at: Instant = Date.now(),
): Promise<CallableOutput<Name>> {
  const claims = createSessionClaims(await readRecord('users', caller.id), at);
  return callables[name](createDependencies(at), {
    data: input,
    auth: { uid: caller.id, token: { ...claims, firebase: { sign_in_provider: 'custom' } } },
    callerAddress: APP_NAME,
  });
}

/** Mints the token that a correct sign-in code would yield. Only the Auth emulator accepts it. */
export async function createCustomToken(user: Pick<User, 'id'>): Promise<string> {
  const claims = createSessionClaims(await readRecord('users', user.id), Date.now());
  return createDependencies().auth.createCustomToken(user.id, claims);
}

/** Returns where the file server keeps `objectPath`. */
export function getStoredFilePath(objectPath: string): string {
  return path.join(requireVariable('WAYSTAMP_FILES_DIRECTORY'), objectPath);
}

export function readStoredFile(objectPath: string): Promise<Buffer> {
  return readFile(getStoredFilePath(objectPath));
}
