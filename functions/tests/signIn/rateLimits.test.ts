import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../src/durations';
import { getCallerAddress } from '../../src/signIn/callerAddress';
import { callAs, clock, getFailure, getOutcome, mailer } from '../support/environment';
import { addOrganization, addUser, createEmail } from '../support/people';
import { repeatCall, requestCode, signIn } from '../support/signIn';

jest.mock('firebase-functions/logger');

let admin;

beforeAll(async () => {
  ({ admin } = await addOrganization());
});

describe('one account and caller address', () => {
  const source = { callerAddress: '192.0.2.1' };
  let user;

  beforeEach(async () => {
    user = await addUser(admin);
  });

  test('is told how long to wait after five unused codes', async () => {
    await repeatCall(5, () => requestCode(user.email, source));
    clock.now += 5 * MINUTE_MS;
    expect(await getFailure(requestCode(user.email, source))).toEqual({
      reason: 'rate_limited',
      retryAfterSeconds: 600,
    });
  });

  test('gets a code again after the wait', async () => {
    await repeatCall(5, () => requestCode(user.email, source));
    clock.now += 15 * MINUTE_MS;
    expect(await getOutcome(requestCode(user.email, source))).toBe('ok');
  });

  test('gets a code again after Resend welcome', async () => {
    await repeatCall(5, () => requestCode(user.email, source));
    await callAs(admin, 'resendWelcome', { userId: user.id });
    expect(await getOutcome(requestCode(user.email, source))).toBe('ok');
  });

  test('is not limited by successful sign-ins', async () => {
    await repeatCall(5, () => signIn(user.email, source));
    expect(await getOutcome(requestCode(user.email, source))).toBe('ok');
  });

  test('is not limited by mail that failed', async () => {
    mailer.send.mockRejectedValue(new Error('connection refused'));
    await repeatCall(5, () => getFailure(requestCode(user.email, source)));
    mailer.send.mockReset();
    expect(await getOutcome(requestCode(user.email, source))).toBe('ok');
  });
});

describe('an account with thirty unused codes from different addresses', () => {
  let user;
  let deviceToken;

  beforeAll(async () => {
    user = await addUser(admin);
    ({ deviceToken } = await signIn(user.email));
    await repeatCall(30, () => requestCode(user.email));
  });

  test('delays a new device for an hour', async () => {
    expect(await getFailure(requestCode(user.email))).toEqual({
      reason: 'rate_limited',
      retryAfterSeconds: 3600,
    });
  });

  test('gives a known device its own allowance of five', async () => {
    const outcomes = await repeatCall(6, () =>
      getOutcome(requestCode(user.email, { deviceToken })),
    );
    expect(outcomes).toEqual(['ok', 'ok', 'ok', 'ok', 'ok', 'rate_limited']);
  });

  test("ignores another account's device token", async () => {
    const { deviceToken: otherToken } = await signIn(admin.email);
    const request = requestCode(user.email, { deviceToken: otherToken });
    expect(await getOutcome(request)).toBe('rate_limited');
  });

  test('ignores an altered device token', async () => {
    const request = requestCode(user.email, { deviceToken: `${deviceToken}.é` });
    expect(await getOutcome(request)).toBe('rate_limited');
  });
});

describe('a caller address that tried thirty unknown addresses', () => {
  const source = { callerAddress: '192.0.2.2' };

  beforeAll(() => repeatCall(30, () => getFailure(requestCode(createEmail(), source))));

  test('gets the same refusal for known and unknown addresses', async () => {
    const expected = { reason: 'rate_limited', retryAfterSeconds: 600 };
    expect(await getFailure(requestCode(admin.email, source))).toEqual(expected);
    expect(await getFailure(requestCode(createEmail(), source))).toEqual(expected);
  });

  test('does not affect other caller addresses', async () => {
    expect(await getOutcome(requestCode(admin.email))).toBe('ok');
  });

  test('is admitted again after ten minutes', async () => {
    clock.now += 10 * MINUTE_MS;
    expect(await getOutcome(requestCode(admin.email, source))).toBe('ok');
  });
});

test('one mistyped address that is repeated does not block an office', async () => {
  const source = { callerAddress: randomUUID() };
  const mistypedEmail = createEmail();
  await repeatCall(30, () => getFailure(requestCode(mistypedEmail, source)));
  expect(await getOutcome(requestCode(admin.email, source))).toBe('ok');
});

test.each([
  ['203.0.113.9', '203.0.113.9'],
  ['198.51.100.1, 203.0.113.9', '203.0.113.9'],
  [undefined, 'unknown'],
])('the caller address of X-Forwarded-For %p is %p', (header, expected) => {
  expect(getCallerAddress(header)).toBe(expected);
});

test('the addresses of one IPv6 /64 count as one caller', () => {
  const headers = ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', '2001:db8:0:2::1'];
  expect(new Set(headers.map(getCallerAddress)).size).toBe(2);
});
