import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toCalendarDate, toLocalDate } from '@waystamp/domain/dates';
import { formatFullDate } from '@waystamp/domain/formatDates';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { DateFieldProps } from './dateFieldProps';
import { PickerField } from './PickerField';

/** The one date control: the system dialog on Android, and the system wheel in a sheet on iOS. */
export function DateField({
  value,
  onChange,
  initialDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const [wheelDate, setWheelDate] = useState<Date>();

  function confirmDate(date: Date): void {
    setWheelDate(undefined);
    onChange(toCalendarDate(date));
  }

  function openPicker(): void {
    const startDate = toLocalDate(value ?? initialDate);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: 'date',
        value: startDate,
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setWheelDate(startDate);
    }
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value === null ? undefined : formatFullDate(value)}
        icon="calendar-outline"
        onOpen={openPicker}
      />
      {wheelDate && (
        <Sheet title={fieldProps.label} onClose={() => setWheelDate(undefined)}>
          <DateTimePicker
            mode="date"
            display="spinner"
            value={wheelDate}
            style={{ alignSelf: 'center' }}
            onValueChange={(_event, date) => setWheelDate(date)}
          />
          <Button label="Done" onPress={() => confirmDate(wheelDate)} />
        </Sheet>
      )}
    </>
  );
}
