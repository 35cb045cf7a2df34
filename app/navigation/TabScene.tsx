import type { PropsWithChildren, ReactNode } from 'react';

/** On a phone, the navigator itself detaches and freezes a hidden tab. */
export function TabScene({ children }: PropsWithChildren): ReactNode {
  return children;
}
