import { randomUUID } from 'node:crypto';
import { disableNetwork, getDocsFromCache, collection } from 'firebase/firestore';
import { createListView } from '../../app/data/views/listView';
import { buildExpense, buildNotification, buildUser } from '../../app/tests/data/support/records';
import { Environment, waitForListeners, waitUntil } from './support/environment';

jest.setTimeout(60_000);

let environment: Environment;
let user;

beforeEach(async () => {
  environment = await Environment.create();
  user = environment.admin;
});

afterEach(() => environment.close());

async function startWithRecords(collectionName, records) {
  const { firestore } = environment;
  const batch = firestore.batch();
  for (const record of records) batch.set(firestore.doc(`${collectionName}/${record.id}`), record);
  await batch.commit();
  const device = await environment.startDevice(user);
  await waitForListeners(device);
  return device;
}

test("paging follows Firestore's order through ties and null sort keys", async () => {
  const dates = [null, '2027-03-01', '2027-03-02'];
  const expenses = Array.from({ length: 50 }, (_, index) =>
    buildExpense(user, { spent_on: dates[index % 3], created_at: index % 2 }),
  );
  const device = await startWithRecords('expenses', expenses);
  const query = device.session.queries.expenses();
  const expected = await device.services.backend.fetchRecords(query, Infinity);
  const getList = device.mount(createListView(device.session, [query]));

  for (const rowCount of [20, 40, 50]) {
    await waitUntil(() => expect(getList().items).toEqual(expected.slice(0, rowCount)));
    getList().loadMore();
  }
  expect(getList().hasMore).toBe(false);
});

describe('an unpaged query that is large enough to be sharded', () => {
  // On a shard boundary, and below and above every hexadecimal id.
  const EDGE_IDS = ['1', 'f', '-', 'Z', 'z'];

  async function watchUsers() {
    const ids = [...EDGE_IDS, ...Array.from({ length: 260 }, () => randomUUID())];
    const colleagues = ids.map((id) => buildUser(id, { org_id: user.org_id }));
    const { services, session } = await startWithRecords('users', colleagues);
    const results = [];
    const onValue = (users) => results.push(users.map(({ id }) => id));
    const observer = { onValue, onError: jest.fn(), onInterrupt: jest.fn() };
    services.backend.watchQuery(session.queries.users, Infinity, observer);
    await waitUntil(() => expect(results).not.toEqual([]));
    return { allIds: [...ids, user.id].sort(), results };
  }

  test('holds every record once in its first result', async () => {
    const { allIds, results } = await watchUsers();

    expect(results[0]).toEqual(allIds);
  });

  test('reports a later change in one shard together with the other shards', async () => {
    const { allIds, results } = await watchUsers();
    await environment.firestore.doc('users/1').delete();

    await waitUntil(() => expect(results.at(-1)).toEqual(allIds.filter((id) => id !== '1')));
  });
});

test('the empty result that Firestore reports offline is not delivered', async () => {
  const { services, session } = await startWithRecords('expenses', []);
  const [{ firestore }] = environment.connections;
  await disableNetwork(firestore);
  const observer = { onValue: jest.fn(), onError: jest.fn(), onInterrupt: jest.fn() };
  services.backend.watchQuery(session.queries.expenses({ tripId: randomUUID() }), 20, observer);
  // The SDK runs its operations in order, so by now it has raised the cached result.
  await getDocsFromCache(collection(firestore, 'expenses'));
  await new Promise((resolve) => setTimeout(resolve));
  expect(observer.onValue).not.toHaveBeenCalled();

  await services.backend.restartNetwork();
  await waitUntil(() => expect(observer.onValue).toHaveBeenCalledTimes(1));
});

test('Mark all read passes the rules with more than one batch', async () => {
  const notifications = Array.from({ length: 210 }, () => buildNotification(user));
  const device = await startWithRecords('notifications', notifications);
  await device.commands.markAllNotificationsRead();

  const stored = await environment.listRecords('notifications');
  expect(stored.filter(({ read }) => read)).toHaveLength(210);
});

test('a profile change passes the rules', async () => {
  const device = await environment.startDevice(user);
  await device.commands.updateProfile({ phone: '+49 30 5550 1234', push_enabled: false });

  expect(await environment.listRecords('users')).toMatchObject([
    { phone: '+49 30 5550 1234', push_enabled: false },
  ]);
});

test('a write that the rules refuse fails as forbidden', async () => {
  const { backend } = (await environment.startDevice(user)).services;

  await expect(
    backend.updateRecords('users', [user.id], { role: 'approver' }),
  ).rejects.toMatchObject({
    failure: { reason: 'forbidden' },
  });
});
