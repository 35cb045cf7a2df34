import { useId, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Field, type ControlProps } from './Field';
import { inputFontStyle, useInputStyle } from './useInputStyle';

interface Props extends ControlProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  labelNote?: string;
  helpText?: string;
}

const multilineStyle = {
  minHeight: 96,
  paddingVertical: SPACE.md,
  textAlignVertical: 'top',
} as const;

/** Sets no `maxLength`, which would silently truncate pasted text; the form reports the excess. */
export function TextField({
  label,
  labelNote,
  helpText,
  error,
  onChange,
  ref,
  style,
  ...inputProps
}: Props): ReactElement {
  const messageId = useId();
  const colors = useColors();
  const inputStyle = useInputStyle(error !== undefined);
  return (
    <Field
      label={label}
      labelNote={labelNote}
      helpText={helpText}
      error={error}
      messageId={messageId}
    >
      <TextInput
        ref={ref as Ref<TextInput>}
        aria-label={label}
        aria-invalid={error !== undefined}
        aria-describedby={(error ?? helpText) && messageId}
        placeholderTextColor={colors['color-muted']}
        onChangeText={onChange}
        style={[
          inputStyle,
          inputFontStyle,
          { color: colors.color },
          inputProps.multiline && multilineStyle,
          inputProps.readOnly && {
            backgroundColor: colors['surface-muted'],
            borderColor: colors.divider,
          },
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}
