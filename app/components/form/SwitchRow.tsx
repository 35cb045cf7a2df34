import type { ReactElement } from 'react';
import { pressableRowStyle, rowLayout } from '../ListRow';
import { Pressable } from '../Pressable';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import type { ControlProps } from './Field';

interface Props extends ControlProps<boolean> {
  description?: string;
  disabled?: boolean;
}

/** The whole row is the switch, so its target is the row's full size. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled = false,
}: Props): ReactElement {
  return (
    <Pressable
      {...rowLayout}
      {...pressableRowStyle}
      paddingVertical={10}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Column flex={1}>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" muted>
            {description}
          </Text>
        )}
      </Column>
      <Row
        width={48}
        padding={3}
        borderRadius="full"
        justifyContent={value ? 'flex-end' : 'flex-start'}
        backgroundColor={value ? 'color' : 'control-border'}
        opacity={disabled ? 0.4 : 1}
      >
        <Column width={22} height={22} borderRadius="full" backgroundColor="surface" />
      </Row>
    </Pressable>
  );
}
