import { buildDocument, buildExpenseContent, decodeText } from './support/records';
import {
  advanceTime,
  approver,
  getFailureReason,
  mountAttachments,
  reconnectDevice,
  server,
  startDevice,
  startOfflineDevice,
} from './support/scenario';

async function attachDocuments(device, ...texts) {
  await device.commands.saveDraft('expense', 'expense', buildExpenseContent());
  for (const text of texts) await device.commands.addAttachment('expense', buildDocument(text));
  const getAttachments = mountAttachments(device, 'expense');
  await advanceTime();
  return () => getAttachments().items;
}

async function attachWithFailedUpload(...texts) {
  const device = await startDevice();
  device.network.injectOnce('put', 'failure');
  return { device, listAttachments: await attachDocuments(device, ...texts) };
}

function listStoredTexts() {
  return [...server.files.values()].map(decodeText);
}

test('a file attached offline survives a kill and is uploaded once', async () => {
  const device = await startOfflineDevice();
  await attachDocuments(device, 'taxi');
  await device.restart();
  await reconnectDevice(device);

  expect(server.list('attachments')).toMatchObject([{ expense_id: 'expense', uploaded: true }]);
  expect(listStoredTexts()).toEqual(['taxi']);
  expect(device.network.requestCounts.put).toBe(1);
});

test('an unsent file is a copy under a relative name, independent of the picker', async () => {
  const device = await startOfflineDevice();
  const [{ id }] = (await attachDocuments(device, 'taxi'))();

  expect(decodeText(device.storage.files.get(`employee/unsent/${id}`))).toBe('taxi');
});

test('documents keep the order in which they were added', async () => {
  const device = await startDevice();
  const texts = ['one', 'two', 'three', 'four', 'five'];
  const listAttachments = await attachDocuments(device, ...texts);

  const contents = await Promise.all(listAttachments().map(device.commands.readAttachment));
  expect(contents.map(decodeText)).toEqual(texts);
});

test('a failed upload is marked, and does not hold up the next one', async () => {
  const { listAttachments } = await attachWithFailedUpload('taxi', 'hotel');

  expect(listAttachments()).toMatchObject([{ state: 'failed' }, { state: 'uploaded' }]);
});

test('a failed upload is retried without the user', async () => {
  const { listAttachments } = await attachWithFailedUpload('taxi');
  await advanceTime(5000);

  expect(listAttachments()).toMatchObject([{ state: 'uploaded' }]);
});

test('tapping Retry as the automatic retry starts gives one attachment', async () => {
  const { device, listAttachments } = await attachWithFailedUpload('taxi');
  device.setNetwork('disconnected');
  device.setNetwork('up');
  device.commands.retryAttachment('expense', listAttachments()[0].id);
  await advanceTime();

  expect(server.list('attachments')).toHaveLength(1);
  expect(device.network.requestCounts.put).toBe(1);
});

test.each(['transact:attachments', 'put'])(
  'a lost reply to %s gives one attachment',
  async (step) => {
    const device = await startDevice();
    device.network.injectOnce(step, 'lostReply');
    await attachDocuments(device, 'taxi');
    await advanceTime(5000);

    expect(server.list('attachments')).toMatchObject([{ uploaded: true }]);
    expect(listStoredTexts()).toEqual(['taxi']);
  },
);

test('an upload that never answers times out', async () => {
  const mediaStore = { ...server.mediaStore, put: () => new Promise(() => undefined) };
  const listAttachments = await attachDocuments(
    await startDevice(undefined, { mediaStore }),
    'taxi',
  );
  expect(listAttachments()).toMatchObject([{ state: 'uploading' }]);
  await advanceTime(20_000);

  expect(listAttachments()).toMatchObject([{ state: 'failed' }]);
});

test('a file whose bytes are gone is marked as lost, not as failed', async () => {
  const device = await startOfflineDevice();
  const listAttachments = await attachDocuments(device, 'taxi');
  device.storage.files.clear();
  await reconnectDevice(device);

  expect(listAttachments()).toMatchObject([{ state: 'lost' }]);
  expect(server.list('attachments')).toEqual([]);
});

test('a file that another device has not uploaded yet is marked as elsewhere', async () => {
  const otherDevice = await startDevice();
  const getAttachments = mountAttachments(otherDevice, 'expense');
  await attachWithFailedUpload('taxi');

  expect(getAttachments().items).toMatchObject([{ state: 'elsewhere' }]);
});

test('a document removed offline disappears at once, and from the server later', async () => {
  const device = await startDevice();
  const listAttachments = await attachDocuments(device, 'taxi', 'hotel');
  device.setNetwork('disconnected');
  await device.commands.removeAttachment('expense', listAttachments()[0].id);
  expect(listAttachments()).toHaveLength(1);
  await device.restart();
  await reconnectDevice(device);

  expect(server.list('attachments')).toHaveLength(1);
  expect(listStoredTexts()).toEqual(['hotel']);
});

test('a document removed during its upload does not stay on the server', async () => {
  const put = async (expenseId, file) => {
    await device.commands.removeAttachment(expenseId, file.id);
    return server.mediaStore.put(expenseId, file);
  };
  const device = await startDevice(undefined, { mediaStore: { ...server.mediaStore, put } });
  const listAttachments = await attachDocuments(device, 'taxi');

  expect([...listAttachments(), ...server.list('attachments'), ...server.files]).toEqual([]);
});

test('concurrent and later reads of a document share one download', async () => {
  await attachDocuments(await startDevice(), 'taxi');
  const device = await startDevice();
  const [attachment] = (await attachDocuments(device))();
  const read = () => device.commands.readAttachment(attachment);
  await Promise.all([read(), read()]);

  expect(decodeText(await read())).toBe('taxi');
  expect(device.network.requestCounts.get).toBe(1);
});

test('an uploaded document can be read offline after a restart', async () => {
  const device = await startDevice();
  const [attachment] = (await attachDocuments(device, 'taxi'))();
  device.setNetwork('disconnected');
  await device.restart();

  expect(decodeText(await device.commands.readAttachment(attachment))).toBe('taxi');
});

test('cached documents take at most 50 MB', async () => {
  const device = await startDevice();
  await attachDocuments(device);
  const document = { mime: 'application/pdf', bytes: new Uint8Array(10 * 1024 * 1024) };
  for (let index = 0; index < 8; index += 1)
    await device.commands.addAttachment('expense', document);
  await advanceTime();

  expect(server.files.size).toBe(8);
  expect(device.storage.files.size).toBe(5);
});

describe('without a MediaStore', () => {
  test('files stay on the device', async () => {
    const device = await startDevice(undefined, { mediaStore: undefined });
    const listAttachments = await attachDocuments(device, 'taxi');

    expect(listAttachments()).toMatchObject([{ state: 'waiting' }]);
    expect(server.list('attachments')).toEqual([]);
  });

  test('Submit fails with media_store_missing', async () => {
    const device = await startDevice(undefined, { mediaStore: undefined });
    await attachDocuments(device, 'taxi');

    const submission = device.commands.submitItem('expense', 'expense');
    expect(await getFailureReason(submission)).toBe('media_store_missing');
  });
});

test("a reviewer's cached documents are not shown online until the server confirms them", async () => {
  await attachDocuments(await startDevice(), 'taxi');
  const reviewerDevice = await startDevice(approver);
  const getAttachments = mountAttachments(reviewerDevice, 'expense');
  await advanceTime();
  expect(getAttachments().items).toHaveLength(1);
  getAttachments.unmount();

  expect(mountAttachments(reviewerDevice, 'expense')()).toMatchObject({
    items: [],
    status: 'loading',
  });
});

test('removing a document whose record another device deleted removes its file too', async () => {
  const device = await startDevice();
  device.network.injectOnce('put', 'lostReply');
  const [{ id }] = (await attachDocuments(device, 'taxi'))();
  server.delete('attachments', id);
  await device.commands.removeAttachment('expense', id);
  await advanceTime();

  expect(listStoredTexts()).toEqual([]);
});

test('a file stored just as another device discards its expense does not stay on the server', async () => {
  const device = await startDevice();
  device.network.injectOnce('put', 'lostReply');
  const [{ id }] = (await attachDocuments(device, 'taxi'))();
  server.delete('attachments', id);
  server.delete('expenses', 'expense');
  await advanceTime(10_000);

  expect(listStoredTexts()).toEqual([]);
});

test('the record of an unfinished upload goes with its discarded expense', async () => {
  await attachWithFailedUpload('taxi');
  server.delete('expenses', 'expense');
  await advanceTime(10_000);

  expect(server.list('attachments')).toEqual([]);
});
