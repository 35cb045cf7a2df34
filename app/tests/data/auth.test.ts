import { createAuthController } from '../../data/auth/authController';
import { FailureError } from '../../data/failure';
import { SIGNED_IN_USER_KEY } from '../../data/storage/keys';
import { createMemoryBackend } from '../support/memoryBackend';
import { MemoryStorage } from './support/memoryStorage';
import { buildTripContent } from './support/records';
import {
  advanceTime,
  colleague,
  employee,
  getFailureReason,
  server,
  signIn,
  startDevice,
} from './support/scenario';

function getAuthState(device) {
  return device.auth.store.getState();
}

test('a restart restores the user without loading the services', async () => {
  const { storage } = await startDevice();
  const loadServices = jest.fn();
  const auth = createAuthController(loadServices, storage);
  await advanceTime(0);

  expect(auth.store.getState()).toEqual({ status: 'signedIn', user: employee });
  expect(loadServices).not.toHaveBeenCalled();
});

test('a sign-out in another browser tab while Auth starts ends the restored session', async () => {
  const { storage } = await startDevice();
  const auth = createAuthController(
    async () => ({ backend: createMemoryBackend(server, employee) }),
    storage,
  );
  await advanceTime(0);
  await storage.removeItem(SIGNED_IN_USER_KEY);
  await auth.loadServices();
  await advanceTime(0);

  expect(auth.store.getState().status).toBe('signedOut');
});

test('a damaged stored user leads to Sign-in', async () => {
  const device = await startDevice();
  device.storage.entries.set('waystamp/v1/signedInUser', '{"id":');
  await device.restart();

  expect(getAuthState(device)).toEqual({ status: 'signedOut' });
});

test('a device that has signed in before sends its token, however the address is typed', async () => {
  const device = await startDevice();
  await device.signOut();
  const handler = jest.spyOn(server.handlers, 'requestSignInCode');
  await device.auth.requestCode(' Employee@Example.com ');

  const [input] = handler.mock.calls[0];
  expect(input).toEqual({ email: employee.email, deviceToken: 'token-of-employee' });
});

test('a code request that never answers fails as unreachable', async () => {
  const device = await startDevice();
  await device.signOut();
  device.setNetwork('hanging');
  const reason = getFailureReason(device.auth.requestCode(employee.email));
  await advanceTime(20_000);

  expect(await reason).toBe('unreachable');
});

test('services that failed to download are requested again', async () => {
  const loadServices = jest.fn().mockRejectedValueOnce(new Error('Failed to fetch'));
  loadServices.mockResolvedValue({ backend: createMemoryBackend(server) });
  const auth = createAuthController(loadServices, new MemoryStorage());

  expect(await getFailureReason(auth.requestCode(employee.email))).toBe('unreachable');
  expect(await auth.requestCode(employee.email)).toHaveProperty('challengeId');
});

test('a change to the own user record shows live, and at the next offline start', async () => {
  const device = await startDevice();
  server.update('users', employee.id, { department: 'Finance' });
  await advanceTime();
  expect(device.state.user.department).toBe('Finance');
  device.setNetwork('disconnected');
  await device.restart();

  expect(device.state.user.department).toBe('Finance');
});

test.each([
  ['inactive', { active: false }],
  ['session_ended', { session_version: 2 }],
])('a refused listener signs the user out with the reason %s', async (reason, fields) => {
  const device = await startDevice();
  server.update('users', employee.id, fields);
  await advanceTime(0);

  expect(getAuthState(device)).toEqual({ status: 'signedOut', reason });
});

test.each([
  ['a refresh', (device) => device.commands.refresh()],
  ['a return to the foreground', (device) => device.setForeground(true)],
  ['any callable', (device) => getFailureReason(device.commands.callServer('requestDeletion', {}))],
])('%s signs a deactivated user out', async (_trigger, trigger) => {
  const device = await startDevice();
  server.listeners.clear();
  server.update('users', employee.id, { active: false });
  await trigger(device);
  await advanceTime(0);

  expect(getAuthState(device)).toEqual({ status: 'signedOut', reason: 'inactive' });
});

test.each(['unauthenticated', 'forbidden', 'unreachable', 'unexpected'] as const)(
  'the failure %s does not sign the user out',
  async (reason) => {
    const device = await startDevice();
    server.handlers.checkSession = () => Promise.reject(new FailureError({ reason }));
    await device.commands.refresh();

    expect(getAuthState(device).status).toBe('signedIn');
  },
);

test('the user is signed out when Auth has no user', async () => {
  const device = await startDevice();
  await device.services.backend.signOut();
  await advanceTime(0);

  expect(getAuthState(device)).toEqual({ status: 'signedOut', reason: 'session_ended' });
});

test('the user is signed out when another tab signs someone else in', async () => {
  const device = await startDevice();
  await device.services.backend.signIn(colleague.id);
  await advanceTime(0);

  expect(getAuthState(device).status).toBe('signedOut');
});

test('typing survives an expired sign-in', async () => {
  const device = await startDevice();
  await device.commands.saveDraft('trip', 'trip', buildTripContent({ purpose: 'Typed' }));
  server.update('users', employee.id, { session_version: 2 });
  await advanceTime();
  expect(server.list('travelRequests')).toEqual([]);
  await signIn(device, employee);

  expect(server.list('travelRequests')).toMatchObject([{ purpose: 'Typed' }]);
});

test('a retry after Auth failed does not spend the code again', async () => {
  const backend = createMemoryBackend(server);
  jest.spyOn(backend, 'signIn').mockRejectedValueOnce(new FailureError({ reason: 'unreachable' }));
  const handler = jest.spyOn(server.handlers, 'verifySignInCode');
  const auth = createAuthController(async () => ({ backend }), new MemoryStorage());
  const { challengeId } = await auth.requestCode(employee.email);
  const verifyCode = () => auth.verifyCode(challengeId, server.mailedCodes.get(employee.email));
  await verifyCode().catch(verifyCode);

  expect(auth.store.getState().status).toBe('signedIn');
  expect(handler).toHaveBeenCalledTimes(1);
});
