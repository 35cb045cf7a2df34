import { buildDocument, buildExpenseContent, buildTrip, buildTripContent } from './support/records';
import {
  admin,
  advanceTime,
  approver,
  employee,
  getFailureReason,
  mountList,
  reconnectDevice,
  server,
  startDevice,
  startOfflineDevice,
} from './support/scenario';

async function startWithTripDraft(fields = {}) {
  const device = await startDevice();
  await device.commands.saveDraft('trip', 'trip', buildTripContent(fields));
  return device;
}

function listActions() {
  return server.get('travelRequests', 'trip').timeline.map(({ action }) => action);
}

describe('submitting a trip', () => {
  test('sends the latest text first', async () => {
    const device = await startWithTripDraft({ purpose: 'Typed last' });

    const trip = await device.commands.submitItem('trip', 'trip');
    expect(trip).toMatchObject({ status: 'submitted', purpose: 'Typed last' });
    expect(device.getItem('trip', 'trip')).toEqual(trip);
  });

  test('twice at once makes one call', async () => {
    const device = await startWithTripDraft();
    await Promise.all([1, 2].map(() => device.commands.submitItem('trip', 'trip')));

    expect(device.network.requestCounts.transitionItem).toBe(1);
  });

  test('again after a lost reply succeeds, with one timeline row', async () => {
    const device = await startWithTripDraft();
    device.network.injectOnce('transitionItem', 'lostReply');
    expect(await getFailureReason(device.commands.submitItem('trip', 'trip'))).toBe('unreachable');

    expect((await device.commands.submitItem('trip', 'trip')).status).toBe('submitted');
    expect(listActions()).toEqual(['submit']);
  });

  test('again after a restart reuses the request id', async () => {
    const device = await startWithTripDraft();
    await advanceTime();
    const handler = jest.spyOn(server.handlers, 'transitionItem');
    handler.mockRejectedValueOnce(new Error('Gateway timeout'));
    await getFailureReason(device.commands.submitItem('trip', 'trip'));
    await device.restart();
    await device.commands.submitItem('trip', 'trip');

    const [first, second] = handler.mock.calls.map(([input]) => input.requestId);
    expect(second).toBe(first);
  });

  test('offline fails at once and is not queued', async () => {
    const device = await startWithTripDraft();
    device.setNetwork('disconnected');
    expect(await getFailureReason(device.commands.submitItem('trip', 'trip'))).toBe('unreachable');
    await reconnectDevice(device);

    expect(server.get('travelRequests', 'trip').status).toBe('draft');
  });

  test('with text above the limit names the field', async () => {
    const device = await startWithTripDraft({ notes: 'x'.repeat(2001) });

    await expect(device.commands.submitItem('trip', 'trip')).rejects.toMatchObject({
      failure: { reason: 'invalid_item', fieldErrors: { notes: 'Use at most 2,000 characters.' } },
    });
  });

  test('does not pass over a return that the user has not seen', async () => {
    const device = await startWithTripDraft();
    server.listeners.clear();
    device.network.injectOnce('transact:travelRequests', 'lostReply');
    await advanceTime();
    const timeline = [{ action: 'submit' }, { action: 'return' }];
    server.update('travelRequests', 'trip', { status: 'returned', revision: 3, timeline });

    const submission = device.commands.submitItem('trip', 'trip');
    expect(await getFailureReason(submission)).toBe('stale_revision');
  });

  test('from an editor does not submit text that the editor never showed', async () => {
    const device = await startWithTripDraft();
    await advanceTime();
    device.commands.beginEditing('trip', 'trip');
    server.update('travelRequests', 'trip', { purpose: 'Edited elsewhere', revision: 2 });
    await advanceTime();

    const submission = device.commands.submitItem('trip', 'trip');
    expect(await getFailureReason(submission)).toBe('stale_revision');
  });
});

test('a trip that is only on the device can be cancelled', async () => {
  const device = await startWithTripDraft();
  await device.commands.applyAction(device.getItem('trip', 'trip'), 'cancel', null);

  expect(listActions()).toEqual(['cancel']);
});

describe('an expense with an unsent receipt', () => {
  async function saveExpense(device) {
    const content = buildExpenseContent({ trip_id: 'trip', category_id: 'meals' });
    await device.commands.saveDraft('expense', 'expense', content);
    await device.commands.addAttachment('expense', buildDocument());
    return device.getItem('expense', 'expense');
  }

  beforeEach(() => {
    const { org_id } = employee;
    server.put('travelRequests', buildTrip(employee, { id: 'trip', status: 'approved' }));
    server.put('categories', {
      id: 'meals',
      org_id,
      name: 'Meals',
      daily_limit: null,
      active: true,
    });
  });

  test('has no submit errors', async () => {
    const device = await startDevice();

    expect(await device.commands.findSubmitErrors(await saveExpense(device))).toEqual({});
  });

  test('is submitted after the upload', async () => {
    const device = await startDevice();
    await saveExpense(device);
    await device.commands.submitItem('expense', 'expense');

    expect(server.list('attachments')).toMatchObject([{ uploaded: true }]);
  });

  test('stays a draft if the upload fails', async () => {
    const device = await startDevice();
    await saveExpense(device);
    device.network.injectOnce('put', 'failure');

    const submission = device.commands.submitItem('expense', 'expense');
    expect(await getFailureReason(submission)).toBe('upload_failed');
    expect(server.get('expenses', 'expense').status).toBe('draft');
  });

  test('asks for the receipt again if its bytes are gone', async () => {
    const device = await startOfflineDevice();
    const expense = await saveExpense(device);
    device.storage.files.clear();
    await reconnectDevice(device);

    expect((await device.commands.findSubmitErrors(expense)).documents).toMatch(/pick it again/);
  });
});

describe('a decision', () => {
  let trip;

  beforeEach(async () => {
    trip = await (await startWithTripDraft()).commands.submitItem('trip', 'trip');
  });

  test('leaves the queue when it resolves, before any listener reports it', async () => {
    const device = await startDevice(approver);
    const getQueue = mountList(device, (queries) => queries.reviewQueue('all'));
    server.listeners.clear();
    await device.commands.applyAction(trip, 'approve', null);

    expect(getQueue().items).toEqual([]);
  });

  test('that is repeated after a lost reply succeeds, with one timeline row', async () => {
    const device = await startDevice(approver);
    device.network.injectOnce('transitionItem', 'lostReply');
    await getFailureReason(device.commands.applyAction(trip, 'approve', null));
    await device.commands.applyAction(trip, 'approve', null);

    expect(listActions()).toEqual(['submit', 'approve']);
  });

  test('that is repeated with another comment does not report success', async () => {
    const device = await startDevice(approver);
    device.network.injectOnce('transitionItem', 'lostReply');
    await getFailureReason(device.commands.applyAction(trip, 'return', 'First'));

    const retry = device.commands.applyAction(trip, 'return', 'Second');
    expect(await getFailureReason(retry)).toBe('already_decided');
  });

  test('that comes second fails, and the store then holds the first', async () => {
    const [firstDevice, secondDevice] = [await startDevice(approver), await startDevice(admin)];
    server.listeners.clear();
    await firstDevice.commands.applyAction(trip, 'approve', null);

    const rejection = secondDevice.commands.applyAction(trip, 'reject', 'Too costly');
    expect(await getFailureReason(rejection)).toBe('already_decided');
    expect(secondDevice.getItem('trip', 'trip').status).toBe('approved');
  });
});
