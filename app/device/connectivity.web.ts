import type { Connectivity } from './connectivityTypes';

// In Chromium, NetInfo listens to `navigator.connection` only and misses these events.
export const connectivity: Connectivity = {
  watchNetwork(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },

  watchForeground(listener) {
    const reportState = (): void => listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', reportState);
    return () => document.removeEventListener('visibilitychange', reportState);
  },
};
