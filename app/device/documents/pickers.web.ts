import type { PickedFile, Pickers } from './types';

// HEIC is named by extension, because Windows has no media type for it.
const PHOTO_TYPES = 'image/jpeg,image/png,.heic,.heif';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readHeader: async (byteCount) => new Uint8Array(await file.slice(0, byteCount).arrayBuffer()),
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/**
 * Must be called synchronously from a user gesture. expo-image-picker is not used here, because it
 * rejects a whole selection if the browser reports no image type for one of its files.
 */
function openFileChooser(attributes: Record<string, string>): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari fires no change event on an input that is outside the document.
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveSelection(): void {
      resolve(Array.from(input.files ?? [], toPickedFile));
      input.remove();
    }
    input.addEventListener('change', resolveSelection);
    // Asks the browser not to evict unsent documents when its disk runs low.
    input.addEventListener('change', () => void navigator.storage.persist());
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export const pickers: Pickers = {
  pickPhotos: () => openFileChooser({ accept: PHOTO_TYPES, multiple: '' }),
  pickFiles: () => openFileChooser({ accept: `application/pdf,${PHOTO_TYPES}`, multiple: '' }),
  takePhoto: () => openFileChooser({ accept: 'image/*', capture: 'environment' }),
  // A browser keeps no result for a page that it discarded.
  recoverPhoto: () => Promise.resolve(undefined),
};
