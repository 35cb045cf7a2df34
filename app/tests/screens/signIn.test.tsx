import { screen } from '@testing-library/react-native';
import { FailureError } from '../../data/failure';
import { createServer, employee, enterText, launchApp, pressControl } from './support/launchApp';

async function requestCode(server = createServer()) {
  await launchApp(undefined, { server });
  await enterText('Organization email', ' Employee@Example.com ');
  await pressControl('Continue');
  return server;
}

test('the mailed code opens Home', async () => {
  const server = await requestCode();
  await enterText('Sign-in code', server.mailedCodes.get(employee.email));
  await pressControl('Sign in');

  expect(screen.getByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});

test('a code filled in one event is taken whole, with its leading zero', async () => {
  await requestCode();
  await enterText('Sign-in code', '0123 4567\n');

  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('0123 4567');
});

test('the code field asks for a number pad and one-time-code autofill', async () => {
  await requestCode();

  expect(screen.getByLabelText('Sign-in code').props).toMatchObject({
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
  });
});

test('a long code gets a keyboard with letters', async () => {
  const server = createServer();
  server.handlers.requestSignInCode = () => ({ challengeId: 'challenge', codeFormat: 'long' });
  await requestCode(server);

  expect(screen.getByLabelText('Sign-in code').props.inputMode).toBeUndefined();
});

test.each([
  [
    { reason: 'mail_failed' },
    'The email could not be sent. Try again, or contact your administrator.',
  ],
  [
    { reason: 'rate_limited', retryAfterSeconds: 610 },
    'Too many attempts. Try again in 11 minutes.',
  ],
])('the failure %j reads "%s"', async (failure, expectedMessage) => {
  const server = createServer();
  server.handlers.requestSignInCode = () => Promise.reject(new FailureError(failure));
  await requestCode(server);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
