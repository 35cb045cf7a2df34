import { defineSecret, defineString } from 'firebase-functions/params';

export const SIGN_IN_HASH_KEY = defineSecret('SIGN_IN_HASH_KEY');
export const SMTP_URL = defineSecret('SMTP_URL');

export const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'The sender of sign-in and welcome mail, such as Waystamp <travel@example.com>',
});
export const APP_URL = defineString('APP_URL', {
  description: 'The address of the web app, linked from the welcome mail',
});

export class MissingSettingError extends Error {}

/** The SDK returns an empty string for a missing setting. Call this only during a request. */
export function requireSetting(setting: { name: string; value(): string }): string {
  const value = setting.value();
  if (value === '') throw new MissingSettingError(`The setting ${setting.name} is missing`);
  return value;
}
