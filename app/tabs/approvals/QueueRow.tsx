import type { Item } from '@waystamp/domain/records';
import { memo, type ReactElement } from 'react';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCurrentUser, useToday } from '../../data/hooks/session';
import { formatDay, formatElapsedTime } from '../../messages/formatInstants';
import { joinDetails } from '../../messages/joinDetails';
import { formatItemAmount, formatTripLabel } from '../items/itemLabels';
import { STATUS_STYLES } from '../items/statusStyles';

function listBadges(item: Item, viewerId: string): BadgeProps[] {
  if (item.status !== 'submitted') return [STATUS_STYLES[item.status]];
  const badges: BadgeProps[] = [];
  if (item.item_type === 'expense') {
    if (item.over_limit)
      badges.push({ label: 'Over limit', icon: 'alert-circle-outline', tone: 'warning' });
    if (item.possible_duplicate)
      badges.push({ label: 'Possible duplicate', icon: 'copy-outline', tone: 'warning' });
    if (item.trip_summary?.status === 'cancelled')
      badges.push({ label: 'Trip cancelled', icon: 'ban-outline', tone: 'warning' });
  }
  if (item.assigned_approver_name !== null && item.assigned_approver_id !== viewerId) {
    badges.push({
      label: `Assigned to ${item.assigned_approver_name}`,
      icon: 'person-outline',
      tone: 'neutral',
    });
  }
  return badges;
}

interface Props {
  item: Item;
  isSelected: boolean;
  onOpen: (item: Item) => void;
}

export const QueueRow = memo(function QueueRow({ item, isSelected, onOpen }: Props): ReactElement {
  const today = useToday();
  const badges = listBadges(item, useCurrentUser().id);
  const ownerName = item.owner_name ?? '';
  return (
    <Card {...(isSelected && { borderColor: 'color', borderWidth: 2, margin: -1 })}>
      <ListRow
        leading={<Avatar name={ownerName} />}
        title={ownerName}
        subtitle={
          item.item_type === 'trip'
            ? joinDetails('Trip', formatTripLabel(item, today))
            : joinDetails(item.category_name, item.merchant)
        }
        trailing={
          <>
            <Text strong tabular>
              {formatItemAmount(item)}
            </Text>
            <Text variant="caption" muted>
              {item.decided_at === null
                ? formatElapsedTime(item.submitted_at ?? item.updated_at)
                : formatDay(item.decided_at, today)}
            </Text>
          </>
        }
        onPress={() => onOpen(item)}
      >
        {badges.length > 0 && (
          <Row width="100%" flexWrap="wrap" gap="xs">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )}
      </ListRow>
    </Card>
  );
});
