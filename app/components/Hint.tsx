import type { ReactElement } from 'react';
import { Text } from './Text';

/** A centred note beside a button: what it will do, or why it is disabled. */
export function Hint({ children }: { children: string | undefined }): ReactElement | null {
  if (children === undefined) return null;
  return (
    <Text variant="caption" muted textAlign="center" numberOfLines={2}>
      {children}
    </Text>
  );
}
