import { act, fireEventAsync, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { readDocumentFixture } from '../../../test/fixtures/documents';
import { createPdf } from '../../../test/fixtures/pdfs';
import { FailureError } from '../../data/failure';
import { DocumentPreview } from '../../tabs/documents/DocumentPreview';
import { DocumentThumbnails } from '../../tabs/documents/DocumentThumbnails';
import { ThemeProvider } from '../../theme/ThemeProvider';
import {
  commands,
  EXPENSE,
  resetDataHooks,
  setAttachments,
  useDataStore,
} from './support/dataHooks';
import { listFiles } from './support/deviceFiles';
import './support/loadLazyComponents';

jest.mock('react-native-pdf-renderer', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: (props) => <View testID="pdf-renderer" {...props} /> };
});
jest.mock('../../data/hooks/attachments', () => jest.requireActual('./support/dataHooks'));
jest.mock('../../data/hooks/session', () => jest.requireActual('./support/dataHooks'));

const PDF = { mime: 'application/pdf' };
const PHOTO = { mime: 'image/jpeg' };

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function layOutFrame() {
  const nativeEvent = { layout: { width: 390, height: 700 } };
  return fireEventAsync(screen.getByTestId('document-frame'), 'layout', { nativeEvent });
}

async function openViewer(...attachments) {
  setAttachments(...attachments);
  await renderAsync(<DocumentThumbnails expense={EXPENSE} />, { wrapper: ThemeProvider });
  await pressButton(/View document 1/);
  await layOutFrame();
}

async function renderPreview(attachment) {
  setAttachments(attachment);
  await renderAsync(<DocumentPreview expense={EXPENSE} />, { wrapper: ThemeProvider });
  await layOutFrame();
}

beforeEach(() => {
  resetDataHooks();
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(600, 800));
});

describe('PDFs', () => {
  test('the native renderer gets a file with every page', async () => {
    const pdf = new Uint8Array(await createPdf(4));
    commands.readAttachment.mockResolvedValue(pdf);
    await openViewer(PDF);
    const { source, singlePage } = screen.getByTestId('pdf-renderer').props;
    expect(await new File(source).bytes()).toEqual(pdf);
    expect(singlePage).toBeFalsy();
  });

  test('the viewer names the current page', async () => {
    await openViewer(PDF);
    await fireEventAsync(screen.getByTestId('pdf-renderer'), 'pageChange', 1, 4);
    expect(screen.getByText('Page 2 of 4')).toBeVisible();
  });

  test('a PDF that needs a password says so, and never reaches the native renderer', async () => {
    commands.readAttachment.mockResolvedValue(new Uint8Array(readDocumentFixture('password.pdf')));
    await openViewer(PDF);
    expect(await screen.findByText(/This PDF needs a password/)).toBeVisible();
    expect(screen.queryByTestId('pdf-renderer')).toBeNull();
  });

  test('a PDF that the renderer cannot open is called damaged', async () => {
    await openViewer(PDF);
    await fireEventAsync(screen.getByTestId('pdf-renderer'), 'error');
    expect(screen.getByText(/This document is damaged/)).toBeVisible();
  });

  test('the review preview shows the first page', async () => {
    await renderPreview(PDF);
    expect(screen.getByTestId('pdf-renderer')).toHaveProp('singlePage', true);
  });
});

describe('photos', () => {
  test('a pinch zooms', async () => {
    await openViewer(PHOTO);
    act(() =>
      fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 3 }]),
    );
    expect(screen.getByText('300%')).toBeVisible();
  });

  test('a double tap zooms', async () => {
    await openViewer(PHOTO);
    act(() => fireGestureHandler(getByGestureTestId('double-tap')));
    expect(screen.getByText('250%')).toBeVisible();
  });

  test('"Rotate" turns the photo by a quarter', async () => {
    await openViewer(PHOTO);
    await pressButton('Rotate');
    expect(screen.getByLabelText('Receipt photo')).toHaveStyle({
      transform: [{ rotate: '90deg' }],
    });
  });
});

test('"Next document" shows the next document of the expense', async () => {
  await openViewer(PHOTO, PDF);
  await pressButton('Next document');
  await layOutFrame();
  expect(screen.getByText('Document 2 of 2')).toBeVisible();
  expect(screen.getByTestId('pdf-renderer')).toBeVisible();
});

test("Android's back button closes the viewer", async () => {
  await openViewer(PHOTO);
  await fireEventAsync(screen.getByLabelText('Document viewer'), 'requestClose');
  expect(screen.queryByLabelText('Document viewer')).toBeNull();
});

describe('display files', () => {
  test('they are deleted when their screen unmounts', async () => {
    await openViewer(PHOTO);
    expect(listFiles(Paths.cache)).not.toEqual([]);
    await screen.unmountAsync();
    expect(listFiles(Paths.cache)).toEqual([]);
  });

  test('a download that finishes after its screen unmounted writes none', async () => {
    let resolveDownload;
    commands.readAttachment.mockReturnValue(new Promise((resolve) => (resolveDownload = resolve)));
    await renderPreview(PHOTO);
    await screen.unmountAsync();
    await act(async () => resolveDownload(new Uint8Array([1])));
    expect(listFiles(Paths.cache)).toEqual([]);
  });
});

describe('failed downloads', () => {
  beforeEach(() => {
    commands.readAttachment.mockRejectedValueOnce(new FailureError({ reason: 'unreachable' }));
  });

  test('"Try again" loads the document', async () => {
    await renderPreview(PHOTO);
    await pressButton('Try again');
    expect(screen.getByLabelText('Receipt photo')).toBeVisible();
  });

  test('the document loads on its own when the connection returns', async () => {
    useDataStore.setState({ isOnline: false });
    await renderPreview(PHOTO);
    expect(screen.getByText(/when the connection returns/)).toBeVisible();
    await act(async () => useDataStore.setState({ isOnline: true }));
    expect(screen.getByLabelText('Receipt photo')).toBeVisible();
  });
});
