import { useId, type ReactElement, type Ref } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { Field, type Focusable } from './Field';
import { useFocusableView } from './useFocusableView';
import { useInputStyle } from './useInputStyle';

interface Props {
  label: string;
  helpText?: string;
  /** Undefined while nothing is chosen. */
  valueText: string | undefined;
  icon: IconName;
  error?: string;
  onOpen: () => void;
  ref?: Ref<Focusable>;
}

/** Looks like an input and opens a picker. */
export function PickerField({
  label,
  helpText,
  valueText,
  icon,
  error,
  onOpen,
  ref,
}: Props): ReactElement {
  const viewRef = useFocusableView(ref);
  const valueId = useId();
  const messageId = useId();
  const inputStyle = useInputStyle(error !== undefined);
  const valueDescription =
    Platform.OS === 'web'
      ? { 'aria-describedby': `${valueId} ${messageId}` }
      : { 'aria-valuetext': valueText };
  return (
    <Field label={label} helpText={helpText} error={error} messageId={messageId}>
      <Pressable
        ref={viewRef}
        aria-label={label}
        {...valueDescription}
        flexDirection="row"
        alignItems="center"
        justifyContent="space-between"
        gap="xs"
        style={inputStyle}
        onPress={() => {
          Keyboard.dismiss();
          onOpen();
        }}
      >
        <Text id={valueId} variant="control" muted={valueText === undefined} numberOfLines={1}>
          {valueText ?? 'Choose'}
        </Text>
        <Icon name={icon} size={18} color="color-muted" />
      </Pressable>
    </Field>
  );
}
