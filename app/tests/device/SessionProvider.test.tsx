import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { createAuthController } from '../../data/auth/authController';
import { useTrips } from '../../data/hooks/items';
import { useCommands } from '../../data/hooks/session';
import { SessionProvider } from '../../data/SessionProvider';
import { SIGNED_IN_USER_KEY } from '../../data/storage/keys';
import { buildTrip, buildTripContent, buildUser } from '../data/support/records';
import { createMemoryBackend, MemoryServer } from '../support/memoryBackend';

const user = buildUser('employee');
let server;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new MemoryServer();
  server.put('users', user);
  server.put('travelRequests', buildTrip(user, { purpose: 'Cached' }));
  await AsyncStorage.clear();
  await AsyncStorage.setItem(SIGNED_IN_USER_KEY, JSON.stringify(user));
});

async function launchSession(
  loadServices = async () => ({ backend: createMemoryBackend(server, user) }),
) {
  const auth = createAuthController(loadServices);
  await jest.advanceTimersByTimeAsync(0);
  const wrapper = ({ children }) => (
    <SessionProvider auth={auth} user={user} fallback={null}>
      {children}
    </SessionProvider>
  );
  const app = renderHook(() => ({ trips: useTrips({}), commands: useCommands() }), { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(500));
  return app;
}

test('drafts and cached trips show while the services are still loading', async () => {
  const { result, unmount } = await launchSession();
  const content = buildTripContent({ purpose: 'Typed' });
  await act(() => result.current.commands.saveDraft('trip', 'draft', content));
  unmount();

  const { trips } = (await launchSession(() => new Promise(() => undefined))).result.current;
  expect(trips.items).toMatchObject([{ purpose: 'Typed' }, { purpose: 'Cached' }]);
});

test('unmounting stops every listener', async () => {
  const { unmount } = await launchSession();
  expect(server.listeners.size).toBeGreaterThan(0);
  unmount();
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listeners.size).toBe(0);
});
