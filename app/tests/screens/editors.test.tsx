import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';
import { employee, enterText, flushTimers, launchApp, pressControl } from './support/launchApp';
import { createPdf } from '../../../test/fixtures/pdfs';
import { selectFiles } from '../device/support/deviceFiles';

jest.mock('expo-document-picker');

// pdf-lib yields through timers, so the file is made before they are faked.
let pdfBytes;
beforeAll(async () => {
  pdfBytes = await createPdf();
});

/** Picks a date in the platform's own picker: a dialog on Android, a wheel in a sheet on iOS. */
async function pickDate(label, date) {
  if (Platform.OS === 'android') {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date));
    return pressControl(label);
  }
  await pressControl(label);
  await fireEventAsync(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', {}, date);
  await pressControl('Done');
}

test('the date picker stores the picked calendar day, whatever its time', async () => {
  const server = await launchApp(employee);
  await pressControl('New trip');
  await pickDate('Start date', new Date(2031, 1, 17, 23, 59));
  await flushTimers();

  expect(screen.getByRole('button', { name: 'Start date' })).toHaveAccessibilityValue({
    text: 'Feb 17, 2031',
  });
  expect(server.list('travelRequests').at(-1)).toMatchObject({ start_date: '2031-02-17' });
});

test('the amount field asks for a decimal pad', async () => {
  await launchApp(employee);
  await pressControl('Add expense');

  expect(screen.getByLabelText('Amount').props.inputMode).toBe('decimal');
});

test('a field error is announced to the screen reader', async () => {
  await launchApp(employee);
  await pressControl('Add expense');
  await enterText('Amount', '1.234');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Use at most 2 decimals.',
  );
});

test('the accommodation switch reports its state to the screen reader', async () => {
  await launchApp(employee);
  await pressControl('New trip');
  await pressControl('Accommodation needed', 'switch');

  expect(screen.getByRole('switch', { name: 'Accommodation needed' })).toBeChecked();
});

test('without a MediaStore, Submit says that document storage is not set up', async () => {
  await launchApp(employee, { mediaStore: undefined });
  await pressControl('Add expense');
  selectFiles({ 'invoice.pdf': pdfBytes });
  await pressControl('Add document');
  await pressControl('File');
  await enterText('Amount', '20');
  await enterText('Merchant', 'Bakery');
  await pressControl('Submit');

  expect(
    screen.getByText('Document storage is not set up – contact your administrator.'),
  ).toBeOnTheScreen();
});

test('Submit scrolls to a first error that is not in a text input', async () => {
  await launchApp(employee);
  await pressControl('Add expense');
  View.prototype.measureLayout.mockImplementationOnce((_content, onMeasured) =>
    onMeasured(0, 148, 358, 100),
  );
  await pressControl('Submit');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 100 });
});
