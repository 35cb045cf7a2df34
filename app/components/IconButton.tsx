import type { ReactElement } from 'react';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';

interface Props extends Omit<PressableProps, 'children'> {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      aria-label={label}
      alignItems="center"
      justifyContent="center"
      borderRadius="full"
      backgroundColor="hover:surface-muted"
      {...(pressableProps.disabled && { opacity: 0.4 })}
      {...pressableProps}
    >
      <Icon name={icon} size={24} />
    </Pressable>
  );
}
