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
  /** 1 when the state is the whole page. */
  headingLevel?: 1 | 2;
  /** The button for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  headingLevel = 2,
  children,
}: Props): ReactElement {
  return (
    <Column alignItems="center" gap="lg" paddingVertical={72} paddingHorizontal="lg">
      <Logo icon={icon} />
      <Column gap="sm" width="100%" maxWidth={300}>
        <Heading size="section" level={headingLevel} textAlign="center">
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
