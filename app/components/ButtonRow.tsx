import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { Column, Row } from './Stack';

/** Lays buttons side by side, and wraps them when large text leaves no room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="sm" flexWrap="wrap">
      {Children.map(
        children,
        (button) =>
          button && (
            <Column flexGrow={1} minWidth="40%" maxWidth="100%">
              {button}
            </Column>
          ),
      )}
    </Row>
  );
}
