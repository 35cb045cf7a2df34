import type { ReactElement } from 'react';
import { RowGroup } from './Card';
import { Column, Row } from './Stack';

const TITLE_WIDTHS = ['55%', '40%', '62%', '48%'] as const;

export function Skeleton(): ReactElement {
  return (
    <Column role="progressbar" aria-label="Loading">
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <Row key={width} gap="md" paddingHorizontal="lg" paddingVertical="md">
            <Column width={40} height={40} borderRadius="control" backgroundColor="surface-muted" />
            <Column flex={1} gap="sm">
              <Column
                width={width}
                height={12}
                borderRadius="full"
                backgroundColor="surface-muted"
              />
              <Column width="30%" height={10} borderRadius="full" backgroundColor="surface-muted" />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Column>
  );
}
