import { callWithAuth, getLastMail } from './environment';

/** No issued code has this length. */
export const WRONG_CODE = '000';

export async function requestCode(email, { deviceToken = null, callerAddress = undefined } = {}) {
  const input = { email, deviceToken };
  const reply = await callWithAuth(undefined, 'requestSignInCode', input, callerAddress);
  return { ...reply, code: getLastMail().subject.split(' ')[0] };
}

export function verifyCode({ challengeId, code }) {
  return callWithAuth(undefined, 'verifySignInCode', { challengeId, code });
}

export async function signIn(email, options = {}) {
  return verifyCode(await requestCode(email, options));
}

export async function repeatCall(count, runCall) {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(await runCall());
  return results;
}
