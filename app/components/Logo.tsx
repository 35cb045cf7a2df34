import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface Props {
  size?: number;
  /** Draws the muted variant of the empty states around this icon. */
  icon?: IconName;
}

export function Logo({ size = 76, icon }: Props): ReactElement {
  const iconName = icon ?? 'airplane';
  return (
    <Column
      aria-hidden
      width={size}
      height={size}
      padding={size * 0.05}
      borderRadius="full"
      borderWidth={size > 40 ? 2 : 1}
      borderStyle="dashed"
      borderColor={icon ? 'control-border' : 'color'}
    >
      <Column
        flex={1}
        alignItems="center"
        justifyContent="center"
        borderRadius="full"
        backgroundColor={icon ? 'surface-muted' : 'color'}
        rotate={iconName.startsWith('airplane') ? '-35deg' : '0deg'}
      >
        <Icon
          name={iconName}
          size={Math.round(size * 0.42)}
          color={icon ? 'color' : 'color-inverse'}
        />
      </Column>
    </Column>
  );
}
