import type { ReactElement, ReactNode } from 'react';
import { Heading } from './Heading';
import type { IconName } from './Icon';
import { Logo } from './Logo';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The button for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  return (
    <Column alignItems="center" gap="lg" paddingVertical={72} paddingHorizontal="lg">
      <Logo icon={icon} />
      <Column gap="sm" width="100%" maxWidth={300}>
        <Heading size="section" level={2} textAlign="center">
          {title}
        </Heading>
        <Text muted textAlign="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}
