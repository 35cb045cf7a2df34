import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  admin,
  employee,
  enterText,
  flushTimers,
  launchApp,
  openTab,
  pressControl,
} from './support/launchApp';

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushTimers();
}

test('Back on the code step returns to the email step', async () => {
  await launchApp(undefined);
  await enterText('Organization email', employee.email);
  await pressControl('Continue');
  await pressHardwareBack();

  expect(screen.getByLabelText('Organization email')).toHaveDisplayValue(employee.email);
});

test('Back closes an editor and keeps what was typed', async () => {
  await launchApp(employee);
  await pressControl('New trip');
  await enterText('Destination city', 'Oslo');
  await pressHardwareBack();

  expect(screen.getByRole('button', { name: /Oslo/ })).toBeOnTheScreen();
});

test('Back on a user form with unsaved input asks first', async () => {
  await launchApp(admin);
  await openTab('Profile');
  await pressControl('Users');
  await pressControl('New user');
  await enterText('Full name', 'Lena Berg');
  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('Back on another tab returns to Trips', async () => {
  await launchApp(employee);
  await openTab('Inbox');
  await pressHardwareBack();

  expect(screen.getByRole('tab', { name: 'Trips' })).toBeSelected();
});
