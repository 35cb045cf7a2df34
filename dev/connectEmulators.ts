import type { FirebaseConnection } from '@waystamp/app/data/firebase/connection';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PROJECT_ID, type Addresses } from './addresses';

export const EMULATOR_OPTIONS = { projectId: PROJECT_ID, apiKey: PROJECT_ID };

export function connectEmulators(connection: FirebaseConnection, addresses: Addresses): void {
  const { host, ports, authUrl } = addresses;
  connectAuthEmulator(connection.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, ports.firestore);
  connectFunctionsEmulator(connection.functions, host, ports.functions);
}
