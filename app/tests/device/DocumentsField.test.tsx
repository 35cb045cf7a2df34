import { renderAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createPdf } from '../../../test/fixtures/pdfs';
import { createJpeg } from '../../../test/fixtures/photos';
import { DocumentsField } from '../../tabs/documents/DocumentsField';
import { ThemeProvider } from '../../theme/ThemeProvider';
import {
  commands,
  EXPENSE,
  resetDataHooks,
  setAttachments,
  useDataStore,
} from './support/dataHooks';
import { selectFiles, writePickerCopy } from './support/deviceFiles';
import './support/loadLazyComponents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/imageManipulator'));
jest.mock('../../data/hooks/attachments', () => jest.requireActual('./support/dataHooks'));
jest.mock('../../data/hooks/session', () => jest.requireActual('./support/dataHooks'));

const saveDraft = jest.fn();

function renderField(props = {}) {
  return renderAsync(<DocumentsField expense={EXPENSE} onBeforePick={saveDraft} {...props} />, {
    wrapper: ThemeProvider,
  });
}

async function pressButtons(...names) {
  for (const name of names) await userEvent.press(screen.getByRole('button', { name }));
}

async function createPhotoResult(...names) {
  const jpeg = await createJpeg();
  return { canceled: false, assets: names.map((name) => ({ uri: writePickerCopy(name, jpeg) })) };
}

function waitForPreparation() {
  return waitFor(() => expect(screen.queryAllByLabelText('Preparing document').length).toBe(0), {
    timeout: 10_000,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  resetDataHooks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('picking', () => {
  test('a camera photo is attached as JPEG', async () => {
    launchCameraAsync.mockResolvedValue(await createPhotoResult('camera.jpg'));
    await renderField();
    await pressButtons('Add document', 'Camera');
    await waitForPreparation();
    expect(commands.addAttachment).toHaveBeenCalledWith(
      EXPENSE.id,
      expect.objectContaining({ mime: 'image/jpeg' }),
    );
  });

  test('the camera opens only once the draft is saved', async () => {
    saveDraft.mockReturnValueOnce(new Promise(() => {}));
    await renderField();
    await pressButtons('Add document', 'Camera');
    expect(saveDraft).toHaveBeenCalled();
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  test('a denied camera offers Photo and File instead', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await renderField();
    await pressButtons('Add document', 'Camera');
    expect(screen.getByText(/Add a photo or a file instead/)).toBeVisible();
    const sourceButtons = screen.getAllByRole('button', { name: /^(Camera|Photo|File)$/ });
    expect(sourceButtons).toEqual(
      ['Photo', 'File'].map((name) => screen.getByRole('button', { name })),
    );
  });

  test('a camera that fails to open says so', async () => {
    launchCameraAsync.mockRejectedValue(new Error('Camera not available'));
    await renderField();
    await pressButtons('Add document', 'Camera');
    expect(screen.getByText(/The camera could not be opened/)).toBeVisible();
  });

  test('several photos are attached in one pick', async () => {
    launchImageLibraryAsync.mockResolvedValue(await createPhotoResult('front.jpg', 'back.jpg'));
    await renderField();
    await pressButtons('Add document', 'Photo');
    await waitForPreparation();
    expect(commands.addAttachment).toHaveBeenCalledTimes(2);
  });

  test('a cancelled picker saves no draft', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    await renderField();
    await pressButtons('Add document', 'File');
    expect(getDocumentAsync).toHaveBeenCalled();
    expect(saveDraft).not.toHaveBeenCalled();
  });

  test('a refused file saves no draft', async () => {
    selectFiles({ 'bill.pdf': 'text' });
    await renderField();
    await pressButtons('Add document', 'File');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^bill.pdf is not a JPEG/);
    expect(saveDraft).not.toHaveBeenCalled();
  });

  test('the editor is told when preparation starts and ends', async () => {
    const onPreparingChange = jest.fn();
    let resolveSave;
    commands.addAttachment.mockReturnValue(new Promise((resolve) => (resolveSave = resolve)));
    selectFiles({ 'hotel.pdf': await createPdf() });
    await renderField({ onPreparingChange });
    await pressButtons('Add document', 'File');
    expect(onPreparingChange).toHaveBeenLastCalledWith(true);
    resolveSave();
    await waitFor(() => expect(onPreparingChange).toHaveBeenLastCalledWith(false));
  });

  test('an expense with ten documents says that it is full', async () => {
    setAttachments(...Array(10).fill({ mime: 'application/pdf' }));
    await renderField();
    expect(screen.getByRole('button', { name: 'At most 10 documents' })).toBeDisabled();
  });
});

describe('upload states', () => {
  test('"Retry" restarts a failed upload', async () => {
    setAttachments({ state: 'failed' });
    await renderField();
    await pressButtons('Retry');
    expect(commands.retryAttachment).toHaveBeenCalledWith(EXPENSE.id, 'attachment-1');
  });

  test('an upload that waits offline says "Needs connection"', async () => {
    setAttachments({ state: 'waiting' });
    useDataStore.setState({ isOnline: false });
    await renderField();
    expect(screen.getByText('Needs connection')).toBeVisible();
  });

  test('"Pick again" replaces a lost file, even on a full expense', async () => {
    setAttachments({ state: 'lost' }, ...Array(9).fill({ mime: 'application/pdf' }));
    selectFiles({ 'hotel.pdf': await createPdf() });
    await renderField();
    await pressButtons('Pick again', 'File');
    await waitForPreparation();
    expect(commands.removeAttachment).toHaveBeenCalledWith(EXPENSE.id, 'attachment-1');
    expect(commands.addAttachment).toHaveBeenCalledTimes(1);
  });
});

test('a document is removed only after confirmation', async () => {
  setAttachments({});
  await renderField();
  await pressButtons('Remove document 1');
  expect(commands.removeAttachment).not.toHaveBeenCalled();
  await pressButtons('Remove');
  expect(commands.removeAttachment).toHaveBeenCalledWith(EXPENSE.id, 'attachment-1');
});
