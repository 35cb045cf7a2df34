import { isCalendarDate } from '@waystamp/domain/dates';
import { formatFullDate } from '@waystamp/domain/formatDates';
import { useId, useState, type ReactElement, type Ref } from 'react';
import { useColors } from '../../theme/useColors';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';
import { inputFontStyle, useInputStyle } from './useInputStyle';

/** The browser's date input. Without focus, an overlay spells the month, so no date is ambiguous. */
export function DateField({ label, value, onChange, error, ref }: DateFieldProps): ReactElement {
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const colors = useColors();
  const inputStyle = useInputStyle(error !== undefined);
  return (
    <Field label={label} error={error} messageId={messageId}>
      <Column position="relative">
        <input
          ref={ref as Ref<HTMLInputElement>}
          type="date"
          max="9999-12-31"
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={error && messageId}
          value={value ?? ''}
          onChange={({ target }) => onChange(isCalendarDate(target.value) ? target.value : null)}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            ...inputStyle,
            ...inputFontStyle,
            color: colors.color,
            width: '100%',
            boxSizing: 'border-box',
          }}
        />
        {!isFocused && (
          <Row
            aria-hidden
            position="absolute"
            top={3}
            bottom={3}
            left={13}
            right={12}
            justifyContent="space-between"
            backgroundColor="surface"
            pointerEvents="none"
          >
            <Text variant="control" muted={value === null} numberOfLines={1}>
              {value === null ? 'Choose' : formatFullDate(value)}
            </Text>
            <Icon name="calendar-outline" size={18} color="color-muted" />
          </Row>
        )}
      </Column>
    </Field>
  );
}
