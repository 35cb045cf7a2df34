import { randomUUID } from 'node:crypto';
import type { FirebaseConnection } from '@waystamp/app/data/firebase/connection';
import { getAddresses } from '@waystamp/dev/addresses';
import { createCustomToken, getAdminFirestore } from '@waystamp/dev/builders';
import { connectEmulators, EMULATOR_OPTIONS } from '@waystamp/dev/connectEmulators';
import type { User } from '@waystamp/domain/records';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { getAuth, signInWithCustomToken } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

jest.setTimeout(30_000);
afterEach(() => Promise.all(getApps().map(deleteApp)));
afterAll(() => getAdminFirestore().terminate());

export async function signInDevice({ auth }: FirebaseConnection, user: User) {
  await signInWithCustomToken(auth, await createCustomToken(user));
}

/** Connects one more device to the emulators until the test ends. Without `user` it is signed out. */
export async function connectDevice(user?: User): Promise<FirebaseConnection> {
  const app = initializeApp(EMULATOR_OPTIONS, randomUUID());
  const connection = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  connectEmulators(connection, getAddresses());
  if (user) await signInDevice(connection, user);
  return connection;
}
