import { buildDocument, buildExpenseContent, buildTripContent } from './support/records';
import {
  advanceTime,
  employee,
  getFailureReason,
  reconnectDevice,
  server,
  startDevice,
} from './support/scenario';

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Starts the upload of a 5 MB file, whose first attempt takes `durationMs`. */
async function startSlowUpload(durationMs) {
  const put = jest.fn(server.mediaStore.put);
  put.mockImplementationOnce((...input) =>
    sleep(durationMs).then(() => server.mediaStore.put(...input)),
  );
  const device = await startDevice(employee, { mediaStore: { ...server.mediaStore, put } });
  await device.commands.saveDraft('expense', 'expense', buildExpenseContent());
  await device.commands.addAttachment('expense', {
    ...buildDocument(),
    bytes: new Uint8Array(5e6),
  });
  await advanceTime();
  return device;
}

test('an upload that starves the probes is sent once', async () => {
  const device = await startSlowUpload(100_000);
  device.setNetwork('hanging');
  await advanceTime(97_999);
  expect(device.state.isOnline).toBe(false);
  await reconnectDevice(device);

  expect(server.list('attachments')).toMatchObject([{ uploaded: true }]);
  expect(device.network.requestCounts.put).toBe(1);
});

test('an upload that hung during an outage starts again on reconnection', async () => {
  const device = await startSlowUpload(1e9);
  device.setNetwork('hanging');
  await advanceTime(70_000);
  await reconnectDevice(device);

  expect(server.list('attachments')).toMatchObject([{ uploaded: true }]);
});

test('a hung upload does not hold up another item', async () => {
  const device = await startSlowUpload(1e9);
  await device.commands.saveDraft('trip', 'trip', buildTripContent());
  await advanceTime();

  expect(server.list('travelRequests')).toHaveLength(1);
});

test('text typed after Submit, while a file uploads, is not submitted', async () => {
  const device = await startSlowUpload(5000);
  const reason = getFailureReason(device.commands.submitItem('expense', 'expense'));
  await advanceTime(100);
  await device.commands.saveDraft('expense', 'expense', buildExpenseContent({ amount: 1 }));
  await advanceTime(5000);

  expect(await reason).toBe('stale_revision');
  expect(server.get('expenses', 'expense').status).toBe('draft');
});
