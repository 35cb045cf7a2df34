import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { Firestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';

// The coverage and mutation commands set these two variables.
const coverageDirectory = process.env.WAYSTAMP_RULES_COVERAGE_DIRECTORY;
const rulesPath =
  process.env.WAYSTAMP_RULES_PATH ?? path.join(__dirname, '../../../firestore.rules');

const projectId = `demo-${randomUUID()}`;
const serverDatabase = new Firestore({ projectId });

function buildUser(id, role, overrides = {}) {
  return {
    id,
    org_id: 'northwind',
    role,
    active: true,
    session_version: 1,
    phone: null,
    default_currency: 'EUR',
    push_enabled: true,
    ...overrides,
  };
}

export const owner = buildUser('owner', 'employee');

const MEMBERS = [
  owner,
  buildUser('colleague', 'employee'),
  buildUser('reviewer', 'approver'),
  buildUser('outOfScopeApprover', 'approver'),
  buildUser('admin', 'admin'),
  buildUser('foreignAdmin', 'admin', { org_id: 'contoso' }),
];

/** Each holds an unexpired token that was issued while they were an active administrator. */
const FORMER_ADMINS = [
  buildUser('deactivated', 'admin', { active: false }),
  buildUser('demoted', 'employee', { session_version: 2 }),
];

/** The former administrators are still listed, as they are until re-routing has run. */
export const REVIEWER_IDS = ['reviewer', 'deactivated', 'demoted'];

/** A Firestore client for each kind of caller, available once the tests run. */
export const clients = {};

let testEnvironment;

function createClient({ id, org_id, role }, claims = {}) {
  const token = {
    org_id,
    role,
    session_version: 1,
    session_ends_at: Date.now() + 3_600_000,
    firebase: { sign_in_provider: 'custom' },
    ...claims,
  };
  return testEnvironment.authenticatedContext(id, token).firestore();
}

jest.setTimeout(60_000);

beforeAll(async () => {
  // The SDK logs each denied write.
  setLogLevel('silent');
  const rules = readFileSync(rulesPath, 'utf8');
  testEnvironment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  await Promise.all([...MEMBERS, ...FORMER_ADMINS].map((user) => seedRecord('users', user)));

  const passwordProvider = { firebase: { sign_in_provider: 'password' } };
  for (const user of MEMBERS) clients[user.id] = createClient(user);
  for (const user of FORMER_ADMINS) clients[user.id] = createClient(user, { role: 'admin' });
  clients.signedOut = testEnvironment.unauthenticatedContext().firestore();
  clients.selfRegistered = testEnvironment
    .authenticatedContext('selfRegistered', passwordProvider)
    .firestore();
  clients.ownerWithPassword = createClient(owner, passwordProvider);
  clients.ownerWithExpiredSession = createClient(owner, { session_ends_at: Date.now() - 1000 });
});

async function saveCoverageReport() {
  const { host, port } = testEnvironment.emulators.firestore;
  const url = `http://${host}:${port}/emulator/v1/projects/${projectId}:ruleCoverage`;
  const response = await fetch(url);
  writeFileSync(path.join(coverageDirectory, `${projectId}.json`), await response.text());
}

afterAll(async () => {
  if (coverageDirectory) await saveCoverageReport();
  await Promise.all([testEnvironment.cleanup(), serverDatabase.terminate()]);
});

/** Writes `record` without the rules, and returns its path. */
export async function seedRecord(collection, record) {
  const documentPath = `${collection}/${record.id}`;
  await serverDatabase.doc(documentPath).set(record);
  return documentPath;
}

export function isAllowed(request) {
  return request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** Runs the request as every caller, and returns the names of those whom the rules allow. */
export async function findAllowedCallers(sendRequest) {
  const names = Object.keys(clients);
  const results = await Promise.all(
    names.map((name) => isAllowed(sendRequest(clients[name], name))),
  );
  return names.filter((_name, index) => results[index]);
}

/** `changes` do not affect the document's path. An undefined value omits its field. */
export function canOwnerCreate(collection, record, changes = {}) {
  const fields = Object.entries({ ...record, ...changes }).filter(
    ([, value]) => value !== undefined,
  );
  return isAllowed(clients.owner.doc(`${collection}/${record.id}`).set(Object.fromEntries(fields)));
}

export async function canOwnerUpdate(collection, record, changes) {
  const reference = clients.owner.doc(await seedRecord(collection, record));
  return isAllowed(reference.set({ ...record, ...changes }));
}

export async function canOwnerDelete(collection, record) {
  return isAllowed(clients.owner.doc(await seedRecord(collection, record)).delete());
}
