import { createFirebaseConnection } from './data/firebase/connection';
import { createFirebaseBackend } from './data/firebase/firebaseBackend';
import type { Services } from './data/services';
import { settings } from './settings';

/** The release's services. An organization hands in its two adapters here: see docs/adapters.md. */
export function createServices(): Services {
  const connection = createFirebaseConnection({
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  });
  return {
    backend: createFirebaseBackend(connection),
    mediaStore: undefined,
    pushGateway: undefined,
  };
}
