import type { PushGateway, PushMessage } from '@waystamp/app/ports/PushGateway';
import type { DeviceToken } from '@waystamp/domain/records';
import {
  deleteDoc,
  doc,
  setDoc,
  type DocumentReference,
  type Firestore,
  type Unsubscribe,
} from 'firebase/firestore';
import { watchNewNotifications } from './watchNewNotifications';

interface Dependencies {
  firestore: Firestore;
  platform: DeviceToken['platform'];
  /** Returns the same token for `userId` at every start of this device. */
  getToken: (userId: string) => Promise<string>;
}

/** Each field is set once `register` has got that far. */
interface Registration {
  unsubscribe?: Unsubscribe;
  tokenReference?: DocumentReference;
}

/** Delivers new notifications in process, so only while the app is running. */
export function createLocalPushGateway({
  firestore,
  platform,
  getToken,
}: Dependencies): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  let currentRegistration: Registration | undefined;

  return {
    async register(userId) {
      currentRegistration?.unsubscribe?.();
      const registration: Registration = { tokenReference: currentRegistration?.tokenReference };
      currentRegistration = registration;

      const token = await getToken(userId);
      registration.unsubscribe = await watchNewNotifications(firestore, userId, (notification) => {
        const { id, user_id, title, body, item_type, item_id } = notification;
        for (const handler of handlers) handler({ id, user_id, title, body, item_type, item_id });
      });
      // `unregister` or another `register` was called meanwhile.
      if (currentRegistration !== registration) return registration.unsubscribe();

      registration.tokenReference = doc(firestore, 'deviceTokens', token);
      const record: DeviceToken = {
        id: token,
        user_id: userId,
        token,
        platform,
        updated_at: Date.now(),
      };
      await setDoc(registration.tokenReference, record).catch((error: unknown) => {
        registration.unsubscribe?.();
        throw error;
      });
    },

    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    async unregister() {
      const { unsubscribe, tokenReference } = currentRegistration ?? {};
      currentRegistration = undefined;
      unsubscribe?.();
      if (tokenReference) await deleteDoc(tokenReference);
    },
  };
}
