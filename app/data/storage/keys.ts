/** The storage keys of device format version 1, which docs/offline.md describes. */

const ROOT = 'waystamp/v1';

export const SIGNED_IN_USER_KEY = `${ROOT}/signedInUser`;

export function buildDeviceTokenKey(email: string): string {
  return `${ROOT}/deviceTokens/${email}`;
}

/** Only the `cache` section may be evicted, and sign-out clears it. */
export function buildUserPrefix(userId: string, section: 'cache' | 'drafts' | 'files'): string {
  return `${ROOT}/users/${userId}/${section}/`;
}
