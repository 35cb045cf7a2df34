// Expo inlines a setting only where it is written out as `process.env.NAME`.
export const settings: Record<
  `EXPO_PUBLIC_FIREBASE_${'API_KEY' | 'PROJECT_ID' | 'APP_ID'}`,
  string | undefined
> = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

export const missingSettingNames = Object.entries(settings)
  .filter(([, value]) => !value)
  .map(([name]) => name);
