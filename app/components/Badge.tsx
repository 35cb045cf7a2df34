import type { ReactElement } from 'react';
import { TONES, type Tone } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps): ReactElement {
  const { color, fill } = TONES[tone];
  return (
    <Row
      gap="xs"
      paddingHorizontal="sm"
      paddingVertical={3}
      borderRadius="full"
      backgroundColor={fill}
      maxWidth="100%"
    >
      <Icon name={icon} size={13} color={color} />
      <Text variant="label" strong color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}
