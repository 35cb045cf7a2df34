import type { User } from '@waystamp/domain/records';
import type { Services } from '../../../data/services';
import { createAttachmentsView } from '../../../data/views/attachmentsView';
import { createListView } from '../../../data/views/listView';
import { createMemoryBackend, MemoryServer } from '../../support/memoryBackend';
import { buildUser } from './records';
import { TestDevice } from './testDevice';

/** Importing this module gives each test fake timers and a new `server` with these users. */

export const approver = buildUser('approver', { role: 'approver', approval_scope: ['Sales'] });
export const admin = buildUser('admin', { role: 'admin', approval_scope: ['Sales'] });
export const employee = buildUser('employee', { approver_id: approver.id });
export const colleague = buildUser('colleague');

export let server: MemoryServer;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-01T12:00:00Z') });
  server = new MemoryServer();
  server.put('users', approver, admin, employee, colleague);
});

afterEach(() => {
  jest.clearAllTimers();
});

/** The default covers the typing, recount and cache write delays, but no retry delay. */
export function advanceTime(durationMs = 2000): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function signIn(device: TestDevice, user: User): Promise<void> {
  await device.signIn(user.email, () => server.mailedCodes.get(user.email));
  await advanceTime();
}

export async function startDevice(
  user = employee,
  services: Partial<Services> = {},
): Promise<TestDevice> {
  const device = new TestDevice({
    backend: createMemoryBackend(server),
    mediaStore: server.mediaStore,
    pushGateway: undefined,
    ...services,
  });
  await device.start();
  await signIn(device, user);
  return device;
}

export async function startOfflineDevice(user = employee): Promise<TestDevice> {
  const device = await startDevice(user);
  device.setNetwork('disconnected');
  return device;
}

export async function reconnectDevice(device: TestDevice): Promise<void> {
  device.setNetwork('up');
  await advanceTime();
}

export function mountList(device: TestDevice, selectQueries): ReturnType<TestDevice['mount']> {
  const queries = [selectQueries(device.session.queries)].flat();
  return device.mount(createListView(device.session, queries));
}

export function mountAttachments(device: TestDevice, id: string): ReturnType<TestDevice['mount']> {
  return device.mount(createAttachmentsView(device.session, { id, owner_id: employee.id }));
}

/** Resolves to the failure reason of `command`, or to undefined if it succeeds. */
export function getFailureReason(command: Promise<unknown>): Promise<string | undefined> {
  return command.then(
    () => undefined,
    (error) => error.failure.reason,
  );
}
