import { Platform } from 'react-native';

export function formatPageTitle(screenTitle: string): string {
  return `${screenTitle} · Waystamp`;
}

/** Sets the browser tab's title for a screen outside the navigator. */
export function setPageTitle(screenTitle: string): void {
  if (Platform.OS === 'web') document.title = formatPageTitle(screenTitle);
}

const ADDRESS_OWNER_KEY = 'waystamp/addressOwner';

/** Makes the next sign-in in this browser tab open Home. */
export function resetPageAddress(): void {
  if (Platform.OS !== 'web') return;
  window.history.replaceState(null, '', '/');
  sessionStorage.removeItem(ADDRESS_OWNER_KEY);
}

/** An ended session leaves its address, for its own user. Another user must not inherit it. */
export function claimPageAddress(userId: string): void {
  if (Platform.OS !== 'web') return;
  if ((sessionStorage.getItem(ADDRESS_OWNER_KEY) ?? userId) !== userId) resetPageAddress();
  sessionStorage.setItem(ADDRESS_OWNER_KEY, userId);
}
