import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { pressableRowStyle, rowLayout } from './ListRow';
import { Pressable } from './Pressable';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress?: () => void;
}

/** A label with its value. A long value moves to its own lines and is shown whole. */
export function ValueRow({ label, value, icon, disabled = false, onPress }: Props): ReactElement {
  const content = (
    <Row flex={1} flexWrap="wrap" justifyContent="space-between" columnGap="lg" rowGap={2}>
      <Text muted={!onPress || disabled}>{label}</Text>
      {value !== undefined && <Text>{value}</Text>}
    </Row>
  );
  if (!onPress) return <Row {...rowLayout}>{content}</Row>;
  return (
    <Pressable {...rowLayout} {...pressableRowStyle} disabled={disabled} onPress={onPress}>
      {icon && <Icon name={icon} />}
      {content}
      <Icon name="chevron-forward" size={16} color="color-muted" />
    </Pressable>
  );
}
