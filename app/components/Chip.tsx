import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, ScrollView } from 'react-native';
import { SPACE } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'button' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
}

const SELECTION_ATTRIBUTES = {
  radio: 'aria-checked',
  button: Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected',
};

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'button',
  icon,
  trailingIcon,
}: Props): ReactElement {
  const color = isSelected ? 'color-inverse' : 'color';
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...{ [SELECTION_ATTRIBUTES[role]]: isSelected }}
      justifyContent="center"
      borderRadius="full"
      outlineOffset={-2}
      onPress={onPress}
    >
      <Row
        gap={6}
        minHeight={36}
        maxWidth={240}
        paddingHorizontal={14}
        justifyContent="center"
        borderRadius="full"
        borderWidth={1}
        borderColor={isSelected ? 'color' : 'divider'}
        backgroundColor={isSelected ? 'color' : 'surface'}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="caption" strong color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </Row>
    </Pressable>
  );
}

/** A row of filter chips that scrolls to the screen's edges. */
export function ChipBar({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -SPACE.lg, marginVertical: -SPACE.xs }}
      contentContainerStyle={{ gap: SPACE.sm, paddingHorizontal: SPACE.lg }}
    >
      {children}
    </ScrollView>
  );
}
