import { renderHook } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Alert } from 'react-native';

import { createJpeg } from '../../../test/fixtures/photos';
import { pickers } from '../../device/documents/pickers';
import { useRecoveredCameraPhoto } from '../../tabs/documents/useRecoveredCameraPhoto';
import { commands, EXPENSE, resetDataHooks } from './support/dataHooks';
import { emptyDirectory, writePickerCopy } from './support/deviceFiles';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/imageManipulator'));
jest.mock('../../data/hooks/session', () => jest.requireActual('./support/dataHooks'));

const CAMERA_REQUEST = {
  userId: EXPENSE.owner_id,
  expenseId: EXPENSE.id,
  saveDraft: async () => {},
};

/** The camera never answers the process that opened it. */
async function simulateKillDuringCamera() {
  await new Promise((resolve) => {
    launchCameraAsync.mockImplementation(() => new Promise(() => resolve()));
    void pickers.takePhoto(CAMERA_REQUEST);
  });
}

function recoverExpenseId() {
  return new Promise((resolve) => renderHook(() => useRecoveredCameraPhoto(resolve)));
}

beforeEach(async () => {
  resetDataHooks();
  emptyDirectory(Paths.document);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const uri = writePickerCopy('camera.jpg', await createJpeg());
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
});

test('a photo taken while the app was killed is attached to its expense at the next start', async () => {
  await simulateKillDuringCamera();
  expect(await recoverExpenseId()).toBe(EXPENSE.id);
  expect(commands.addAttachment).toHaveBeenCalledWith(
    EXPENSE.id,
    expect.objectContaining({ mime: 'image/jpeg' }),
  );
});

test('the user is told when the system has deleted the pending photo', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  await simulateKillDuringCamera();
  emptyDirectory(Paths.cache);
  await recoverExpenseId();
  expect(alert).toHaveBeenCalledWith(
    'Your last photo was not added',
    'The photo could not be read. Pick it again.',
  );
});

test('a pending photo is recovered once', async () => {
  await simulateKillDuringCamera();
  await pickers.recoverPhoto(EXPENSE.owner_id);
  expect(await pickers.recoverPhoto(EXPENSE.owner_id)).toBeUndefined();
});

test('a pending photo is not given to another user of the phone', async () => {
  await simulateKillDuringCamera();
  expect(await pickers.recoverPhoto('daniel')).toBeUndefined();
});

test('a camera that returned normally leaves nothing to recover', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  await pickers.takePhoto(CAMERA_REQUEST);
  expect(await pickers.recoverPhoto(EXPENSE.owner_id)).toBeUndefined();
});
