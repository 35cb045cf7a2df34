import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

/** Writes the copy that a picker leaves in the app's cache, and returns its URI. */
export function writePickerCopy(name, bytes) {
  const file = new File(Paths.cache, 'picker', name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Makes the mocked document picker return `bytesByName`, with misreported sizes and types. */
export function selectFiles(bytesByName) {
  const assets = Object.entries(bytesByName).map(([name, bytes]) => ({
    name,
    uri: writePickerCopy(name, bytes),
    size: 1,
    mimeType: 'application/octet-stream',
  }));
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
}

export function listFiles(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : [entry.name]));
}

export function emptyDirectory(directory) {
  for (const entry of directory.list()) entry.delete();
}

/** As an iOS update does. */
export function moveDocumentDirectory() {
  const movedDirectory = new Directory('file:///mock/updated-container');
  movedDirectory.create({ intermediates: true });
  for (const entry of Paths.document.list()) entry.moveSync(movedDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);
}
