import type { FileStorage } from '@waystamp/app/device/documents/types';
import type { MediaFile, MediaStore } from '@waystamp/app/ports/MediaStore';
import { buildObjectPath } from '@waystamp/domain/attachments';
import type { Auth, User } from 'firebase/auth';

interface Dependencies {
  auth: Auth;
  fileStorage: FileStorage;
  filesUrl: string;
}

const HTTP_CREATED = 201;

/** Holds the device's copy of `path` under its uploader's id, which no other user looks up. */
function getCopyDirectory(path: string): string {
  return `media/${path}`;
}

/** Keeps each upload in app storage, mirrored to the file server for other users and devices. */
export function createLocalMediaStore({ auth, fileStorage, filesUrl }: Dependencies): MediaStore {
  async function getUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Error('MediaStore needs a signed-in user.');
    return auth.currentUser;
  }

  async function sendRequest(
    user: User,
    method: 'GET' | 'PUT' | 'DELETE',
    path: string,
    file?: MediaFile,
  ): Promise<Response> {
    const response = await fetch(`${filesUrl}/${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${await user.getIdToken()}`,
        ...(file && { 'Content-Type': file.mime }),
      },
      body: file?.bytes,
    });
    if (!response.ok) throw new Error(`${method} ${path} failed with HTTP ${response.status}.`);
    return response;
  }

  return {
    async put(expenseId, file) {
      const user = await getUser();
      const path = buildObjectPath(expenseId, file.id);
      const { status } = await sendRequest(user, 'PUT', path, file);
      // Only bytes that the server stored are copied, so the two never differ.
      if (status === HTTP_CREATED) {
        await fileStorage.write(`${getCopyDirectory(path)}/${user.uid}`, file.bytes);
      }
      return path;
    },

    async get(path) {
      const user = await getUser();
      const copy = await fileStorage.read(`${getCopyDirectory(path)}/${user.uid}`);
      return copy ?? new Uint8Array(await (await sendRequest(user, 'GET', path)).arrayBuffer());
    },

    async remove(path) {
      await sendRequest(await getUser(), 'DELETE', path);
      const copyNames = await fileStorage.list(getCopyDirectory(path));
      await Promise.all(copyNames.map((name) => fileStorage.remove(name)));
    },
  };
}
