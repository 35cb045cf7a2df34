import { FailureError } from '../../data/failure';
import { getDirectoryView } from '../../data/views/directoryView';
import { createItemView } from '../../data/views/itemView';
import { createMemoryBackend } from '../support/memoryBackend';
import { buildExpense, buildTrip } from './support/records';
import {
  admin,
  advanceTime,
  approver,
  colleague,
  employee,
  mountList,
  reconnectDevice,
  server,
  startDevice,
  startOfflineDevice,
} from './support/scenario';
import { seedLargeHistory } from './support/seedLargeHistory';

async function scrollToEnd(getList) {
  const snapshots = [];
  while (getList().hasMore) {
    snapshots.push(listIds(getList().items));
    getList().loadMore();
    await advanceTime(0);
  }
  return { ids: listIds(getList().items), snapshots };
}

function listIds(records) {
  return records.map(({ id }) => id);
}

describe('for an administrator with 2,000 of everything', () => {
  let history;

  beforeEach(() => {
    history = seedLargeHistory(server, admin);
  });

  test('a start reads at most 170 documents', async () => {
    const device = await startDevice(admin);
    device.mount(getDirectoryView(device.session, device.session.queries.firstUsers));
    await advanceTime();

    expect(server.readCount).toBeLessThanOrEqual(170);
  });

  test('scrolling shows every expense once', async () => {
    const { ids } = await scrollToEnd(mountList(await startDevice(admin), (q) => q.expenses()));

    expect(ids.sort()).toEqual(listIds(history.expenses).sort());
  });

  test('scrolling reads fewer than three documents a row', async () => {
    const getList = mountList(await startDevice(admin), (queries) => queries.expenses());
    server.readCount = 0;
    await scrollToEnd(getList);

    expect(server.readCount).toBeLessThan(3 * 2000);
  });

  test('the queue merges trips and expenses oldest first, and a page only ever appends', async () => {
    const getQueue = mountList(await startDevice(admin), (queries) => queries.reviewQueue('all'));
    const { ids, snapshots } = await scrollToEnd(getQueue);

    const waiting = history.waiting.sort((a, b) => a.submitted_at - b.submitted_at);
    expect(ids).toEqual(listIds(waiting));
    for (const snapshot of snapshots) expect(snapshot).toEqual(ids.slice(0, snapshot.length));
  });

  test('asking for more twice before the page arrives loads one page', async () => {
    const getList = mountList(await startDevice(admin), (queries) => queries.expenses());
    getList().loadMore();
    getList().loadMore();
    await advanceTime(0);

    expect(getList().items).toHaveLength(40);
  });

  test('a filter covers the whole history, not only the loaded page', async () => {
    const oldest = buildExpense(admin, { status: 'rejected', spent_on: '2001-01-01' });
    server.put('expenses', oldest);
    const device = await startDevice(admin);
    const getList = mountList(device, (queries) => queries.expenses({ status: 'rejected' }));
    await advanceTime(0);

    expect(getList().items).toEqual([oldest]);
  });

  test('a filter with nothing cached is offline, not empty', async () => {
    const device = await startOfflineDevice(admin);

    expect(mountList(device, (queries) => queries.trips('rejected'))().status).toBe('offline');
  });
});

test('a filter that was never opened is answered offline from cached records', async () => {
  const returnedTrip = buildTrip(employee, { status: 'returned' });
  server.put('travelRequests', returnedTrip, buildTrip(employee));
  const getList = mountList(await startOfflineDevice(), (queries) => queries.trips('returned'));

  expect(getList()).toMatchObject({ items: [returnedTrip], status: 'ready' });
});

test('a list that is known to be empty is ready after an offline start', async () => {
  const device = await startOfflineDevice();
  await device.restart();

  expect(mountList(device, (queries) => queries.trips())().status).toBe('ready');
});

test('a cached item that was deleted meanwhile disappears on reconnection', async () => {
  server.put('travelRequests', buildTrip(employee, { id: 'trip' }));
  const device = await startOfflineDevice();
  server.delete('travelRequests', 'trip');
  await reconnectDevice(device);

  expect(mountList(device, (queries) => queries.trips())().items).toEqual([]);
});

test('an item that leaves one filter never disappears from the unfiltered list', async () => {
  server.put('travelRequests', buildTrip(employee, { id: 'trip', status: 'approved' }));
  const device = await startDevice();
  const getTrips = mountList(device, (queries) => queries.trips());
  const rowCounts = new Set();
  device.session.store.subscribe(() => rowCounts.add(getTrips().items.length));
  server.update('travelRequests', 'trip', { status: 'cancelled', revision: 2 });
  await advanceTime();

  expect([...rowCounts]).toEqual([1]);
});

test('an older revision never replaces a newer one', async () => {
  server.put('travelRequests', buildTrip(employee, { id: 'trip', revision: 3 }));
  const device = await startDevice();
  server.update('travelRequests', 'trip', { revision: 2 });
  await advanceTime();

  expect(device.getItem('trip', 'trip').revision).toBe(3);
});

test('fifty rounds of opening and closing screens leave the listener count flat', async () => {
  const device = await startDevice(approver);
  const listenerCount = server.listeners.size;
  for (let round = 0; round < 50; round += 1) {
    mountList(device, (queries) => queries.reviewQueue('decided')).unmount();
    mountList(device, (queries) => queries.trips()).unmount();
    device.mount(createItemView('trip', `trip-${round}`)).unmount();
  }

  expect([server.listeners.size, device.state.listeners.size]).toEqual([
    listenerCount,
    listenerCount,
  ]);
});

describe('with listeners that a test controls', () => {
  let watchQuery;
  let restartNetwork;
  let device;

  function getTripsObserver() {
    const { key } = device.session.queries.trips();
    return watchQuery.mock.calls.findLast(([query]) => query.key === key)[2];
  }

  beforeEach(async () => {
    watchQuery = jest.fn(() => jest.fn());
    restartNetwork = jest.fn(async () => {});
    device = await startDevice(employee, {
      backend: { ...createMemoryBackend(server), watchQuery, restartNetwork },
    });
  });

  test('a list whose listener never answers stops loading', async () => {
    await advanceTime(20_000);

    expect(mountList(device, (queries) => queries.trips())().status).toBe('error');
  });

  test('listeners that never answer restart the connection once', async () => {
    await advanceTime(20_000);

    expect(restartNetwork).toHaveBeenCalledTimes(1);
  });

  test('a listener that fails subscribes again', async () => {
    const failedObserver = getTripsObserver();
    failedObserver.onError(new FailureError({ reason: 'unexpected' }));
    await advanceTime();

    expect(getTripsObserver()).not.toBe(failedObserver);
  });

  test('a result computed before an own write does not remove the new draft', async () => {
    await device.commands.saveDraft('trip', 'trip', buildTrip(employee));
    await advanceTime();
    getTripsObserver().onValue([]);

    expect(device.getDraftState('trip', 'trip').location).toBe('server');
  });
});

test.each([
  ['does not exist', 'absent'],
  ['belongs to a colleague', 'foreign'],
  ['has a malformed id', 'a/b'],
])('an item that %s is missing', async (_cause, id) => {
  server.put('travelRequests', buildTrip(colleague, { id: 'foreign' }));
  const getItem = (await startDevice()).mount(createItemView('trip', id));
  await advanceTime();

  expect(getItem()).toEqual({ record: undefined, status: 'missing' });
});

test('an item that is out of reach stays missing while its listener retries', async () => {
  server.put('travelRequests', buildTrip(colleague, { id: 'foreign' }));
  const device = await startDevice();
  const getItem = device.mount(createItemView('trip', 'foreign'));
  await advanceTime(0);
  const statuses = new Set(['missing']);
  device.session.store.subscribe(() => statuses.add(getItem().status));
  await advanceTime(10_000);

  expect([...statuses]).toEqual(['missing']);
});

test('users are loading until all have arrived, and are then sorted by name', async () => {
  const device = await startDevice(admin);
  const getUsers = device.mount(getDirectoryView(device.session, device.session.queries.users));
  expect(getUsers().status).toBe('loading');
  await advanceTime();

  expect(listIds(getUsers().items)).toEqual(['admin', 'approver', 'colleague', 'employee']);
});
