import { createCountsView } from '../../data/views/countsView';
import {
  buildDocument,
  buildExpenseContent,
  buildNotification,
  buildTrip,
} from './support/records';
import {
  advanceTime,
  colleague,
  employee,
  getFailureReason,
  mountList,
  server,
  signIn,
  startDevice,
} from './support/scenario';

/** Signs out with one uploaded receipt, and a draft and a receipt that are unsent. */
async function signOutWithUnsentWork() {
  server.put('travelRequests', buildTrip(employee));
  server.put('notifications', buildNotification(employee));
  const device = await startDevice();
  for (const id of ['sent', 'unsent']) {
    await device.commands.saveDraft('expense', id, buildExpenseContent());
    await device.commands.addAttachment(id, buildDocument());
    await advanceTime();
    device.setNetwork('disconnected');
  }
  await device.signOut();
  await advanceTime();
  device.setNetwork('up');
  return device;
}

test("the next user sees none of the first one's items or counts", async () => {
  const device = await signOutWithUnsentWork();
  await signIn(device, colleague);

  expect(mountList(device, (queries) => queries.trips())().items).toEqual([]);
  expect(mountList(device, (queries) => queries.expenses())().items).toEqual([]);
  expect(device.mount(createCountsView(device.session))()).toMatchObject({ drafts: 0, unread: 0 });
});

test("the next user does not send the first one's drafts", async () => {
  await signIn(await signOutWithUnsentWork(), colleague);

  expect(server.get('expenses', 'unsent')).toBeUndefined();
});

test('the first user returns to their drafts and unsent files', async () => {
  const device = await signOutWithUnsentWork();
  await signIn(device, colleague);
  await device.signOut();
  await signIn(device, employee);

  expect(server.get('expenses', 'unsent').owner_id).toBe(employee.id);
  expect(server.files.size).toBe(2);
});

test('sign-out clears the cached records and documents', async () => {
  const { storage } = await signOutWithUnsentWork();

  expect(storage.listKeys('/cache/')).toEqual([]);
  expect([...storage.files.keys()]).toEqual([expect.stringContaining('employee/unsent/')]);
});

test('sign-out leaves no listener and no timer', async () => {
  await (await startDevice()).signOut();
  await advanceTime(0);

  expect(server.listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('a reply that arrives after sign-out is dropped', async () => {
  server.put('travelRequests', buildTrip(employee, { id: 'trip' }));
  const device = await startDevice();
  server.handlers.transitionItem = async () => {
    await device.signOut();
    return { item: buildTrip(employee, { id: 'trip', status: 'submitted', revision: 2 }) };
  };
  const reason = await getFailureReason(device.commands.submitItem('trip', 'trip'));
  await advanceTime();

  expect(reason).toBe('unreachable');
  expect(device.storage.listKeys('/cache/')).toEqual([]);
});

test('push is unregistered while the Auth session still exists', async () => {
  const unregister = jest.fn(() => device.services.backend.callFunction('checkSession', {}));
  const device = await startDevice(employee, { pushGateway: { unregister } });
  await device.signOut();

  await expect(unregister.mock.results[0].value).resolves.toHaveProperty('serverTime');
});

test('sign-out completes when unregistering push never does', async () => {
  const unregister = () => new Promise(() => undefined);
  const device = await startDevice(employee, { pushGateway: { unregister } });
  const signOut = device.signOut();
  expect(device.auth.store.getState().status).toBe('signedOut');
  await advanceTime();
  await signOut;

  const call = device.services.backend.callFunction('checkSession', {});
  expect(await getFailureReason(call)).toBe('unauthenticated');
});
