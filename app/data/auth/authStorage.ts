import type { User } from '@waystamp/domain/records';
import { buildDeviceTokenKey, buildUserPrefix, SIGNED_IN_USER_KEY } from '../storage/keys';
import { readJson, removeKeys, type KeyValueStorage } from '../storage/keyValueStorage';

/** Writes never reject: with full storage, a sign-in still lasts until the app is closed. */
interface AuthStorage {
  readUser: () => Promise<User | undefined>;
  writeUser: (user: User) => Promise<void>;
  removeUser: () => Promise<void>;
  readDeviceToken: (email: string) => Promise<string | null>;
  writeDeviceToken: (email: string, deviceToken: string) => Promise<void>;
  clearCache: (userId: string) => Promise<void>;
}

function isUser(value: unknown): value is User {
  const requiredFields: (keyof User)[] = ['id', 'org_id', 'role', 'full_name', 'default_currency'];
  return (
    typeof value === 'object' && value !== null && requiredFields.every((field) => field in value)
  );
}

export function createAuthStorage(storage: KeyValueStorage): AuthStorage {
  async function writeJson(key: string, value: unknown): Promise<void> {
    await Promise.allSettled([storage.setItem(key, JSON.stringify(value))]);
  }

  return {
    async readUser() {
      const value = await readJson(storage, SIGNED_IN_USER_KEY);
      return isUser(value) ? value : undefined;
    },
    writeUser: (user) => writeJson(SIGNED_IN_USER_KEY, user),
    removeUser: () => storage.removeItem(SIGNED_IN_USER_KEY),
    async readDeviceToken(email) {
      const value = await readJson(storage, buildDeviceTokenKey(email));
      return typeof value === 'string' ? value : null;
    },
    writeDeviceToken: (email, deviceToken) => writeJson(buildDeviceTokenKey(email), deviceToken),
    clearCache: (userId) => removeKeys(storage, buildUserPrefix(userId, 'cache')),
  };
}
