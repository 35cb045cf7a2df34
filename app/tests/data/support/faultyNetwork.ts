import { FailureError } from '../../../data/failure';
import type { Services } from '../../../data/services';

/** `refused` and `hanging` are captive portals: the device believes that it is connected. */
export type NetworkMode = 'up' | 'disconnected' | 'refused' | 'hanging';

/** `lostReply`: the server applies the request. `failure`: it never receives it. */
type Fault = 'lostReply' | 'failure';

function incrementCount(counts: Record<string, number>, operation: string): void {
  counts[operation] = (counts[operation] ?? 0) + 1;
}

/** Injects faults between a device and its services. */
export class FaultyNetwork {
  mode: NetworkMode = 'up';
  pendingRequestCount = 0;
  /** How many requests of each operation reached the server. */
  readonly requestCounts: Record<string, number> = {};
  readonly lostReplyCounts: Record<string, number> = {};
  readonly failureCounts: Record<string, number> = {};
  private readonly faults = new Map<string, Fault>();

  /** `operation` is a callable's name, a Backend or MediaStore method, or `transact:<collection>`. */
  injectOnce(operation: string, fault: Fault): void {
    this.faults.set(operation, fault);
  }

  clearFaults(): void {
    this.faults.clear();
  }

  private async send(operation: string, request) {
    if (this.mode === 'hanging') return new Promise(() => undefined);
    if (this.mode !== 'up') throw new FailureError({ reason: 'unreachable' });
    const fault = this.faults.get(operation);
    this.faults.delete(operation);
    if (fault === 'failure') {
      incrementCount(this.failureCounts, operation);
      throw new Error(`Injected failure of ${operation}`);
    }

    incrementCount(this.requestCounts, operation);
    this.pendingRequestCount += 1;
    const reply = await request().finally(() => (this.pendingRequestCount -= 1));
    if (fault) incrementCount(this.lostReplyCounts, operation);
    if (fault || this.mode !== 'up') throw new FailureError({ reason: 'unreachable' });
    return reply;
  }

  private wrapObserver(observer) {
    const onValue = (value) =>
      this.mode === 'up' ? observer.onValue(value) : observer.onInterrupt();
    return { ...observer, onValue };
  }

  wrapServices({ backend, mediaStore, pushGateway }: Services): Services {
    const wrapMethods = (target, names: string[]) =>
      Object.fromEntries(
        names.map((name) => [name, (...input) => this.send(name, () => target[name](...input))]),
      );
    return {
      pushGateway,
      mediaStore: mediaStore && wrapMethods(mediaStore, ['put', 'get', 'remove']),
      backend: {
        ...backend,
        ...wrapMethods(backend, ['fetchRecord', 'fetchRecords', 'countRecords', 'updateRecords']),
        callFunction: (name, input) => this.send(name, () => backend.callFunction(name, input)),
        transactRecord: (name, id, updater) =>
          this.send(`transact:${name}`, () => backend.transactRecord(name, id, updater)),
        watchQuery: (query, limit, observer) =>
          backend.watchQuery(query, limit, this.wrapObserver(observer)),
        watchRecord: (name, id, observer) =>
          backend.watchRecord(name, id, this.wrapObserver(observer)),
      },
    };
  }
}
