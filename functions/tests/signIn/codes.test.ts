import * as logger from 'firebase-functions/logger';
import { DAY_MS, MINUTE_MS } from '../../src/durations';
import { findPathsContaining, readRecord, readUser } from '../support/database';
import {
  auth,
  callAs,
  callWithAuth,
  clock,
  getFailure,
  getLastMail,
  getOutcome,
  mailer,
  START_TIME,
} from '../support/environment';
import {
  addOrganization,
  addUser,
  createEmail,
  deactivateUser,
  updateUser,
} from '../support/people';
import { repeatCall, requestCode, signIn, verifyCode, WRONG_CODE } from '../support/signIn';

jest.mock('firebase-functions/logger');

let admin;
let user;

beforeAll(async () => {
  ({ admin } = await addOrganization());
});

beforeEach(async () => {
  user = await addUser(admin);
});

function guessCode(challenge) {
  return getFailure(verifyCode({ ...challenge, code: WRONG_CODE }));
}

function exhaustGuessBudget() {
  return repeatCall(4, async () => {
    const challenge = await requestCode(user.email);
    await repeatCall(5, () => guessCode(challenge));
  });
}

describe('requesting a code', () => {
  test('mails 8 digits to the address, whatever its case and spacing', async () => {
    const { code } = await requestCode(` ${user.email.toUpperCase()} `);
    expect(getLastMail().to).toBe(user.email);
    expect(code).toMatch(/^\d{8}$/);
  });

  test('replies with the challenge only', async () => {
    const input = { email: user.email, deviceToken: null };
    expect(await callWithAuth(undefined, 'requestSignInCode', input)).toEqual({
      challengeId: expect.any(String),
      codeFormat: 'short',
    });
  });

  test('does not store the code', async () => {
    const { code } = await requestCode(user.email);
    expect(await findPathsContaining(code)).toEqual([]);
  });

  test('gives unknown and inactive addresses the same reply and no mail', async () => {
    await deactivateUser(admin, user);
    mailer.send.mockClear();
    expect(await getFailure(requestCode(createEmail()))).toEqual({ reason: 'inactive' });
    expect(await getFailure(requestCode(user.email))).toEqual({ reason: 'inactive' });
    expect(mailer.send).not.toHaveBeenCalled();
  });

  test('reports a failed mail without logging the code that the server quotes', async () => {
    mailer.send.mockImplementation(({ subject }) =>
      Promise.reject(Object.assign(new Error(`Refused: ${subject}`), { code: 'EMESSAGE' })),
    );
    expect(await getOutcome(requestCode(user.email))).toBe('mail_failed');
    expect(logger.error.mock.calls).toEqual([['Mail delivery failed', { code: 'EMESSAGE' }]]);
  });

  test('leaves earlier codes valid', async () => {
    const firstChallenge = await requestCode(user.email);
    await requestCode(user.email);
    expect(await getOutcome(verifyCode(firstChallenge))).toBe('ok');
  });
});

describe('the right code', () => {
  test('yields a token with the role, organization, session version and a 30-day end', async () => {
    const { customToken } = await signIn(user.email);
    const payload = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString());
    expect(payload.uid).toBe(user.id);
    expect(payload.claims).toEqual({
      role: 'employee',
      org_id: user.org_id,
      session_version: 1,
      session_ends_at: START_TIME + 30 * DAY_MS,
    });
  });

  test('creates an Auth account without an address', async () => {
    await signIn(user.email);
    expect(await auth.getUser(user.id)).toMatchObject({ disabled: false, email: undefined });
  });

  test('records the first sign-in only', async () => {
    await signIn(user.email);
    clock.now += DAY_MS;
    await signIn(user.email);
    expect((await readUser(user)).first_signed_in_at).toBe(START_TIME);
  });

  test('is accepted when pasted with a space and a newline', async () => {
    const { challengeId, code } = await requestCode(user.email);
    const pastedCode = `${code.slice(0, 4)} ${code.slice(4)}\n`;
    expect(await getOutcome(verifyCode({ challengeId, code: pastedCode }))).toBe('ok');
  });

  test('is accepted after a resend, a wrong code and another resend', async () => {
    await requestCode(user.email);
    await guessCode(await requestCode(user.email));
    expect(await getOutcome(signIn(user.email))).toBe('ok');
  });

  test.each([
    [10 * MINUTE_MS - 1, 'ok'],
    [10 * MINUTE_MS, 'code_expired'],
  ])('after %i ms is %s', async (elapsedMs, expected) => {
    const challenge = await requestCode(user.email);
    clock.now += elapsedMs;
    expect(await getOutcome(verifyCode(challenge))).toBe(expected);
  });

  test('yields no second token', async () => {
    const challenge = await requestCode(user.email);
    await verifyCode(challenge);
    expect(await getOutcome(verifyCode(challenge))).toBe('code_expired');
  });

  test('yields one token when used twice in parallel', async () => {
    const challenge = await requestCode(user.email);
    const outcomes = await Promise.all([1, 2].map(() => getOutcome(verifyCode(challenge))));
    expect(outcomes.sort()).toEqual(['code_expired', 'ok']);
  });

  test('yields no token for another challenge', async () => {
    const { code } = await requestCode(user.email);
    const { challengeId } = await requestCode(user.email);
    expect(await getOutcome(verifyCode({ challengeId, code }))).toBe('wrong_code');
  });

  test('yields no token once the account is deactivated', async () => {
    const challenge = await requestCode(user.email);
    await deactivateUser(admin, user);
    expect(await getOutcome(verifyCode(challenge))).toBe('inactive');
  });

  test('yields no token once the address is corrected', async () => {
    const challenge = await requestCode(user.email);
    await updateUser(admin, user, { email: createEmail() });
    expect(await getOutcome(verifyCode(challenge))).toBe('code_expired');
  });
});

describe('wrong guesses', () => {
  test('end a challenge after five', async () => {
    const challenge = await requestCode(user.email);
    const failures = await repeatCall(5, () => guessCode(challenge));
    expect(failures.map(({ remainingAttempts }) => remainingAttempts)).toEqual([4, 3, 2, 1, 0]);
    expect(await getOutcome(verifyCode(challenge))).toBe('code_expired');
  });

  test('are all counted when made in parallel', async () => {
    const challenge = await requestCode(user.email);
    const failures = await Promise.all([1, 2, 3].map(() => guessCode(challenge)));
    expect(failures.map(({ remainingAttempts }) => remainingAttempts).sort()).toEqual([2, 3, 4]);
    expect((await readRecord('accountCounters', user.id)).wrong_guesses).toHaveLength(3);
  });

  test('stop the comparison of short codes after twenty', async () => {
    const openChallenge = await requestCode(user.email);
    await exhaustGuessBudget();
    expect(await getOutcome(verifyCode(openChallenge))).toBe('code_expired');
  });

  test('by a stranger never lock the owner out, who gets a long code', async () => {
    await exhaustGuessBudget();
    const { challengeId, code, codeFormat } = await requestCode(user.email);
    await guessCode(await requestCode(user.email));
    expect([codeFormat, code]).toEqual(['long', expect.stringMatching(/^[0-9A-Z]{13}$/)]);
    expect(await getOutcome(verifyCode({ challengeId, code: code.toLowerCase() }))).toBe('ok');
  });

  test('stop counting after 30 days', async () => {
    await exhaustGuessBudget();
    clock.now += 30 * DAY_MS;
    expect((await requestCode(user.email)).codeFormat).toBe('short');
  });

  test('still count after Resend welcome', async () => {
    await exhaustGuessBudget();
    await callAs(admin, 'resendWelcome', { userId: user.id });
    expect((await requestCode(user.email)).codeFormat).toBe('long');
  });
});
