import { createMemoryBackend } from '../support/memoryBackend';
import { buildTrip } from './support/records';
import {
  advanceTime,
  employee,
  getFailureReason,
  reconnectDevice,
  server,
  startDevice,
  startOfflineDevice,
} from './support/scenario';

test('losing the network counts as offline at once', async () => {
  expect((await startOfflineDevice()).state.isOnline).toBe(false);
});

describe.each(['refused', 'hanging'] as const)('a network on which requests are %s', (mode) => {
  test('counts as offline after a start', async () => {
    const device = await startDevice();
    device.setNetwork(mode);
    await device.restart();
    await advanceTime(8000);

    expect(device.state.isOnline).toBe(false);
  });

  test('counts as offline when it begins in an idle session', async () => {
    const device = await startDevice();
    device.setNetwork(mode);
    await advanceTime(38_000);

    expect(device.state.isOnline).toBe(false);
  });

  test('fails a command within ten seconds', async () => {
    const device = await startDevice();
    device.setNetwork(mode);
    const reason = getFailureReason(device.commands.updateProfile({ phone: '555 0100' }));
    await advanceTime(10_000);

    expect(await reason).toBe('unreachable');
    expect(device.state.isOnline).toBe(false);
  });
});

test.each(['disconnected', 'refused', 'hanging'] as const)(
  'the device is online within two seconds of the end of a long %s period',
  async (mode) => {
    const device = await startDevice();
    device.setNetwork(mode);
    await advanceTime(120_000);
    device.setNetwork('up');
    await advanceTime(2000);

    expect(device.state.isOnline).toBe(true);
  },
);

test('a probe that hung before reconnection does not make the device offline again', async () => {
  const device = await startDevice();
  device.setNetwork('hanging');
  await advanceTime(60_000);
  await reconnectDevice(device);
  const onlineStates = new Set();
  device.session.store.subscribe(({ isOnline }) => onlineStates.add(isOnline));
  await advanceTime(20_000);

  expect(onlineStates).not.toContain(false);
});

test("reconnection restarts Firestore's network", async () => {
  const backend = {
    ...createMemoryBackend(server),
    restartNetwork: jest.fn(async () => undefined),
  };
  const device = await startDevice(employee, { backend });
  device.setNetwork('disconnected');
  await reconnectDevice(device);

  expect(backend.restartNetwork).toHaveBeenCalledTimes(1);
});

test('changes made elsewhere during an offline period arrive on reconnection', async () => {
  const device = await startOfflineDevice();
  server.put('travelRequests', buildTrip(employee, { id: 'trip' }));
  await reconnectDevice(device);

  expect(device.getItem('trip', 'trip')).toBeDefined();
});

test('a callable that never answers fails after twenty seconds', async () => {
  const device = await startDevice();
  server.handlers.requestDeletion = () => new Promise(() => undefined);
  const reason = getFailureReason(device.commands.callServer('requestDeletion', {}));
  await advanceTime(20_000);

  expect(await reason).toBe('unreachable');
});

test('the server is not probed while the app is in the background', async () => {
  const device = await startDevice();
  const probeCount = device.network.requestCounts.checkSession;
  device.setForeground(false);
  await advanceTime(300_000);

  expect(device.network.requestCounts.checkSession).toBe(probeCount);
});

test("today follows the server's clock when the device's is wrong", async () => {
  server.getNow = () => new Date(2027, 5, 15, 12).getTime();

  expect((await startDevice()).state.today).toBe('2027-06-15');
});

test('an announcement to a large organization may take minutes', async () => {
  const device = await startDevice();
  server.handlers.sendAnnouncement = () =>
    new Promise((resolve) => setTimeout(resolve, 300_000, { recipientCount: 4000 }));
  const reply = device.commands.callServer('sendAnnouncement', {});
  await advanceTime(300_000);

  expect(await reply).toEqual({ recipientCount: 4000 });
});

test('in a long outage the server is probed four times a minute', async () => {
  await startDevice();
  const handler = jest
    .spyOn(server.handlers, 'checkSession')
    .mockRejectedValue(new Error('Outage'));
  await advanceTime(300_000);
  handler.mockClear();
  await advanceTime(60_000);

  expect(handler).toHaveBeenCalledTimes(4);
});
