import { randomUUID } from 'node:crypto';
import {
  buildAttachment,
  buildExpense,
  buildTrip,
} from '@waystamp/functions/tests/support/records';
import {
  clients,
  findAllowedCallers,
  owner,
  REVIEWER_IDS,
  seedRecord,
} from './support/environment';

const OWNER = ['owner'];
const OWNER_AND_REVIEWER = ['owner', 'reviewer'];
const MEMBERS = ['owner', 'colleague', 'reviewer', 'outOfScopeApprover', 'admin'];
const ITEM_ACCESS = { read: OWNER_AND_REVIEWER, create: OWNER, update: OWNER, delete: OWNER };

const RETURNED = { status: 'returned', reviewer_ids: REVIEWER_IDS };
const returnedExpense = buildExpense(owner, RETURNED);
const returnedTrip = buildTrip(owner, RETURNED);

const SERVER_COLLECTIONS = [
  'organizations',
  'departments',
  'signInChallenges',
  'accountCounters',
  'callerCounters',
  'propagationJobs',
  'purgeMarkers',
  'lastReminders',
];

function buildOwnedRecord(fields = {}) {
  return {
    id: randomUUID(),
    org_id: owner.org_id,
    owner_id: owner.id,
    user_id: owner.id,
    ...fields,
  };
}

/** `storedFields` are those that an existing record has in addition to a new one. */
const COLLECTIONS = [
  {
    collection: 'users',
    buildRecord: () => ({ ...owner, id: randomUUID() }),
    storedFields: { id: owner.id },
    changes: { phone: '+1 202 555 0142' },
    access: { read: ['owner', 'admin'], update: OWNER },
  },
  {
    collection: 'travelRequests',
    buildRecord: () => buildTrip(owner),
    storedFields: { reviewer_ids: REVIEWER_IDS },
    changes: { purpose: 'Trade fair', revision: 2 },
    access: ITEM_ACCESS,
  },
  {
    collection: 'expenses',
    buildRecord: () => buildExpense(owner),
    storedFields: { reviewer_ids: REVIEWER_IDS },
    changes: { amount: 36, revision: 2 },
    access: ITEM_ACCESS,
  },
  {
    collection: 'attachments',
    buildRecord: () => buildAttachment(returnedExpense, { uploaded: false }),
    changes: { uploaded: true },
    access: ITEM_ACCESS,
  },
  ...[returnedTrip, returnedExpense].map(({ item_type, id }) => ({
    title: `approvals of a ${item_type}`,
    collection: 'approvals',
    buildRecord: () => buildOwnedRecord({ item_type, item_id: id }),
    access: { read: OWNER_AND_REVIEWER },
  })),
  { collection: 'categories', access: { read: MEMBERS } },
  { collection: 'notifications', changes: { read: true }, access: { read: OWNER, update: OWNER } },
  {
    collection: 'deviceTokens',
    buildRecord: () => ({
      id: randomUUID(),
      user_id: owner.id,
      token: 'first',
      platform: 'ios',
      updated_at: 1,
    }),
    changes: { token: 'second' },
    access: { read: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  },
  { collection: 'purgeRecords', access: { read: ['admin'] } },
  ...SERVER_COLLECTIONS.map((collection) => ({ collection, access: {} })),
];

beforeAll(async () => {
  await seedRecord('expenses', returnedExpense);
  await seedRecord('travelRequests', returnedTrip);
});

describe.each(COLLECTIONS.map((entry) => [entry.title ?? entry.collection, entry]))(
  '%s',
  (_title, { collection, buildRecord = buildOwnedRecord, storedFields, changes, access }) => {
    const { read = [], create = [], update = [], delete: remove = [] } = access;

    async function seedReference(client) {
      return client.doc(await seedRecord(collection, { ...buildRecord(), ...storedFields }));
    }

    const requests = {
      get: async (client) => (await seedReference(client)).get(),
      create: (client) => {
        const record = buildRecord();
        return client.collection(collection).doc(record.id).set(record);
      },
      update: async (client) => (await seedReference(client)).update(changes ?? { name: 'Other' }),
      delete: async (client) => (await seedReference(client)).delete(),
      'an unfiltered list': (client) => client.collection(collection).get(),
    };

    test.each([
      ['get', read],
      ['an unfiltered list', []],
      ['create', create],
      ['update', update],
      ['delete', remove],
    ])('%s is allowed for exactly %j', async (operation, expected) => {
      expect(await findAllowedCallers(requests[operation])).toEqual(expected);
    });
  },
);

describe.each(['travelRequests', 'expenses', 'attachments', 'deviceTokens'])('%s', (collection) => {
  test.each(['get', 'delete'])('%s of a missing document needs a live session', async (method) => {
    const allowedCallers = await findAllowedCallers((client) =>
      client.doc(`${collection}/${randomUUID()}`)[method](),
    );
    expect(allowedCallers).toEqual([...MEMBERS, 'foreignAdmin']);
  });
});

test('nobody can write themself into users as an administrator', async () => {
  const allowedCallers = await findAllowedCallers((client, id) =>
    client.doc(`users/${id}`).set({ ...owner, id, role: 'admin', approval_scope: ['Sales'] }),
  );
  expect(allowedCallers).toEqual([]);
});

// The control of checkMutations.mts: it passes under any weakened rules that compile.
test('a member can read their own user document', async () => {
  expect((await clients.owner.doc(`users/${owner.id}`).get()).exists).toBe(true);
});
