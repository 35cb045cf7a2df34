import type { CallableOutput } from '@waystamp/domain/contracts';
import type { User } from '@waystamp/domain/records';
import { normalizeEmail } from '@waystamp/domain/signIn';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { FailureError } from '../failure';
import type { Services } from '../services';
import { deviceStorage } from '../storage/deviceStorage';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { withTimeout } from '../timeout';
import { createAuthStorage } from './authStorage';

export type SignOutReason = 'inactive' | 'session_ended';

export type AuthState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; user: User };

export interface AuthController {
  store: StoreApi<AuthState>;
  /** Loads the services once, or again after a failure. Call it early to preload them. */
  loadServices: () => Promise<Services>;
  requestCode: (email: string) => Promise<CallableOutput<'requestSignInCode'>>;
  verifyCode: (challengeId: string, code: string) => Promise<void>;
  /** The state changes synchronously. It works offline and never rejects. */
  signOut: () => Promise<void>;
  /** Signs out because the server refused the session. */
  endSession: (reason: SignOutReason) => void;
  /** Replaces the signed-in user's record, also for the next start. */
  updateUser: (user: User) => void;
}

const PUSH_UNREGISTER_TIMEOUT_MS = 1500;

export function createAuthController(
  createServices: () => Promise<Services>,
  keyValueStorage: KeyValueStorage = deviceStorage,
): AuthController {
  const store = createStore<AuthState>(() => ({ status: 'restoring' }));
  const storage = createAuthStorage(keyValueStorage);
  const verifiedReplies = new Map<string, CallableOutput<'verifySignInCode'>>();
  let servicesPromise: Promise<Services> | undefined;
  let isRestoredSession = false;
  let pendingSignOut: Promise<unknown> = Promise.resolve();

  function getUser(): User | undefined {
    const state = store.getState();
    return state.status === 'signedIn' ? state.user : undefined;
  }

  function loadServices(): Promise<Services> {
    servicesPromise ??= createServices().then(
      (services) => {
        services.backend.watchUserId((userId) => void followAuthUser(userId));
        return services;
      },
      (error: unknown) => {
        servicesPromise = undefined;
        throw new FailureError({ reason: 'unreachable' }, error);
      },
    );
    return servicesPromise;
  }

  /** Auth changes by itself when its session expires and when another browser tab changes it. */
  async function followAuthUser(authUserId: string | null): Promise<void> {
    await restoration;
    // While Auth starts it stores its user again, which can undo another browser tab's sign-out.
    if (isRestoredSession && !(await storage.readUser())) return signOut('session_ended');
    const user = getUser();
    if (!user || user.id === authUserId) return;
    if (authUserId === null) return signOut('session_ended');
    // Auth and the stored user now belong to the other tab, so neither is cleared.
    store.setState({ status: 'signedOut', reason: 'session_ended' }, true);
    await Promise.allSettled([storage.clearCache(user.id), unregisterPush()]);
  }

  async function unregisterPush(): Promise<void> {
    const { pushGateway } = await loadServices();
    await pushGateway?.unregister();
  }

  async function signOutOfServices(): Promise<void> {
    // Deleting the push token needs the Auth session. Offline, the deletion never settles.
    await Promise.allSettled([withTimeout(unregisterPush(), PUSH_UNREGISTER_TIMEOUT_MS)]);
    await withTimeout(loadServices().then(({ backend }) => backend.signOut()));
  }

  async function signOut(reason?: SignOutReason): Promise<void> {
    const user = getUser();
    isRestoredSession = false;
    if (user) {
      store.setState({ status: 'signedOut', reason }, true);
      pendingSignOut = Promise.allSettled([
        storage.removeUser(),
        storage.clearCache(user.id),
        signOutOfServices(),
      ]);
    }
    await pendingSignOut;
  }

  async function requestCode(typedEmail: string): Promise<CallableOutput<'requestSignInCode'>> {
    const email = normalizeEmail(typedEmail);
    const { backend } = await loadServices();
    const deviceToken = await storage.readDeviceToken(email);
    return backend.callFunction('requestSignInCode', { email, deviceToken });
  }

  async function exchangeCode(challengeId: string, code: string): Promise<User> {
    await pendingSignOut;
    const { backend } = await loadServices();
    // A code works once, so a retry after a failed `signIn` reuses the reply.
    const reply =
      verifiedReplies.get(challengeId) ??
      (await backend.callFunction('verifySignInCode', { challengeId, code }));
    verifiedReplies.set(challengeId, reply);
    const { customToken, deviceToken, user } = reply;
    await backend.signIn(customToken);
    await storage.writeDeviceToken(user.email, deviceToken);
    return user;
  }

  // The stored user opens the cached screens: Auth's first answer waits for the network.
  const restoration = storage.readUser().then((user) => {
    isRestoredSession = user !== undefined;
    store.setState(user ? { status: 'signedIn', user } : { status: 'signedOut' }, true);
  });

  return {
    store,
    loadServices,
    requestCode: (email) => withTimeout(requestCode(email)),
    async verifyCode(challengeId, code) {
      const user = await withTimeout(exchangeCode(challengeId, code));
      verifiedReplies.clear();
      await storage.writeUser(user);
      store.setState({ status: 'signedIn', user }, true);
    },
    signOut: () => signOut(),
    endSession: (reason) => void signOut(reason),
    updateUser(user) {
      if (getUser()?.id !== user.id) return;
      store.setState({ status: 'signedIn', user }, true);
      void storage.writeUser(user);
    },
  };
}
