import './mockModules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { summarizeTrip } from '@waystamp/domain/items';
import { getPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { createApp } from '../../../createApp';
import { createAuthStorage } from '../../../data/auth/authStorage';
import '../../../navigation/SignedInApp';
import { buildExpense, buildTrip, buildUser, getFutureDate } from '../../data/support/records';
import { createMemoryBackend, MemoryServer } from '../../support/memoryBackend';

export const admin = buildUser('admin', {
  full_name: 'Amira Haddad',
  role: 'admin',
  approval_scope: ['Sales'],
});
export const employee = buildUser('employee', { full_name: 'Maya Okafor' });
export const approvedTrip = buildTrip(employee, {
  status: 'approved',
  start_date: getFutureDate(-1),
});
const pendingExpense = buildExpense(employee, {
  status: 'submitted',
  submitted_at: Date.now(),
  owner_name: employee.full_name,
  reviewer_ids: [admin.id],
  category_id: 'meals',
  category_name: 'Meals',
  trip_id: approvedTrip.id,
  trip_summary: summarizeTrip(approvedTrip),
});

// React Native loads components lazily, so with a cold cache a test includes their transformation.
jest.setTimeout(120_000);

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  await AsyncStorage.clear();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

export function createServer() {
  const server = new MemoryServer();
  server.put('users', admin, employee);
  server.put('categories', {
    id: 'meals',
    org_id: admin.org_id,
    name: 'Meals',
    daily_limit: 60,
    active: true,
  });
  server.put('travelRequests', approvedTrip);
  server.put('expenses', pendingExpense);
  return server;
}

export function flushTimers() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Starts the whole app, with `user`'s sign-in stored on the device unless it is undefined. */
export async function launchApp(user, { server = createServer(), ...services } = {}) {
  if (user) await createAuthStorage(AsyncStorage).writeUser(user);
  const App = createApp(async () => ({
    backend: createMemoryBackend(server, user),
    mediaStore: server.mediaStore,
    ...services,
  }));
  await renderAsync(<App />);
  await flushTimers();
  return server;
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushTimers();
}

export async function enterText(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await flushTimers();
}

export function openTab(name) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}
