import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { fileStorage } from './fileStorage';
import type { PickedFile, Pickers } from './types';

const FILE_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'];

/** `uri` is the picker's copy in the app's cache. The size that pickers report is unreliable. */
function toPickedFile(uri: string, name: string): PickedFile {
  const file = new File(uri);
  return {
    name,
    sizeBytes: file.size,
    async readHeader(byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(Math.min(byteCount, file.size));
      } finally {
        handle.close();
      }
    },
    readBytes: () => file.bytes(),
    release() {
      if (file.exists) file.delete();
    },
  };
}

function toPickedPhotos({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => toPickedFile(uri, fileName ?? 'The photo'));
}

/** While the camera is open, this directory holds an empty file named after the expense. */
function getMarkerDirectory(userId: string): string {
  return `${userId}/camera`;
}

export const pickers: Pickers = {
  async pickPhotos() {
    return toPickedPhotos(
      await launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true }),
    );
  },

  async pickFiles() {
    const { assets } = await getDocumentAsync({
      type: FILE_MIME_TYPES,
      multiple: true,
      copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ uri, name }) => toPickedFile(uri, name));
  },

  async takePhoto({ userId, expenseId, saveDraft }) {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) return 'denied';

    await saveDraft();
    const markerName = `${getMarkerDirectory(userId)}/${expenseId}`;
    await fileStorage.write(markerName, new Uint8Array());
    try {
      return toPickedPhotos(await launchCameraAsync());
    } finally {
      await fileStorage.remove(markerName);
    }
  },

  async recoverPhoto(userId) {
    const markerDirectory = getMarkerDirectory(userId);
    const [markerName] = await fileStorage.list(markerDirectory);
    if (!markerName) return undefined;

    await fileStorage.remove(markerName);
    const result = await getPendingResultAsync();
    if (!result || 'code' in result || result.canceled) return undefined;
    return {
      expenseId: markerName.slice(markerDirectory.length + 1),
      files: toPickedPhotos(result),
    };
  },
};
