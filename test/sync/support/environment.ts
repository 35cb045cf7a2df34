import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import type { Category, Role, User } from '@waystamp/domain/records';
import { callables } from '@waystamp/functions/src/callables';
import { createOrganization } from '@waystamp/functions/src/people/createOrganization';
import { createSessionClaims } from '@waystamp/functions/src/signIn/session';
import * as adminApp from 'firebase-admin/app';
import * as adminAuth from 'firebase-admin/auth';
import * as adminFirestore from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Backend } from '../../../app/data/backend';
import { FailureError } from '../../../app/data/failure';
import type { FirebaseConnection } from '../../../app/data/firebase/connection';
import { createFirebaseBackend } from '../../../app/data/firebase/firebaseBackend';
import { TestDevice } from '../../../app/tests/data/support/testDevice';
import { MemoryServer } from '../../../app/tests/support/memoryBackend';

const RULES_PATH = path.join(__dirname, '../../../firestore.rules');
const callerAddress = '127.0.0.1';

// The SDK logs each refused or contended request, and these tests cause many on purpose.
setLogLevel('silent');

/** Repeats `assert` until it passes, and throws its last error after the timeout. */
export async function waitUntil(assert: () => unknown, timeoutMs = 30_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return void (await assert());
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(25);
    }
  }
}

/** A new project and organization on the emulators, with the real handlers running in this process. */
export class Environment {
  admin: User;
  categories: Category[];
  readonly devices: TestDevice[] = [];
  readonly connections: FirebaseConnection[] = [];
  /** Only its MediaStore and files are used. */
  readonly media = new MemoryServer();
  /** The emulator's cost of a write grows with the documents and listeners of its project. */
  private readonly projectId = `demo-sync-${randomUUID()}`;
  private readonly serverApp = adminApp.initializeApp({ projectId: this.projectId }, randomUUID());
  private readonly mailSubjects = new Map<string, string>();
  private readonly hashKey = randomUUID();
  readonly firestore = adminFirestore.getFirestore(this.serverApp);
  private readonly dependencies = {
    firestore: this.firestore,
    auth: adminAuth.getAuth(this.serverApp),
    mailer: { send: async ({ to, subject }) => void this.mailSubjects.set(to, subject) },
    getNow: Date.now,
    getHashKey: () => this.hashKey,
    appUrl: 'http://localhost',
  };

  static async create(): Promise<Environment> {
    const environment = new Environment();
    const rulesEnvironment = await initializeTestEnvironment({
      projectId: environment.projectId,
      firestore: { rules: await readFile(RULES_PATH, 'utf8') },
    });
    await rulesEnvironment.cleanup();
    const { admin, categories } = await createOrganization(environment.dependencies, {
      name: 'Sync test',
      defaultCurrency: 'EUR',
      admin: { full_name: 'Admin', email: `${randomUUID()}@example.com`, department: 'Finance' },
    });
    return Object.assign(environment, { admin, categories });
  }

  private callAsAdmin(name, data) {
    const claims = createSessionClaims(this.admin, Date.now());
    const token = { ...claims, firebase: { sign_in_provider: 'custom' } };
    const auth = { uid: this.admin.id, token };
    return callables[name](this.dependencies, { data, auth, callerAddress });
  }

  async createUser(role: Role, approverId: string | null = null): Promise<User> {
    const userId = randomUUID();
    const fields = {
      full_name: role,
      email: `${userId}@example.com`,
      employee_no: '',
      role,
      department: 'Sales',
      approver_id: approverId,
      approval_scope: role === 'employee' ? [] : ['Sales'],
    };
    return (await this.callAsAdmin('createUser', { userId, fields })).user;
  }

  private createBackend(): Backend {
    const app = initializeApp({ projectId: this.projectId, apiKey: 'emulator' }, randomUUID());
    const connection = {
      auth: getAuth(app),
      firestore: getFirestore(app),
      functions: getFunctions(app),
    };
    this.connections.push(connection);
    const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
    connectFirestoreEmulator(connection.firestore, host, Number(port));
    connectAuthEmulator(connection.auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
      disableWarnings: true,
    });

    const callFunction = async (name, data) => {
      const user = connection.auth.currentUser;
      const auth = user && { uid: user.uid, token: (await user.getIdTokenResult()).claims };
      return callables[name](this.dependencies, { data, auth, callerAddress }).catch((error) => {
        throw new FailureError(error.failure ?? { reason: 'unexpected' }, error);
      });
    };
    return { ...createFirebaseBackend(connection), callFunction };
  }

  async signIn(device: TestDevice, user: User): Promise<void> {
    // Resending the welcome clears the mail limits, which a long run would otherwise reach.
    await this.callAsAdmin('resendWelcome', { userId: user.id });
    await device.signIn(user.email, () => /\d{8}/.exec(this.mailSubjects.get(user.email))[0]);
  }

  async startDevice(user: User, wrapBackend = (backend: Backend) => backend): Promise<TestDevice> {
    const backend = wrapBackend(this.createBackend());
    // As the MediaStore contract requires, `put` is refused without an attachment record.
    const put = async (expenseId, file) => {
      const { exists } = await this.firestore.doc(`attachments/${file.id}`).get();
      if (!exists) throw new Error(`No attachment record has the id ${file.id}`);
      return this.media.mediaStore.put(expenseId, file);
    };
    const mediaStore = { ...this.media.mediaStore, put };
    const device = new TestDevice({ backend, mediaStore, pushGateway: undefined });
    this.devices.push(device);
    await device.start();
    await this.signIn(device, user);
    return device;
  }

  async listRecords(collection: string): Promise<adminFirestore.DocumentData[]> {
    const query = this.firestore.collection(collection).where('org_id', '==', this.admin.org_id);
    return (await query.get()).docs.map((document) => document.data());
  }

  async close(): Promise<void> {
    for (const device of this.devices) device.kill();
    // A transaction in progress would reopen its connection, and keep the process alive.
    for (const { network } of this.devices) {
      await waitUntil(() => expect(network.pendingRequestCount).toBe(0));
    }
    await Promise.all(this.connections.map(({ auth }) => deleteApp(auth.app)));
    await this.firestore.terminate();
    await adminApp.deleteApp(this.serverApp);
  }
}

/** The emulator may lose a write made while a listener attaches, so tests wait for this first. */
export function waitForListeners(device: TestDevice): Promise<void> {
  return waitUntil(() => {
    const statuses = [...device.state.listeners.values()].map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set(['live']));
  });
}
