import { buildDocument, buildExpense, buildExpenseContent } from './support/records';
import {
  advanceTime,
  employee,
  getFailureReason,
  reconnectDevice,
  server,
  startDevice,
  startOfflineDevice,
} from './support/scenario';

async function discardOffline() {
  server.put('expenses', buildExpense(employee, { id: 'expense' }));
  const device = await startOfflineDevice();
  await device.commands.discardDraft('expense', 'expense');
  return device;
}

test('a draft discarded offline stays hidden after a restart', async () => {
  const device = await discardOffline();
  await device.restart();

  expect(device.getItem('expense', 'expense')).toBeUndefined();
});

test('a draft discarded offline is deleted on reconnection', async () => {
  await reconnectDevice(await discardOffline());

  expect(server.list('expenses')).toEqual([]);
});

test('discarding a draft removes its uploaded files everywhere', async () => {
  const device = await startDevice();
  await device.commands.saveDraft('expense', 'expense', buildExpenseContent());
  await device.commands.addAttachment('expense', buildDocument());
  await advanceTime();
  await device.commands.discardDraft('expense', 'expense');
  await advanceTime();

  expect([...server.list('expenses'), ...server.list('attachments')]).toEqual([]);
  expect([...server.files, ...device.storage.files]).toEqual([]);
});

test('discarding a draft that was never sent leaves nothing on the device', async () => {
  const device = await startOfflineDevice();
  await device.commands.saveDraft('expense', 'expense', buildExpenseContent());
  await device.commands.addAttachment('expense', buildDocument());
  await device.commands.discardDraft('expense', 'expense');

  const { storage } = device;
  expect([...storage.listKeys('/drafts/'), ...storage.listKeys('/files/')]).toEqual([]);
  expect(storage.files.size).toBe(0);
});

test('a draft whose creation was not confirmed is deleted from the server too', async () => {
  const device = await startDevice();
  device.network.injectOnce('transact:expenses', 'lostReply');
  await device.commands.saveDraft('expense', 'expense', buildExpenseContent());
  await advanceTime();
  await device.commands.discardDraft('expense', 'expense');
  await advanceTime();

  expect(server.list('expenses')).toEqual([]);
});

test('an edit on another device cancels a discard', async () => {
  const device = await discardOffline();
  server.update('expenses', 'expense', { merchant: 'Edited elsewhere', revision: 2 });
  await reconnectDevice(device);

  expect(device.getItem('expense', 'expense').merchant).toBe('Edited elsewhere');
});

test('a receipt added on another device cancels an earlier discard', async () => {
  const device = await discardOffline();
  const otherDevice = await startDevice();
  await otherDevice.commands.addAttachment('expense', buildDocument());
  await advanceTime();
  await reconnectDevice(device);

  expect(device.getItem('expense', 'expense')).toBeDefined();
  expect(server.files.size).toBe(1);
});

test('a discard that is interrupted and then cancelled leaves no half-removed file', async () => {
  const device = await startDevice();
  await device.commands.saveDraft('expense', 'expense', buildExpenseContent());
  await device.commands.addAttachment('expense', buildDocument());
  await advanceTime();
  device.network.injectOnce('remove', 'failure');
  await device.commands.discardDraft('expense', 'expense');
  await advanceTime();
  server.update('expenses', 'expense', { merchant: 'Edited elsewhere', revision: 2 });
  await advanceTime(5000);

  expect(server.list('attachments')).toEqual([]);
});

test('a returned item cannot be discarded', async () => {
  server.put('expenses', buildExpense(employee, { id: 'expense', status: 'returned' }));
  const device = await startDevice();

  const discard = device.commands.discardDraft('expense', 'expense');
  expect(await getFailureReason(discard)).toBe('invalid_transition');
});

test('a discard covers earlier files that the device never loaded', async () => {
  server.put('expenses', buildExpense(employee, { id: 'expense' }));
  await (await startDevice()).commands.addAttachment('expense', buildDocument());
  await reconnectDevice(await discardOffline());

  expect([...server.list('expenses'), ...server.files]).toEqual([]);
});

test('a receipt that another device uploads during a discard restores the draft', async () => {
  const device = await discardOffline();
  const otherDevice = await startDevice();
  jest.spyOn(device.services.backend, 'fetchRecords').mockImplementationOnce(async () => {
    await otherDevice.commands.addAttachment('expense', buildDocument());
    return new Promise((resolve) => setTimeout(resolve, 500, []));
  });
  await reconnectDevice(device);

  expect(server.list('expenses')).toMatchObject([{ id: 'expense', merchant: 'Taxi' }]);
  expect(server.list('attachments')).toMatchObject([{ expense_id: 'expense', uploaded: true }]);
});
