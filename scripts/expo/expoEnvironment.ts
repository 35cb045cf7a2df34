/** Keeps the Expo CLI off the network and out of the project's files. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Disables the React Native DevTools download, Bonjour and DHCP discovery.
  EXPO_UNSTABLE_HEADLESS: '1',
};
