import { createMemoryBackend } from '../support/memoryBackend';
import { buildDocument, buildExpense, buildExpenseContent, decodeText } from './support/records';
import {
  advanceTime,
  employee,
  getFailureReason,
  reconnectDevice,
  server,
  startDevice,
  startOfflineDevice,
} from './support/scenario';
import { TestDevice } from './support/testDevice';

beforeEach(() => server.put('expenses', buildExpense(employee, { id: 'expense' })));

function saveMerchant(device, merchant) {
  return device.commands.saveDraft('expense', 'expense', buildExpenseContent({ merchant }));
}

function getConflict(device) {
  return device.getDraftState('expense', 'expense').conflict;
}

async function resolveConflict(device, choice) {
  const id = await device.commands.resolveConflict('expense', 'expense', choice);
  await advanceTime();
  return id;
}

const editRemotely = () =>
  server.update('expenses', 'expense', { merchant: 'Remote', revision: 2 });
const submitRemotely = () =>
  server.update('expenses', 'expense', { status: 'submitted', revision: 2 });
const discardRemotely = () => server.delete('expenses', 'expense');

async function createConflict(changeRemotely) {
  const device = await startOfflineDevice();
  await saveMerchant(device, 'Local');
  changeRemotely();
  await reconnectDevice(device);
  return device;
}

test('two devices that edit one draft keep both texts', async () => {
  const device = await createConflict(editRemotely);

  expect(getConflict(device)).toMatchObject({
    local: { merchant: 'Local' },
    remote: { merchant: 'Remote' },
  });
  expect(server.get('expenses', 'expense').merchant).toBe('Remote');
});

test.each([
  ['local', 'Local'],
  ['remote', 'Remote'],
])('choosing the %s text makes it the only one', async (choice, merchant) => {
  const device = await createConflict(editRemotely);
  await resolveConflict(device, choice);

  expect(server.list('expenses')).toMatchObject([{ merchant }]);
  expect(device.getDraftState('expense', 'expense').location).toBe('server');
});

test('an open editor does not overwrite an edit that arrived after it loaded', async () => {
  const device = await startDevice();
  device.commands.beginEditing('expense', 'expense');
  editRemotely();
  await advanceTime();
  await saveMerchant(device, 'Local');
  await advanceTime();

  expect(getConflict(device).remote.merchant).toBe('Remote');
});

test('a draft in conflict cannot be submitted', async () => {
  const device = await createConflict(editRemotely);

  const submission = device.commands.submitItem('expense', 'expense');
  expect(await getFailureReason(submission)).toBe('draft_conflict');
});

test('a stale edit neither reopens nor overwrites a submitted item', async () => {
  const device = await createConflict(submitRemotely);

  const expected = { status: 'submitted', merchant: 'Taxi' };
  expect(server.list('expenses')).toMatchObject([expected]);
  expect(device.getItem('expense', 'expense')).toMatchObject(expected);
  expect(getConflict(device).local.merchant).toBe('Local');
});

test('a stale edit does not recreate a discarded item', async () => {
  const device = await createConflict(discardRemotely);

  expect(server.list('expenses')).toEqual([]);
  expect(getConflict(device)).toMatchObject({ local: { merchant: 'Local' }, remote: undefined });
});

test('an edit based on a revision that a restored database lacks becomes a conflict', async () => {
  server.update('expenses', 'expense', { revision: 5 });
  const device = await startOfflineDevice();
  await saveMerchant(device, 'Local');
  editRemotely();
  await device.restart();
  await reconnectDevice(device);

  expect(getConflict(device).remote).toMatchObject({ merchant: 'Remote', revision: 2 });
});

describe.each([
  ['submitted', submitRemotely],
  ['discarded', discardRemotely],
])('when another device has %s the item', (_change, changeRemotely) => {
  test('the local text can be kept as a new draft', async () => {
    const newId = await resolveConflict(await createConflict(changeRemotely), 'local');

    expect(newId).not.toBe('expense');
    expect(server.get('expenses', newId)).toMatchObject({ status: 'draft', merchant: 'Local' });
  });

  test('an unsent receipt can be kept on a new draft', async () => {
    const device = await startOfflineDevice();
    await device.commands.addAttachment('expense', buildDocument('hotel bill'));
    changeRemotely();
    await reconnectDevice(device);
    const newId = await resolveConflict(device, 'local');

    expect(server.list('attachments')).toMatchObject([{ expense_id: newId, uploaded: true }]);
    expect([...server.files.values()].map(decodeText)).toEqual(['hotel bill']);
  });
});

describe('two browser tabs that edit one draft offline', () => {
  async function editInTwoTabsAndReopen() {
    const firstTab = await startOfflineDevice();
    const services = { ...firstTab.services, backend: createMemoryBackend(server, employee) };
    const secondTab = new TestDevice(services, firstTab.storage);
    secondTab.setNetwork('disconnected');
    await secondTab.start();
    await saveMerchant(firstTab, 'First tab');
    await advanceTime();
    await saveMerchant(secondTab, 'Second tab');
    secondTab.kill();
    await firstTab.restart();
    return firstTab;
  }

  test('keep both texts after both are closed', async () => {
    const tab = await editInTwoTabsAndReopen();
    await reconnectDevice(tab);

    expect(getConflict(tab)).toMatchObject({
      local: { merchant: 'First tab' },
      remote: { merchant: 'Second tab' },
    });
  });

  test('keep the older text while the newer one is edited further', async () => {
    const tab = await editInTwoTabsAndReopen();
    const closeEditor = tab.commands.beginEditing('expense', 'expense');
    await reconnectDevice(tab);
    await saveMerchant(tab, 'Second tab, continued');
    closeEditor();
    await advanceTime();

    expect(getConflict(tab)).toMatchObject({
      local: { merchant: 'First tab' },
      remote: { merchant: 'Second tab, continued' },
    });
  });
});
