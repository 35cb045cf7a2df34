import type { Status } from '@waystamp/domain/records';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TONES } from '../../theme/colors';
import { STATUS_STYLES } from '../items/statusStyles';

/** The tilted stamp of a decided trip. An undecided trip gets its plain badge. */
export function Stamp({ status }: { status: Status }): ReactElement {
  const statusStyle = STATUS_STYLES[status];
  if (status === 'draft' || status === 'submitted') return <Badge {...statusStyle} />;
  const { color } = TONES[statusStyle.tone];
  return (
    <Column rotate="-8deg" padding={2} borderWidth={1} borderColor={color} borderRadius={11}>
      <Column
        paddingHorizontal="sm"
        paddingVertical={3}
        borderWidth={2}
        borderColor={color}
        borderRadius={8}
      >
        <Text
          variant="label"
          fontWeight="700"
          letterSpacing={1.2}
          textTransform="uppercase"
          color={color}
        >
          {statusStyle.label}
        </Text>
      </Column>
    </Column>
  );
}
