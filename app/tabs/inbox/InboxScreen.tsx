import type { Notification } from '@waystamp/domain/records';
import { useCallback, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Hint } from '../../components/Hint';
import { ErrorNotice } from '../../components/Notice';
import { SectionTitle } from '../../components/Section';
import { Column } from '../../components/Stack';
import { useCounts } from '../../data/hooks/counts';
import { useNotifications } from '../../data/hooks/notifications';
import { useCommands, useIsOnline, useToday } from '../../data/hooks/session';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { NEEDS_CONNECTION } from '../../messages/describeFailure';
import { isOnDate } from '../../messages/formatInstants';
import { PagedList } from '../common/PagedList';
import { TabHeader } from '../common/ScreenHeader';
import { NotificationRow } from './NotificationRow';

const renderNotificationRow = (notification: Notification): ReactElement => (
  <NotificationRow notification={notification} />
);

function InboxHeader(): ReactElement {
  const commands = useCommands();
  const isOnline = useIsOnline();
  const unreadCount = useCounts().unread;
  const markAllRead = useAsyncAction(() => commands.markAllNotificationsRead());
  return (
    <>
      <TabHeader title="Inbox">
        {unreadCount > 0 && (
          <Column>
            <Button
              label="Mark all read"
              variant="plain"
              disabled={!isOnline}
              isBusy={markAllRead.isPending}
              onPress={markAllRead.run}
            />
            {!isOnline && <Hint>{NEEDS_CONNECTION}</Hint>}
          </Column>
        )}
      </TabHeader>
      <ErrorNotice message={markAllRead.errorMessage} />
    </>
  );
}

export function InboxScreen(): ReactElement {
  const today = useToday();
  const notifications = useNotifications();
  const getPeriod = useCallback(
    (notification: Notification) =>
      isOnDate(notification.created_at, today) ? 'Today' : 'Earlier',
    [today],
  );
  const renderPeriodTitle = useCallback(
    (notification: Notification) => <SectionTitle>{getPeriod(notification)}</SectionTitle>,
    [getPeriod],
  );
  return (
    <PagedList
      list={notifications}
      header={<InboxHeader />}
      renderItem={renderNotificationRow}
      getGroupKey={getPeriod}
      renderGroupTitle={renderPeriodTitle}
      emptyState={
        <EmptyState
          icon="notifications-outline"
          title="Nothing new"
          message="Decisions, reminders and announcements arrive here."
        />
      }
    />
  );
}
