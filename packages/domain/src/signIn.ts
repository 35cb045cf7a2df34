// The sign-in form loads before the rest of the web app, so this module has no dependencies.

/** `long` codes are issued once an account's budget of wrong guesses is exhausted. */
export const CODE_FORMATS = {
  short: { length: 8, alphabet: '0123456789' },
  long: { length: 13, alphabet: '0123456789ABCDEFGHJKMNPQRSTVWXYZ' },
} as const;
export type CodeFormat = keyof typeof CODE_FORMATS;

export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_DELAY_SECONDS = 30;

export const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@company.com.';

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Accepts exactly one address, without the characters that have a meaning in mail headers. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@<>()[\]\\,;:"]{1,64}@(?:[^\s@<>()[\]\\,;:".]{1,63}\.)+[^\s@<>()[\]\\,;:".]{2,63}$/.test(
    text,
  );
}

/** Removes separators, and maps look-alike letters as Crockford's base 32 does. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Groups a code in fours for reading: `0123 4567`. */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}
