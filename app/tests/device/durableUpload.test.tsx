import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import { createPdf } from '../../../test/fixtures/pdfs';
import { createAuthController } from '../../data/auth/authController';
import { useCommands } from '../../data/hooks/session';
import { SessionProvider } from '../../data/SessionProvider';
import { SIGNED_IN_USER_KEY } from '../../data/storage/keys';
import { DocumentsField } from '../../tabs/documents/DocumentsField';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { buildExpenseContent, buildUser } from '../data/support/records';
import { createMemoryBackend, MemoryServer } from '../support/memoryBackend';
import { emptyDirectory, moveDocumentDirectory, selectFiles } from './support/deviceFiles';
import './support/loadLazyComponents';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const user = buildUser('maya');

function Editor() {
  const commands = useCommands();
  return (
    <DocumentsField
      expense={{ id: 'expense-1', owner_id: user.id }}
      onBeforePick={() => commands.saveDraft('expense', 'expense-1', buildExpenseContent())}
    />
  );
}

function launchApp(server, mediaStore) {
  const backend = createMemoryBackend(server, user);
  const auth = createAuthController(async () => ({ backend, mediaStore }));
  return renderAsync(
    <SessionProvider auth={auth} user={user} fallback={null}>
      <Editor />
    </SessionProvider>,
    { wrapper: ThemeProvider },
  );
}

/** Attaches a PDF whose upload fails, then quits the app. */
async function leaveUnsentPdf() {
  const server = new MemoryServer();
  server.put('users', user);
  const pdf = new Uint8Array(await createPdf());
  selectFiles({ 'hotel.pdf': pdf });
  await launchApp(server, { put: () => Promise.reject(new Error('HTTP 503')) });
  await userEvent.press(await screen.findByRole('button', { name: 'Add document' }));
  await userEvent.press(screen.getByRole('button', { name: 'File' }));
  await screen.findByRole('button', { name: 'Retry' });
  await screen.unmountAsync();
  return { server, pdf };
}

beforeEach(async () => {
  emptyDirectory(Paths.document);
  await AsyncStorage.clear();
  await AsyncStorage.setItem(SIGNED_IN_USER_KEY, JSON.stringify(user));
});

test.each([
  ["the picker's cache is emptied", () => emptyDirectory(Paths.cache)],
  ['the documents directory moves', moveDocumentDirectory],
])('an unsent file still uploads after %s', async (_name, changeDevice) => {
  const { server, pdf } = await leaveUnsentPdf();
  changeDevice();
  await launchApp(server, server.mediaStore);
  await waitFor(() => expect([...server.files.values()]).toEqual([pdf]));
});

test('an unsent file that is gone from the device says "Pick again"', async () => {
  const { server } = await leaveUnsentPdf();
  emptyDirectory(Paths.document);
  await launchApp(server, server.mediaStore);
  expect(await screen.findByRole('button', { name: 'Pick again' })).toBeVisible();
});
