import { createCountsView } from '../../data/views/countsView';
import { buildExpense, buildNotification, buildTrip, buildTripContent } from './support/records';
import {
  admin,
  advanceTime,
  employee,
  reconnectDevice,
  server,
  startDevice,
  startOfflineDevice,
} from './support/scenario';
import { seedLargeHistory } from './support/seedLargeHistory';

function mountCounts(device) {
  return device.mount(createCountsView(device.session));
}

function addDraftExpenseOfCancelledTrip(user) {
  const trip = buildTrip(user, { status: 'cancelled', start_date: '2030-01-01' });
  server.put('travelRequests', trip);
  server.put('expenses', buildExpense(user, { trip_id: trip.id, spent_on: '2001-01-01' }));
}

describe('with a short history', () => {
  test('the counts need no count query', async () => {
    server.put('travelRequests', buildTrip(employee), buildTrip(employee, { status: 'submitted' }));
    const device = await startDevice();

    expect(mountCounts(device)()).toMatchObject({ drafts: 1, pending: 1, unread: 0 });
    expect(device.network.requestCounts.countRecords).toBeUndefined();
  });

  test('a draft expense of a cancelled trip is not counted', async () => {
    addDraftExpenseOfCancelledTrip(employee);

    expect(mountCounts(await startDevice())().drafts).toBe(0);
  });

  test('a notification read offline is counted at once and sent after a restart', async () => {
    server.put('notifications', buildNotification(employee, { id: 'notification' }));
    const device = await startOfflineDevice();
    device.commands.markNotificationRead('notification');
    expect(mountCounts(device)().unread).toBe(0);
    await device.restart();
    await reconnectDevice(device);

    expect(server.get('notifications', 'notification').read).toBe(true);
  });
});

describe('with 2,000 of everything', () => {
  const expectedCounts = {
    drafts: 1000,
    pending: 1000,
    unread: 2000,
    waitingTrips: 2000,
    waitingExpenses: 2000,
  };

  beforeEach(() => {
    seedLargeHistory(server, admin);
  });

  test('the counts are true', async () => {
    expect(mountCounts(await startDevice(admin))()).toEqual(expectedCounts);
  });

  test('the counts survive an offline start', async () => {
    const device = await startOfflineDevice(admin);
    await device.restart();

    expect(mountCounts(device)()).toEqual(expectedCounts);
  });

  test('a submission beyond the loaded page of the queue is counted', async () => {
    const getCounts = mountCounts(await startDevice(admin));
    const fields = { status: 'submitted', reviewer_ids: [admin.id], submitted_at: Date.now() };
    server.put('expenses', buildExpense(employee, fields));
    await advanceTime();

    expect(getCounts().waitingExpenses).toBe(2001);
  });

  test('a new draft is counted once at every moment of its sync', async () => {
    const device = await startOfflineDevice(admin);
    const getCounts = mountCounts(device);
    await device.commands.saveDraft('trip', 'trip', buildTripContent());
    const draftCounts = new Set();
    device.session.store.subscribe(() => draftCounts.add(getCounts().drafts));
    await reconnectDevice(device);

    expect([...draftCounts]).toEqual([1001]);
  });

  test('a draft expense of a cancelled trip is not counted', async () => {
    addDraftExpenseOfCancelledTrip(admin);

    expect(mountCounts(await startDevice(admin))().drafts).toBe(1000);
  });

  test('Mark all read covers notifications that were never loaded', async () => {
    const device = await startDevice(admin);
    await device.commands.markAllNotificationsRead();
    await advanceTime();

    expect(server.list('notifications').filter(({ read }) => !read)).toEqual([]);
    expect(mountCounts(device)().unread).toBe(0);
  });
});
