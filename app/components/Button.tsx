import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { CONTROL_HEIGHT, MIN_TARGET_SIZE } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

interface Props extends Pick<
  PressableProps,
  'flexGrow' | 'paddingHorizontal' | 'alignSelf' | 'disabled'
> {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'plain';
  icon?: IconName;
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. Unlike `disabled`, it keeps the keyboard focus. */
  isBusy?: boolean;
  /** Ignores presses without a change of appearance. */
  isLocked?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDestructive = false,
  isBusy = false,
  isLocked = false,
  disabled = false,
  ...layoutProps
}: Props): ReactElement {
  const colors = useColors();
  const accentColor = isDestructive ? 'danger' : 'color';
  const labelColor = variant === 'filled' ? 'color-inverse' : accentColor;
  const ignoresPresses = disabled || isBusy || isLocked;
  return (
    <Pressable
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap={6}
      maxWidth="100%"
      minHeight={variant === 'plain' ? MIN_TARGET_SIZE : CONTROL_HEIGHT}
      paddingHorizontal={variant === 'plain' ? 'xs' : 'lg'}
      paddingVertical="xs"
      borderRadius="control"
      borderWidth={1}
      borderColor={variant === 'outlined' ? 'control-border' : 'transparent'}
      backgroundColor={variant === 'filled' ? accentColor : 'transparent'}
      {...(disabled && { opacity: 0.4, cursor: 'web:default' })}
      disabled={disabled}
      aria-label={label}
      aria-disabled={ignoresPresses}
      aria-busy={isBusy}
      onPress={() => {
        if (!ignoresPresses) onPress();
      }}
      {...layoutProps}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={labelColor} />}
      <Text
        variant={variant === 'plain' ? 'body' : 'control'}
        strong
        color={labelColor}
        textAlign="center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
