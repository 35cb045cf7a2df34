import type { ReactElement } from 'react';
import { Logo } from './Logo';
import { Column } from './Stack';

/** Continues the splash screen while the session is read from the device. */
export function LaunchScreen(): ReactElement {
  return (
    <Column
      role="progressbar"
      aria-label="Loading"
      flex={1}
      alignItems="center"
      justifyContent="center"
    >
      <Logo size={96} />
    </Column>
  );
}
