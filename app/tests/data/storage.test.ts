import { buildDocument, buildExpense, buildTrip, buildTripContent } from './support/records';
import {
  admin,
  advanceTime,
  employee,
  getFailureReason,
  mountList,
  reconnectDevice,
  server,
  startDevice,
  startOfflineDevice,
} from './support/scenario';
import { seedLargeHistory } from './support/seedLargeHistory';

const PREFIX = 'waystamp/v1/users/employee';
const MEGABYTE = 1024 * 1024;

function saveTrip(device, id = 'draft') {
  return device.commands.saveDraft('trip', id, buildTripContent());
}

async function loadEveryPage(getList) {
  while (getList().hasMore) {
    getList().loadMore();
    await advanceTime(0);
  }
  await advanceTime();
}

test("2,000 expenses with the longest multi-byte text fit Android's limits", async () => {
  const fields = { description: '領'.repeat(2000), merchant: '店'.repeat(120) };
  server.put('expenses', ...Array.from({ length: 2000 }, () => buildExpense(employee, fields)));
  const device = await startDevice();
  await loadEveryPage(mountList(device, (queries) => queries.expenses()));

  const sizes = [...device.storage.entries.values()].map((text) => Buffer.byteLength(text));
  expect(device.state.records.expenses.size).toBe(2000);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(1.1 * MEGABYTE);
});

test('an offline start has the first pages, even after other records filled the cache', async () => {
  seedLargeHistory(server, admin);
  const device = await startDevice(admin);
  const selectors = [
    (queries) => queries.trips('approved'),
    (queries) => queries.trips(),
    (queries) => queries.expenses(),
    (queries) => queries.notifications,
    (queries) => queries.categories,
    (queries) => queries.reviewQueue('all'),
  ];
  const listFirstPages = () => selectors.map((selector) => mountList(device, selector)().items);
  const onlinePages = listFirstPages();
  await loadEveryPage(mountList(device, (queries) => queries.reviewQueue('all')));
  device.setNetwork('disconnected');
  await device.restart();

  const offlinePages = listFirstPages();
  expect(onlinePages[0]).toHaveLength(20);
  onlinePages.forEach((page, index) => expect(offlinePages[index]).toEqual(page));
});

describe('with full storage', () => {
  let device;

  beforeEach(async () => {
    server.put('travelRequests', buildTrip(employee), buildTrip(employee));
    server.put('expenses', buildExpense(employee, { id: 'expense' }));
    device = await startOfflineDevice();
    device.storage.maxLength = device.storage.getLength();
  });

  test('the cache is evicted to save a draft', async () => {
    await saveTrip(device);

    expect(device.storage.listKeys(PREFIX)).toEqual([`${PREFIX}/drafts/draft`]);
  });

  test('a draft that still does not fit is reported as not saved', async () => {
    device.storage.maxLength = 0;

    expect(await getFailureReason(saveTrip(device))).toBe('storage_full');
    expect(device.getDraftState('trip', 'draft').hasSaveFailed).toBe(true);
  });

  test('an earlier draft is never evicted', async () => {
    await saveTrip(device, 'earlier');
    device.storage.maxLength = 0;
    await getFailureReason(saveTrip(device));

    expect(device.storage.listKeys('/drafts/')).toEqual([`${PREFIX}/drafts/earlier`]);
  });

  test('a draft that was not saved still reaches the server', async () => {
    device.storage.maxLength = 0;
    await getFailureReason(saveTrip(device));
    await reconnectDevice(device);

    expect(device.getDraftState('trip', 'draft')).toEqual({
      location: 'server',
      hasSaveFailed: false,
    });
  });

  test('a document that does not fit is refused and leaves no file', async () => {
    device.storage.maxLength = 0;

    const addition = device.commands.addAttachment('expense', buildDocument());
    expect(await getFailureReason(addition)).toBe('storage_full');
    expect(device.storage.files.size).toBe(0);
  });
});

describe.each([
  ['truncated', '{"records":[{"id":"tr'],
  ['of another shape', '{"records":[{"id":"trip"}],"completeQueryKeys":[]}'],
])('a cache entry that is %s', (_damage, text) => {
  let device;

  beforeEach(async () => {
    server.put('travelRequests', buildTrip(employee, { id: 'trip' }));
    server.put('expenses', buildExpense(employee, { id: 'expense' }));
    device = await startOfflineDevice();
    await saveTrip(device);
    device.storage.entries.set(`${PREFIX}/cache/travelRequests`, text);
    await device.restart();
  });

  test('takes neither drafts nor other entries with it', () => {
    expect(device.getItem('trip', 'draft')).toBeDefined();
    expect(device.getItem('expense', 'expense')).toBeDefined();
  });

  test('is fetched again', async () => {
    expect(device.getItem('trip', 'trip')).toBeUndefined();
    await reconnectDevice(device);

    expect(device.getItem('trip', 'trip')).toEqual(server.get('travelRequests', 'trip'));
  });
});

test('a damaged draft entry does not affect the others, and is not deleted', async () => {
  const device = await startOfflineDevice();
  await saveTrip(device);
  device.storage.entries.set(`${PREFIX}/drafts/damaged`, '{"type":"tr');
  await device.restart();
  await reconnectDevice(device);

  expect(server.list('travelRequests')).toHaveLength(1);
  expect(device.storage.listKeys('/drafts/')).toEqual([`${PREFIX}/drafts/damaged`]);
});
