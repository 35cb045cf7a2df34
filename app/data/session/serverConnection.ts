import { FailureError, throwAsFailure, toFailure } from '../failure';
import type { Services } from '../services';
import { REQUEST_TIMEOUT_MS, withTimeout } from '../timeout';
import { computeToday } from './clock';
import {
  computeTransferTimeout,
  getProbeInterval,
  getProbeTimeout,
  NETWORK_RESTART_TIMEOUT_MS,
  SLOW_REQUEST_MS,
  STALL_TIMEOUT_MS,
  STREAM_RESTART_DELAY_MS,
} from './connectionTimings';
import type { BaseContext } from './context';

type Operation<Result> = (services: Services) => Promise<Result>;

/** Maintains `isOnline`, and bounds every wait for the network. */
export interface ServerConnection {
  start: () => void;
  /** Rejects as `unreachable` when offline, after a timeout and when the session stops. */
  request: <Result>(operation: Operation<Result>, timeoutMs?: number) => Promise<Result>;
  /** Like `request`, but it outlasts a failed probe, which a large file on a slow link can cause. */
  transfer: <Result>(sizeBytes: number, operation: Operation<Result>) => Promise<Result>;
  /** Settles as `operation` does, or rejects as soon as the server is unreachable. */
  runWhileOnline: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Probes the server, and signs out if it refuses the session. It never rejects. */
  checkSession: () => Promise<void>;
  /** Like `checkSession`, unless a probe is in progress. */
  diagnoseFailure: () => void;
  /** Reconnects the stream that all listeners share. Calls in quick succession reconnect once. */
  restartStream: () => void;
}

export function createServerConnection({
  auth,
  store,
  scope,
  device,
}: BaseContext): ServerConnection {
  const requestAborts = new Set<() => void>();
  const transferAborts = new Set<() => void>();
  const probeTimer = scope.createTimer(() => void runProbe());
  const streamRestartTimer = scope.createTimer(
    () => void Promise.allSettled([sendRequest(({ backend }) => backend.restartNetwork())]),
  );
  let isNetworkUp = true;
  let isForeground = true;
  let activeProbeCount = 0;
  let probeReplyCount = 0;
  let failedProbeCount = 0;

  function abortAll(aborts: Set<() => void>): void {
    for (const abort of aborts) abort();
  }

  function scheduleProbe(): void {
    if (!isNetworkUp || !isForeground) return probeTimer.cancel();
    const { isOnline } = store.getState();
    probeTimer.restart(getProbeInterval(isOnline, failedProbeCount));
  }

  function setOnline(isOnline: boolean): void {
    if (scope.isClosed() || store.getState().isOnline === isOnline) return;
    store.setState({ isOnline });
    if (!isOnline) abortAll(requestAborts);
    scheduleProbe();
  }

  function endSessionIfRefused(error: unknown): void {
    const { reason } = toFailure(error);
    const isRefused = reason === 'inactive' || reason === 'session_ended';
    if (isRefused && !scope.isClosed()) auth.endSession(reason);
  }

  async function loadServices(): Promise<Services> {
    const services = await auth.loadServices();
    if (scope.isClosed()) throw new FailureError({ reason: 'unreachable' });
    if (!store.getState().services) store.setState({ services });
    return services;
  }

  async function probeServer(): Promise<void> {
    const { backend } = await withTimeout(loadServices());
    const timeoutMs = getProbeTimeout(transferAborts.size > 0);
    const reply = await withTimeout(backend.callFunction('checkSession', {}), timeoutMs);
    probeReplyCount += 1;
    failedProbeCount = 0;
    const clockOffsetMs = reply.serverTime - Date.now();
    store.setState({ clockOffsetMs, today: computeToday(clockOffsetMs) });
    if (store.getState().isOnline || scope.isClosed()) return;
    // A transfer that began before the outage would hang until its timeout.
    abortAll(transferAborts);
    await Promise.allSettled([withTimeout(backend.restartNetwork(), NETWORK_RESTART_TIMEOUT_MS)]);
  }

  // Probes overlap: behind a captive portal one may hang long after the server is reachable again.
  async function runProbe(): Promise<void> {
    scheduleProbe();
    if (!isNetworkUp) return;
    const replyCountAtStart = probeReplyCount;
    activeProbeCount += 1;
    try {
      await probeServer();
      setOnline(isNetworkUp);
    } catch (error) {
      failedProbeCount += 1;
      endSessionIfRefused(error);
      if (probeReplyCount === replyCountAtStart) setOnline(false);
    } finally {
      activeProbeCount -= 1;
    }
  }

  function checkSession(): Promise<void> {
    failedProbeCount = 0;
    return runProbe();
  }

  function restartStream(): void {
    streamRestartTimer.startIfIdle(STREAM_RESTART_DELAY_MS);
  }

  function diagnoseFailure(): void {
    if (activeProbeCount === 0 && store.getState().isOnline) void checkSession();
  }

  function runAbortable<Result>(
    aborts: Set<() => void>,
    operation: Operation<Result>,
    timeoutMs?: number,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timeoutTimer = scope.createTimer(abortOperation);
      function cleanUp(): void {
        aborts.delete(abortOperation);
        timeoutTimer.cancel();
      }
      function abortOperation(): void {
        cleanUp();
        reject(new FailureError({ reason: 'unreachable' }));
      }
      if (scope.isClosed() || !store.getState().isOnline) return abortOperation();
      aborts.add(abortOperation);
      if (timeoutMs !== undefined) timeoutTimer.restart(timeoutMs);
      void loadServices()
        .then(operation)
        .catch(throwAsFailure)
        .then(resolve, reject)
        .finally(cleanUp);
    });
  }

  async function sendRequest<Result>(
    operation: Operation<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    const slowRequestTimer = scope.createTimer(diagnoseFailure);
    slowRequestTimer.restart(SLOW_REQUEST_MS);
    // A one-time query travels on the listeners' stream too.
    const stallTimer = scope.createTimer(restartStream);
    stallTimer.restart(STALL_TIMEOUT_MS);
    try {
      return await runAbortable(requestAborts, operation, timeoutMs);
    } catch (error) {
      endSessionIfRefused(error);
      const { reason } = toFailure(error);
      if (['unreachable', 'unauthenticated', 'forbidden'].includes(reason)) diagnoseFailure();
      throw error;
    } finally {
      slowRequestTimer.cancel();
      stallTimer.cancel();
    }
  }

  function handleNetworkChange(isConnected: boolean): void {
    const wasNetworkUp = isNetworkUp;
    isNetworkUp = isConnected;
    if (isConnected) return wasNetworkUp ? diagnoseFailure() : void checkSession();
    setOnline(false);
    abortAll(transferAborts);
  }

  function handleForegroundChange(isNowForeground: boolean): void {
    isForeground = isNowForeground;
    if (isForeground) void checkSession();
    else probeTimer.cancel();
  }

  return {
    start() {
      scope.addCleanup(() => [requestAborts, transferAborts].forEach(abortAll));
      scope.addCleanup(device.connectivity.watchNetwork(handleNetworkChange));
      scope.addCleanup(device.connectivity.watchForeground(handleForegroundChange));
      // A phone can load the services without a network. After a failure, each probe tries again.
      void Promise.allSettled([loadServices()]);
      diagnoseFailure();
    },
    request: sendRequest,
    async transfer(sizeBytes, operation) {
      const result = await runAbortable(
        transferAborts,
        operation,
        computeTransferTimeout(sizeBytes),
      );
      // If the transfer starved a probe, the next step would be refused and the file sent again.
      if (!store.getState().isOnline) await checkSession();
      return result;
    },
    runWhileOnline: (operation) => runAbortable(requestAborts, operation),
    checkSession,
    diagnoseFailure,
    restartStream,
  };
}
