/**
 * Returns the last entry of X-Forwarded-For, which Google's front end appends. The caller controls
 * the entries before it. Requests without the header share the address `unknown`.
 */
export function getCallerAddress(forwardedFor: string | undefined): string {
  return forwardedFor?.split(',').at(-1)?.trim() || 'unknown';
}
