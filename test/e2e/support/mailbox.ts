import { expect } from '@playwright/test';
import { getAddresses } from '@waystamp/dev/addresses';
import { normalizeEmail } from '@waystamp/domain/signIn';
import { recordSignIn } from './abandonedListeners';

interface Mail {
  subject: string;
  text: string;
  html: string;
}

/** Returns the mail caught for `email`, oldest first. */
export async function readMails(email: string): Promise<Mail[]> {
  const filter = new URLSearchParams({ 'headers.to': normalizeEmail(email) });
  return (await fetch(`${getAddresses().mailboxUrl}/email?${filter}`)).json();
}

async function readCodes(email: string): Promise<string[]> {
  const mails = await readMails(email);
  return mails.flatMap(
    ({ subject }) => /^(\w+) is your Waystamp sign-in code$/.exec(subject)?.[1] ?? [],
  );
}

/** Runs `requestCode`, and returns the sign-in code that is mailed to `email` as a result. */
export async function receiveCode(
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  recordSignIn(email);
  const earlierCount = (await readCodes(email)).length;
  await requestCode();
  await expect
    .poll(() => readCodes(email), { message: `a sign-in code for ${email}`, intervals: [50] })
    .toHaveLength(earlierCount + 1);
  return (await readCodes(email))[earlierCount];
}
