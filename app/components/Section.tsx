import type { PropsWithChildren, ReactElement } from 'react';
import { Column } from './Stack';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      strong
      muted
      paddingHorizontal="xs"
      numberOfLines={1}
    >
      {children}
    </Text>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="sm" paddingTop="xs">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </Column>
  );
}
