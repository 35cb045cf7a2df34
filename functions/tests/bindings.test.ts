import { contracts } from '@waystamp/domain/contracts';
import * as logger from 'firebase-functions/logger';
import * as deployedFunctions from '../src/index';
import { buildSignInMail } from '../src/mail/messages';
import { createSmtpMailer } from '../src/mail/smtpMailer';
import { trySendMail } from '../src/mail/trySendMail';
import { APP_URL, MAIL_FROM, requireSetting, SIGN_IN_HASH_KEY, SMTP_URL } from '../src/settings';

jest.mock('firebase-functions/logger');

afterEach(() => jest.restoreAllMocks());

test('the deployment has every callable and the daily job, and nothing else', () => {
  expect(Object.keys(deployedFunctions).sort()).toEqual(
    [...Object.keys(contracts), 'runDailyJobs'].sort(),
  );
});

// The emulator gives every secret to every function, so only the declarations show a missing one.
test('each function declares exactly the secrets that it uses', () => {
  const declarations = Object.entries(deployedFunctions).flatMap(([name, { __endpoint }]) =>
    // Without secrets the property is a sentinel object, which yields an empty array.
    Array.from(__endpoint.secretEnvironmentVariables, ({ key }) => `${name} ${key}`),
  );
  expect(declarations.sort()).toEqual([
    'createUser SMTP_URL',
    'requestSignInCode SIGN_IN_HASH_KEY',
    'requestSignInCode SMTP_URL',
    'resendWelcome SMTP_URL',
    'verifySignInCode SIGN_IN_HASH_KEY',
  ]);
});

test.each([SIGN_IN_HASH_KEY, SMTP_URL, MAIL_FROM, APP_URL])(
  'a missing $name is named',
  (setting) => {
    jest.replaceProperty(process, 'env', { [setting.name]: '' });
    expect(() => requireSetting(setting)).toThrow(`The setting ${setting.name} is missing`);
  },
);

test('a mail that fails for a missing setting logs its name', async () => {
  jest.replaceProperty(process, 'env', { SMTP_URL: '' });
  const mailer = createSmtpMailer(() => ({ url: requireSetting(SMTP_URL), from: 'a@example.com' }));
  await trySendMail(mailer, buildSignInMail('b@example.com', '01234567'));
  expect(logger.error).toHaveBeenCalledWith('Mail delivery failed', {
    cause: 'The setting SMTP_URL is missing',
  });
});
