import { REQUEST_TIMEOUT_MS } from '../timeout';

export const SLOW_REQUEST_MS = 2000;
export const NETWORK_RESTART_TIMEOUT_MS = 500;

/** Long enough for a cold start of the function. */
const PROBE_TIMEOUT_MS = 8000;
const PROBE_TIMEOUT_DURING_TRANSFER_MS = 30_000;
const ONLINE_PROBE_INTERVAL_MS = 30_000;
const OFFLINE_PROBE_INTERVAL_MS = 1200;
/** After about three minutes, probes slow down so that clients do not flood a failing server. */
const MAX_FAST_PROBE_COUNT = 150;
const OUTAGE_PROBE_INTERVAL_MS = 15_000;
const MIN_TRANSFER_BYTES_PER_MS = 16;

export function getProbeTimeout(isTransferring: boolean): number {
  return isTransferring ? PROBE_TIMEOUT_DURING_TRANSFER_MS : PROBE_TIMEOUT_MS;
}

export function getProbeInterval(isOnline: boolean, failedProbeCount: number): number {
  if (isOnline) return ONLINE_PROBE_INTERVAL_MS;
  return failedProbeCount < MAX_FAST_PROBE_COUNT
    ? OFFLINE_PROBE_INTERVAL_MS
    : OUTAGE_PROBE_INTERVAL_MS;
}

export function computeTransferTimeout(sizeBytes: number): number {
  return REQUEST_TIMEOUT_MS + sizeBytes / MIN_TRANSFER_BYTES_PER_MS;
}
/** Listeners that stall together within this time cause one reconnection. */
export const STREAM_RESTART_DELAY_MS = 1000;
/** After this long without a result, Firestore's stream may be dead or in its 60-second backoff. */
export const STALL_TIMEOUT_MS = 10_000;
