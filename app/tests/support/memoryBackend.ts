import { buildObjectPath } from '@waystamp/domain/attachments';
import type { CallableInput, CallableName, CallableOutput } from '@waystamp/domain/contracts';
import type { CollectionName, Collections, User } from '@waystamp/domain/records';
import type { Backend, Query } from '../../data/backend';
import { evaluateQuery } from '../../data/cache/query';
import { FailureError } from '../../data/failure';
import type { MediaStore } from '../../ports/MediaStore';
import { createMemoryCallables } from '../data/support/memoryCallables';

export type CallableHandlers = {
  [Name in CallableName]?: (
    input: CallableInput<Name>,
    caller: User,
  ) => CallableOutput<Name> | Promise<CallableOutput<Name>>;
};

/** An in-memory server that several backends can share. It uses microtasks only, no timers. */
export class MemoryServer {
  /** A test assigns the handler of any other callable that it needs. */
  readonly handlers = createMemoryCallables(this);
  /** The latest sign-in code, by email address. */
  readonly mailedCodes = new Map<string, string>();
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  readonly listeners = new Set<{ collection: CollectionName; notify: () => void }>();
  /** Document reads, counted as Firestore bills them. */
  readCount = 0;
  getNow = (): number => Date.now();

  readonly mediaStore: MediaStore = {
    put: async (expenseId, { id, bytes }) => {
      const path = buildObjectPath(expenseId, id);
      if (!this.files.has(path)) this.files.set(path, bytes);
      return path;
    },
    get: async (path) => this.files.get(path) ?? Promise.reject(new Error(`No file at ${path}`)),
    remove: async (path) => void this.files.delete(path),
  };

  private readonly collections = new Map();

  private getCollection(name: CollectionName) {
    if (!this.collections.has(name)) this.collections.set(name, new Map());
    return this.collections.get(name);
  }

  private notifyListeners(name: CollectionName): void {
    for (const { collection, notify } of this.listeners) if (collection === name) notify();
  }

  get<Name extends CollectionName>(name: Name, id: string): Collections[Name] | undefined {
    return this.getCollection(name).get(id);
  }

  list<Name extends CollectionName>(name: Name): Collections[Name][] {
    return [...this.getCollection(name).values()];
  }

  put<Name extends CollectionName>(name: Name, ...records: Collections[Name][]): void {
    for (const record of records) this.getCollection(name).set(record.id, record);
    this.notifyListeners(name);
  }

  update<Name extends CollectionName>(
    name: Name,
    id: string,
    fields: Partial<Collections[Name]>,
  ): void {
    this.put(name, { ...this.get(name, id), ...fields });
  }

  delete(name: CollectionName, id: string): void {
    this.getCollection(name).delete(id);
    this.notifyListeners(name);
  }
}

/** One device's connection to `server`. Of the rules, it applies only the session and item reads. */
export function createMemoryBackend(server: MemoryServer, signedInUser?: User): Backend {
  const authListeners = new Set<(userId: string | null) => void>();
  let tokenUser = signedInUser;

  function setTokenUser(user: User | undefined): void {
    tokenUser = user;
    for (const listener of authListeners) listener(user?.id ?? null);
  }

  function findSessionFailure() {
    if (!tokenUser) return 'unauthenticated';
    const user = server.get('users', tokenUser.id);
    if (!user?.active) return 'inactive';
    return user.session_version === tokenUser.session_version ? undefined : 'session_ended';
  }

  function assertAccess(record?): void {
    const readerIds = record?.reviewer_ids && [record.owner_id, ...record.reviewer_ids];
    if (findSessionFailure() || readerIds?.includes(tokenUser.id) === false) {
      throw new FailureError({ reason: 'forbidden' });
    }
  }

  function readRecord(collection, id) {
    const record = server.get(collection, id);
    assertAccess(record);
    return record;
  }

  function runQuery(query: Query, limit = Infinity) {
    assertAccess();
    return evaluateQuery(query, server.list(query.collection)).slice(0, limit);
  }

  function watchRecords(collection, read, { onValue, onError }) {
    let previous;
    function deliverResult(): void {
      if (!server.listeners.has(listener)) return;
      let records;
      try {
        records = read();
      } catch (error) {
        server.listeners.delete(listener);
        return onError(error);
      }
      const changeCount = records.filter((record) => !previous?.has(record)).length;
      if (previous?.size === records.length && changeCount === 0) return;
      server.readCount += Math.max(1, changeCount);
      previous = new Set(records);
      onValue(records);
    }
    const listener = { collection, notify: () => void Promise.resolve().then(deliverResult) };
    server.listeners.add(listener);
    listener.notify();
    return () => void server.listeners.delete(listener);
  }

  return {
    signIn: async (customToken) => setTokenUser(server.get('users', customToken)),
    signOut: async () => setTokenUser(undefined),
    watchUserId(listener) {
      authListeners.add(listener);
      void Promise.resolve().then(() => listener(tokenUser?.id ?? null));
      return () => authListeners.delete(listener);
    },
    async callFunction(name, input) {
      const reason = name.endsWith('SignInCode') ? undefined : findSessionFailure();
      if (reason) throw new FailureError({ reason });
      const handler = server.handlers[name];
      if (!handler) throw new Error(`MemoryServer.handlers has no entry for "${name}"`);
      return handler(input, server.get('users', tokenUser?.id));
    },
    watchQuery: (query, limit, observer) =>
      watchRecords(query.collection, () => runQuery(query, limit), observer),
    watchRecord: (collection, id, observer) =>
      watchRecords(collection, () => [readRecord(collection, id)].filter(Boolean), {
        onValue: ([record]) => observer.onValue(record),
        onError: observer.onError,
      }),
    fetchRecord: async (collection, id) => readRecord(collection, id),
    fetchRecords: async (query, limit) => runQuery(query, limit),
    async countRecords(query) {
      const count = runQuery(query).length;
      server.readCount += Math.max(1, Math.ceil(count / 1000));
      return count;
    },
    async transactRecord(collection, id, updater) {
      for (;;) {
        const current = readRecord(collection, id);
        const next = await updater(current);
        if (server.get(collection, id) !== current) continue;
        if (next && next !== current) server.put(collection, next);
        if (current && !next) server.delete(collection, id);
        return next;
      }
    },
    async updateRecords(collection, ids, fields) {
      server.put(collection, ...ids.map((id) => ({ ...readRecord(collection, id), ...fields })));
    },
    restartNetwork: async () => undefined,
  };
}
