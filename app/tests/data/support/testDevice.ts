import { randomUUID } from 'node:crypto';
import { createAuthController, type AuthController } from '../../../data/auth/authController';
import type { Commands } from '../../../data/commands/commands';
import type { Services } from '../../../data/services';
import { openSession, type Session } from '../../../data/session/session';
import type { SessionState } from '../../../data/session/state';
import { createDraftStateView } from '../../../data/views/draftStateView';
import { createItemView } from '../../../data/views/itemView';
import type { View } from '../../../data/views/view';
import { FaultyNetwork, type NetworkMode } from './faultyNetwork';
import { MemoryStorage } from './memoryStorage';

/** Runs the real data layer on in-memory storage, behind a network with injectable faults. */
export class TestDevice {
  readonly network = new FaultyNetwork();
  readonly services: Services;
  readonly storage: MemoryStorage;
  auth: AuthController;
  session: Session | undefined;
  private readonly networkListeners = new Set<(isConnected: boolean) => void>();
  private readonly foregroundListeners = new Set<(isForeground: boolean) => void>();
  private processStorage: MemoryStorage;

  constructor(services: Services, storage = new MemoryStorage()) {
    this.services = services;
    this.storage = storage;
  }

  get commands(): Commands {
    return this.session.commands;
  }

  get state(): SessionState {
    return this.session.store.getState();
  }

  /** Launches the app, and opens the session of the stored user, if there is one. */
  async start(): Promise<void> {
    this.processStorage = Object.create(this.storage);
    const services = this.network.wrapServices(this.services);
    this.auth = createAuthController(async () => services, this.processStorage);
    await new Promise((resolve) => this.auth.store.subscribe(resolve));
    await this.openSession();
  }

  /** Ends the process without warning: a write that has not started never happens. */
  kill(): void {
    const hang = () => new Promise(() => undefined);
    Object.assign(this.processStorage, {
      setItem: hang,
      removeItem: hang,
      write: hang,
      remove: hang,
    });
    this.session?.scope.close();
    this.session = undefined;
  }

  async restart(): Promise<void> {
    this.kill();
    await this.start();
  }

  async signIn(email: string, readMailedCode: () => string): Promise<void> {
    const { challengeId } = await this.auth.requestCode(email);
    await this.auth.verifyCode(challengeId, readMailedCode());
    await this.openSession();
  }

  async signOut(): Promise<void> {
    this.session = undefined;
    await this.auth.signOut();
  }

  setNetwork(mode: NetworkMode): void {
    const wasConnected = this.network.mode !== 'disconnected';
    this.network.mode = mode;
    const isConnected = mode !== 'disconnected';
    if (isConnected !== wasConnected)
      this.networkListeners.forEach((notify) => notify(isConnected));
  }

  setForeground(isForeground: boolean): void {
    this.foregroundListeners.forEach((notify) => notify(isForeground));
  }

  /** Subscribes as a mounted screen would, and returns a function that reads the current value. */
  mount<Value>(view: View<Value>): (() => Value) & { unmount(): void } {
    const { store, subscriptions } = this.session;
    const releases = view.queries.map(subscriptions.retain);
    const unmount = () => releases.forEach((release) => release());
    return Object.assign(() => view.select(store.getState()), { unmount });
  }

  getItem(type, id) {
    return createItemView(type, id).select(this.state).record;
  }

  getDraftState(type, id) {
    return createDraftStateView(type, id).select(this.state);
  }

  private async openSession(): Promise<void> {
    const authState = this.auth.store.getState();
    if (authState.status !== 'signedIn') return;
    this.session = await openSession(this.auth, authState.user, {
      storage: this.processStorage,
      fileStorage: this.processStorage,
      createId: randomUUID,
      connectivity: {
        watchNetwork: (listener) => {
          this.networkListeners.add(listener);
          listener(this.network.mode !== 'disconnected');
          return () => this.networkListeners.delete(listener);
        },
        watchForeground: (listener) => {
          this.foregroundListeners.add(listener);
          return () => this.foregroundListeners.delete(listener);
        },
      },
    });
  }
}
