import type { Notification } from '@waystamp/domain/records';
import { TRANSITIONS } from '@waystamp/domain/transitions';
import { memo, type ReactElement } from 'react';
import type { BadgeProps } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { pressableRowStyle, rowLayout } from '../../components/ListRow';
import { Pressable } from '../../components/Pressable';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToday } from '../../data/hooks/session';
import { formatTimeOrDay } from '../../messages/formatInstants';
import { STATUS_STYLES } from '../items/statusStyles';
import { useOpenNotification } from './useOpenNotification';

const KIND_STYLES: Record<Notification['kind'], Omit<BadgeProps, 'label'>> = {
  decision: STATUS_STYLES.approved,
  new_pending: STATUS_STYLES.submitted,
  reminder: { icon: 'alarm-outline', tone: 'neutral' },
  announcement: { icon: 'megaphone-outline', tone: 'neutral' },
};

/** A notification without an item has no other screen, so its text is shown whole. */
const MAX_LINES_WITH_ITEM = 4;

export const NotificationRow = memo(function NotificationRow({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const today = useToday();
  const openNotification = useOpenNotification();
  const { action, kind, read: isRead } = notification;
  const { icon, tone } = action ? STATUS_STYLES[TRANSITIONS[action].to] : KIND_STYLES[kind];
  return (
    <Pressable
      {...rowLayout}
      {...pressableRowStyle}
      alignItems="flex-start"
      onPress={() => openNotification(notification)}
    >
      <IconTile icon={icon} tone={tone} />
      <Column flex={1} gap={2}>
        <Row justifyContent="space-between" alignItems="baseline" flexWrap="wrap" columnGap="sm">
          <Text strong={!isRead}>{notification.title}</Text>
          <Text variant="caption" muted>
            {formatTimeOrDay(notification.created_at, today)}
          </Text>
        </Row>
        <Row alignItems="flex-start" gap="lg">
          <Text
            flex={1}
            variant="caption"
            muted
            numberOfLines={notification.item_id === null ? undefined : MAX_LINES_WITH_ITEM}
          >
            {notification.body}
          </Text>
          <Column width={9} paddingTop="xs">
            {!isRead && (
              <Column
                role="img"
                aria-label="Unread"
                height={9}
                borderRadius="full"
                backgroundColor="color"
              />
            )}
          </Column>
        </Row>
      </Column>
    </Pressable>
  );
});
