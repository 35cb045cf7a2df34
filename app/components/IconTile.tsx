import type { ReactElement } from 'react';
import { TONES, type Tone } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface Props {
  icon: IconName;
  /** With a tone the tile is a coloured circle, which marks a status. */
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 40 }: Props): ReactElement {
  return (
    <Column
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={tone ? 'full' : 'control'}
      backgroundColor={TONES[tone ?? 'neutral'].fill}
    >
      <Icon name={icon} size={size / 2} color={tone ? TONES[tone].color : 'color'} />
    </Column>
  );
}
