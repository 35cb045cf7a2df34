import { buildTrip, buildTripContent } from './support/records';
import {
  advanceTime,
  employee,
  mountList,
  reconnectDevice,
  server,
  startDevice,
  startOfflineDevice,
} from './support/scenario';

function savePurpose(device, purpose) {
  return device.commands.saveDraft('trip', 'trip', buildTripContent({ purpose }));
}

test('a draft saved offline is listed after a restart', async () => {
  const device = await startOfflineDevice();
  await savePurpose(device, 'Trade fair');
  await device.restart();

  const getTrips = mountList(device, (queries) => queries.trips());
  expect(getTrips().items).toMatchObject([{ purpose: 'Trade fair', status: 'draft' }]);
  expect(device.getDraftState('trip', 'trip').location).toBe('device');
});

test('a draft saved offline reaches the server on reconnection, still as a draft', async () => {
  const device = await startOfflineDevice();
  await savePurpose(device, 'Trade fair');
  await reconnectDevice(device);

  expect(server.list('travelRequests')).toMatchObject([{ purpose: 'Trade fair', status: 'draft' }]);
  expect(device.getDraftState('trip', 'trip').location).toBe('server');
  expect(device.storage.listKeys('/drafts/')).toEqual([]);
});

test('text that was synced just before a kill is there at an offline start', async () => {
  const device = await startDevice();
  await savePurpose(device, 'Trade fair');
  await advanceTime(1000);
  expect(device.storage.listKeys('/drafts/')).toEqual([]);
  device.setNetwork('disconnected');
  await device.restart();

  expect(device.getItem('trip', 'trip').purpose).toBe('Trade fair');
});

test('an editor that is opened and left untouched leaves no draft', async () => {
  const device = await startDevice();
  device.commands.beginEditing('trip', 'trip')();
  await advanceTime();

  expect(device.getDraftState('trip', 'trip').location).toBe('none');
  expect(server.list('travelRequests')).toEqual([]);
});

test('saving unchanged content writes nothing', async () => {
  server.put('travelRequests', buildTrip(employee, { id: 'trip', purpose: 'Trade fair' }));
  const device = await startDevice();
  await savePurpose(device, 'Trade fair');

  expect(device.getDraftState('trip', 'trip').location).toBe('server');
});

test('a burst of keystrokes becomes one write to the server', async () => {
  const device = await startDevice();
  await Promise.all(['T', 'Tr', 'Tra'].map((text) => savePurpose(device, text)));
  await advanceTime();

  expect(server.get('travelRequests', 'trip')).toMatchObject({ purpose: 'Tra', revision: 1 });
});

test('continuous typing reaches the server without a conflict', async () => {
  const device = await startDevice();
  device.commands.beginEditing('trip', 'trip');
  for (let length = 1; length <= 30; length += 1) {
    await savePurpose(device, 'x'.repeat(length));
    await advanceTime(170);
  }
  await advanceTime();

  expect(server.get('travelRequests', 'trip').purpose).toBe('x'.repeat(30));
  expect(device.getDraftState('trip', 'trip')).toEqual({
    location: 'server',
    hasSaveFailed: false,
  });
});

test('a keystroke during a write to the server is sent afterwards', async () => {
  const device = await startDevice();
  const notify = jest.fn().mockImplementationOnce(() => savePurpose(device, 'Second'));
  server.listeners.add({ collection: 'travelRequests', notify });
  await savePurpose(device, 'First');
  await advanceTime(3000);

  expect(server.get('travelRequests', 'trip')).toMatchObject({ purpose: 'Second', revision: 2 });
});

test('the typed values stay when a refresh arrives', async () => {
  server.put('travelRequests', buildTrip(employee, { id: 'trip' }));
  const device = await startDevice();
  device.commands.beginEditing('trip', 'trip');
  device.network.injectOnce('transact:travelRequests', 'failure');
  await savePurpose(device, 'Typed');
  await device.commands.refresh();
  await advanceTime();

  expect(device.getItem('trip', 'trip').purpose).toBe('Typed');
});

test('a lost reply to an own write is no conflict, even after more typing and a restart', async () => {
  const device = await startDevice();
  device.network.injectOnce('transact:travelRequests', 'lostReply');
  await savePurpose(device, 'First');
  await advanceTime();
  await savePurpose(device, 'Second');
  expect(device.getDraftState('trip', 'trip').conflict).toBeUndefined();
  await device.restart();
  await advanceTime();

  expect(server.list('travelRequests')).toMatchObject([{ purpose: 'Second', revision: 2 }]);
});

test('a failed write to the server is retried without the user', async () => {
  const device = await startDevice();
  device.network.injectOnce('transact:travelRequests', 'failure');
  await savePurpose(device, 'Trade fair');
  await advanceTime(7000);

  expect(server.get('travelRequests', 'trip').purpose).toBe('Trade fair');
});

test('text above the length limit stays on the device', async () => {
  const device = await startDevice();
  await savePurpose(device, 'x'.repeat(201));
  await advanceTime();
  await device.restart();

  expect(server.list('travelRequests')).toEqual([]);
  expect(device.getItem('trip', 'trip').purpose).toHaveLength(201);
});

test('fields that the owner may not write are left out of a draft', async () => {
  const device = await startDevice();
  await device.commands.saveDraft('trip', 'trip', buildTrip(employee, { status: 'approved' }));

  expect(device.getItem('trip', 'trip')).toMatchObject({ id: 'trip', status: 'draft' });
});
