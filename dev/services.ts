import AsyncStorage from '@react-native-async-storage/async-storage';
import { createId } from '@waystamp/app/data/createId';
import { createFirebaseConnection } from '@waystamp/app/data/firebase/connection';
import { createFirebaseBackend } from '@waystamp/app/data/firebase/firebaseBackend';
import type { Services } from '@waystamp/app/data/services';
import { fileStorage } from '@waystamp/app/device/documents/fileStorage';
import { Platform } from 'react-native';
import { createLocalMediaStore } from './adapters/localMediaStore';
import { createLocalPushGateway } from './adapters/localPushGateway';
import { DEFAULT_PORTS, getAddresses, type Addresses } from './addresses';
import { connectEmulators, EMULATOR_OPTIONS } from './connectEmulators';

/** Derives the backend's addresses from the app's own, so one web export serves any stack. */
function findAddresses(): Addresses {
  const appUrl = Platform.OS === 'web' ? location.href : process.env.EXPO_PUBLIC_DEV_APP_URL;
  if (!appUrl) throw new Error('EXPO_PUBLIC_DEV_APP_URL is not set. Start with "npm run dev".');
  const { hostname, port } = new URL(appUrl);
  return getAddresses(Number(port) - DEFAULT_PORTS.app, hostname);
}

async function getPushToken(userId: string): Promise<string> {
  const key = `dev/push-token/${userId}`;
  const token = (await AsyncStorage.getItem(key)) ?? createId();
  await AsyncStorage.setItem(key, token);
  return token;
}

export function createDevServices(): Services {
  const addresses = findAddresses();
  const connection = createFirebaseConnection(EMULATOR_OPTIONS);
  connectEmulators(connection, addresses);
  const { auth, firestore } = connection;
  const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);
  return {
    backend: createFirebaseBackend(connection),
    mediaStore: createLocalMediaStore({ auth, fileStorage, filesUrl: addresses.filesUrl }),
    pushGateway: createLocalPushGateway({ firestore, platform, getToken: getPushToken }),
  };
}
