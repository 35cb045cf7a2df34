import { Platform } from 'react-native';

export function formatPageTitle(screenTitle: string): string {
  return `${screenTitle} · Waystamp`;
}

/** Sets the browser tab's title for a screen outside the navigator. */
export function setPageTitle(screenTitle: string): void {
  if (Platform.OS === 'web') document.title = formatPageTitle(screenTitle);
}

/** Makes the next sign-in in this browser tab open Home. */
export function resetPageAddress(): void {
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
}
