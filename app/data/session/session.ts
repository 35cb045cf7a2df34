import type { User } from '@waystamp/domain/records';
import isDeepEqual from 'fast-deep-equal';
import type { AuthController, AuthState } from '../auth/authController';
import { createCacheStorage } from '../cache/cacheStorage';
import { startCountTracker } from '../cache/countTracker';
import { createFileCache } from '../cache/fileCache';
import { createSubscriptions } from '../cache/subscriptions';
import { createUserQueries } from '../cache/userQueries';
import { createCommands, type Commands } from '../commands/commands';
import { createDraftStore } from '../drafts/draftStore';
import { createFileChangeStore } from '../drafts/fileChangeStore';
import { createDurableWrite } from '../storage/durableWrite';
import { startSyncWorker } from '../sync/syncWorker';
import { computeToday } from './clock';
import type { BaseContext, Device, SessionContext } from './context';
import { createScope } from './scope';
import { createServerConnection } from './serverConnection';
import { createSessionStore } from './state';

/** The data layer of one signed-in user. It closes by itself when that user signs out. */
export interface Session extends SessionContext {
  commands: Commands;
}

const DATE_CHECK_INTERVAL_MS = 60_000;

function trackToday({ store, scope }: BaseContext): void {
  const timer = scope.createTimer(() => {
    store.setState(({ clockOffsetMs }) => ({ today: computeToday(clockOffsetMs) }));
    timer.restart(DATE_CHECK_INTERVAL_MS);
  });
  timer.restart(DATE_CHECK_INTERVAL_MS);
}

function trackCurrentUser({ userId, auth, store, server }: SessionContext): void {
  store.subscribe((state, previous) => {
    const user = state.records.users.get(userId);
    const hasChanged = user && user !== previous.records.users.get(userId);
    if (!hasChanged || isDeepEqual(user, state.user)) return;
    store.setState({ user });
    auth.updateUser(user);
    if (user.session_version !== state.user.session_version) void server.checkSession();
  });
}

function closeOnSignOut({ userId, auth, scope, fileCache }: SessionContext): void {
  function handleAuthState(state: AuthState): void {
    if (state.status === 'signedIn' && state.user.id === userId) return;
    scope.close();
    void fileCache.clear();
  }
  scope.addCleanup(auth.store.subscribe(handleAuthState));
  handleAuthState(auth.store.getState());
}

/** Resolves once the device's drafts and cache are in the store, without awaiting the network. */
export async function openSession(
  auth: AuthController,
  user: User,
  device: Device,
): Promise<Session> {
  const base: BaseContext = {
    userId: user.id,
    auth,
    store: createSessionStore(user),
    scope: createScope(),
    device,
    queries: createUserQueries(user),
  };
  const cacheStorage = createCacheStorage(base);
  const fileCache = createFileCache(base);
  const writeDurably = createDurableWrite(() =>
    Promise.allSettled([cacheStorage.evict(), fileCache.clear()]),
  );
  const drafts = createDraftStore(base, writeDurably, cacheStorage.flush);
  const fileChanges = createFileChangeStore(base, writeDurably);
  await Promise.all([cacheStorage.load(), drafts.load(), fileChanges.load()]);

  const server = createServerConnection(base);
  const subscriptions = createSubscriptions(base, server);
  const context = { ...base, server, subscriptions, fileCache, drafts, fileChanges };
  closeOnSignOut(context);
  for (const query of base.queries.warm) subscriptions.retain(query);
  const countTracker = startCountTracker(base, server);
  const worker = startSyncWorker(context);
  trackCurrentUser(context);
  trackToday(base);
  base.scope.addCleanup(
    device.connectivity.watchForeground((isForeground) => {
      if (isForeground) countTracker.recount();
      worker.requestSync();
    }),
  );
  server.start();
  return { ...context, commands: createCommands(context, worker, countTracker) };
}
