import { act, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import {
  admin,
  approvedTrip,
  employee,
  flushTimers,
  launchApp,
  openTab,
  pressControl,
} from './support/launchApp';

// A fresh install on Android 13 reports `denied`.
const UNDETERMINED = {
  status: Platform.select({ android: 'denied', ios: 'undetermined' }),
  granted: false,
  canAskAgain: true,
};
const DENIED = { status: 'denied', granted: false, canAskAgain: false };
const GRANTED = { status: 'granted', granted: true };

const message = {
  id: 'notification',
  user_id: employee.id,
  title: 'Trip approved',
  body: 'Lisbon',
  item_type: 'trip',
  item_id: approvedTrip.id,
};
const tapResponse = { notification: { request: { content: { data: message } } } };

async function launchWithGateway(user, permission, register = jest.fn(async () => {})) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  const pushGateway = {
    register,
    unregister: jest.fn(async () => {}),
    onReceive: jest.fn(() => jest.fn()),
  };
  await launchApp(user, { pushGateway });
  return pushGateway;
}

test('permission is not requested at launch', async () => {
  await launchWithGateway(admin, UNDETERMINED);

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('an approver is asked on opening the queue, and a grant registers the device', async () => {
  const gateway = await launchWithGateway(admin, UNDETERMINED);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  await openTab('Approvals');

  expect(gateway.register.mock.calls).toEqual([[admin.id]]);
});

test('only Android gets a channel, and it exists before any prompt', async () => {
  await launchWithGateway(admin, UNDETERMINED);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test.each([
  ['a denied permission', () => launchWithGateway(employee, DENIED)],
  [
    'a refused registration',
    () => launchWithGateway(employee, GRANTED, jest.fn().mockRejectedValue(new Error('refused'))),
  ],
  ['no gateway', () => launchApp(employee)],
])('with %s, Profile says "Push off"', async (_description, launch) => {
  await launch();
  await openTab('Profile');

  expect(screen.getByText('Push off')).toBeOnTheScreen();
});

test('after a final denial, the toggle opens the system settings', async () => {
  await launchWithGateway(employee, DENIED);
  await openTab('Profile');
  await pressControl('Notifications', 'switch');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a permission granted in the system settings takes effect on return to the app', async () => {
  const gateway = await launchWithGateway(employee, DENIED);
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(gateway.register.mock.calls).toEqual([[employee.id]]);
});

test('a received push is shown as a system notification', async () => {
  const gateway = await launchWithGateway(employee, GRANTED);
  gateway.onReceive.mock.lastCall[0](message);

  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Trip approved', body: 'Lisbon', data: message } }],
  ]);
});

test('a tap on a push opens its item', async () => {
  await launchWithGateway(employee, GRANTED);
  await act(async () =>
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapResponse),
  );
  await flushTimers();

  expect(screen.getByRole('heading', { name: 'Lisbon' })).toBeOnTheScreen();
});

test('a push tapped while the app was closed opens its item once the sign-in is restored', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
  await launchWithGateway(employee, GRANTED);

  expect(screen.getByRole('heading', { name: 'Lisbon' })).toBeOnTheScreen();
});

test('a tap on another user’s push opens nothing', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
  await launchWithGateway(admin, GRANTED);

  expect(screen.getByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});
