import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { Firestore } from 'firebase-admin/firestore';
import { callables } from '../../src/callables';
import { FailureError } from '../../src/FailureError';
import { createSessionClaims } from '../../src/signIn/session';

export const START_TIME = Date.parse('2027-03-01T12:00:00Z');

const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT });
export const auth = getAuth(app);

/** Each test file has its own project, so scans and the daily job see only that file's data. */
export const projectId = `demo-${randomUUID()}`;
export const firestore = new Firestore({ projectId });

export const clock = { now: START_TIME };
export const mailer = { send: jest.fn() };

export const dependencies = {
  firestore,
  auth,
  mailer,
  getNow: () => clock.now,
  getHashKey: () => 'test hash key',
  appUrl: 'https://travel.example.com',
};

afterEach(() => {
  clock.now = START_TIME;
  mailer.send.mockReset();
  jest.restoreAllMocks();
});

afterAll(() => Promise.all([firestore.terminate(), deleteApp(app)]));

/** The token that `user` would get by signing in now. */
export function createAuth(user, provider = 'custom') {
  const claims = createSessionClaims(user, clock.now);
  return { uid: user.id, token: { ...claims, firebase: { sign_in_provider: provider } } };
}

export function callWithAuth(requestAuth, name, data, callerAddress = randomUUID()) {
  return callables[name](dependencies, { data, auth: requestAuth, callerAddress });
}

export function callAs(user, name, data = {}) {
  return callWithAuth(createAuth(user), name, data);
}

/** Resolves to the call's `ServerFailure`, or to undefined if it succeeds. */
export function getFailure(call) {
  return call.then(
    () => undefined,
    (error) => (error instanceof FailureError ? error.details : Promise.reject(error)),
  );
}

/** Resolves to the reason of the call's failure, or to `ok`. */
export async function getOutcome(call) {
  return (await getFailure(call))?.reason ?? 'ok';
}

export function getLastMail() {
  return mailer.send.mock.lastCall[0];
}
