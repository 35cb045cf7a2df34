// The bundled functions in the emulator, over HTTP, with Auth's own tokens and real SMTP.
import { randomUUID } from 'node:crypto';
import { getAddresses, PROJECT_ID } from '@waystamp/dev/addresses';
import { Firestore } from 'firebase-admin/firestore';
import { createOrganization } from '../src/people/createOrganization';
import { buildUserFields, createEmail } from './support/people';
import { buildTransitionInput, buildTrip } from './support/records';

const { authUrl, functionsUrl, mailboxUrl } = getAddresses();
const firestore = new Firestore({ projectId: PROJECT_ID });

let admin;
let adminToken;

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, ...(await response.json()) };
}

function callFunction(name, data, idToken = undefined) {
  const headers = idToken ? { authorization: `Bearer ${idToken}` } : {};
  return postJson(`${functionsUrl}/${name}`, { data }, headers);
}

async function readLastMail(email) {
  const response = await fetch(`${mailboxUrl}/email?headers.to=${email}`);
  return (await response.json()).at(-1);
}

async function signIn(email) {
  const { result: challenge } = await callFunction('requestSignInCode', {
    email,
    deviceToken: null,
  });
  const [code] = (await readLastMail(email)).subject.split(' ');
  const { result } = await callFunction('verifySignInCode', { ...challenge, code });
  const { idToken } = await postJson(
    `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`,
    { token: result.customToken, returnSecureToken: true },
  );
  return idToken;
}

async function addEmployee() {
  const input = { userId: randomUUID(), fields: buildUserFields({ full_name: 'Zoë <Ng>' }) };
  return (await callFunction('createUser', input, adminToken)).result.user;
}

beforeAll(async () => {
  ({ admin } = await createOrganization(
    { firestore, getNow: Date.now },
    {
      name: 'Northwind',
      defaultCurrency: 'EUR',
      admin: { full_name: 'Ada Lind', email: createEmail(), department: 'Finance' },
    },
  ));
  adminToken = await signIn(admin.email);
});

afterAll(() => firestore.terminate());

test('the welcome arrives over SMTP with a plain part and an escaped HTML part', async () => {
  const { email } = await addEmployee();
  expect(await readLastMail(email)).toMatchObject({
    subject: 'Welcome to Waystamp',
    text: expect.stringContaining('Welcome, Zoë <Ng>'),
    html: expect.stringContaining('Welcome, Zoë &lt;Ng&gt;'),
  });
});

test('a new employee signs in and submits a trip, and the administrator approves it', async () => {
  const employee = await addEmployee();
  const employeeToken = await signIn(employee.email);
  const today = new Date().toISOString().slice(0, 10);
  const draft = buildTrip(employee, { start_date: today, end_date: today });
  await firestore.doc(`travelRequests/${draft.id}`).set(draft);

  const submitInput = buildTransitionInput(draft, 'submit');
  const submission = await callFunction('transitionItem', submitInput, employeeToken);
  const approveInput = buildTransitionInput(submission.result.item, 'approve');
  const decision = await callFunction('transitionItem', approveInput, adminToken);

  expect(decision.result.item).toMatchObject({ status: 'approved', decided_by_id: admin.id });
});

test('the next call after a deactivation is HTTP 403 with the reason "inactive"', async () => {
  const employee = await addEmployee();
  const employeeToken = await signIn(employee.email);
  await callFunction('deactivateUser', { userId: employee.id, successorId: null }, adminToken);
  expect(await callFunction('checkSession', {}, employeeToken)).toMatchObject({
    status: 403,
    error: { details: { reason: 'inactive' } },
  });
});

test('a call without a token is HTTP 401 with the reason "unauthenticated"', async () => {
  expect(await callFunction('checkSession', {})).toMatchObject({
    status: 401,
    error: { details: { reason: 'unauthenticated' } },
  });
});
