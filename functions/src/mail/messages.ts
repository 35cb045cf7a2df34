import type { User } from '@waystamp/domain/records';
import { CODE_LIFETIME_MINUTES, formatCode } from '@waystamp/domain/signIn';
import type { MailMessage } from './Mailer';
import { renderMail } from './renderMail';

export function buildSignInMail(email: string, code: string): MailMessage {
  return renderMail(email, `${code} is your Waystamp sign-in code`, [
    { type: 'heading', text: 'Your sign-in code' },
    { type: 'code', text: formatCode(code) },
    {
      type: 'paragraph',
      text: `Enter it in Waystamp within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
    },
    {
      type: 'footnote',
      text: 'Never share this code, not even with your administrator. If you did not ask for it, you can ignore this email.',
    },
  ]);
}

export function buildWelcomeMail(
  user: Pick<User, 'email' | 'full_name'>,
  organizationName: string,
  appUrl: string,
): MailMessage {
  return renderMail(user.email, 'Welcome to Waystamp', [
    { type: 'heading', text: `Welcome, ${user.full_name}` },
    {
      type: 'paragraph',
      text: `${organizationName} has set up your Waystamp account. Use it to request trips, claim expenses and follow each decision.`,
    },
    { type: 'button', text: 'Open Waystamp', url: appUrl },
    {
      type: 'footnote',
      text: `Sign in with ${user.email}. We email you a code, so there is no password to remember.`,
    },
  ]);
}
