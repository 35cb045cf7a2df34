import { useCallback } from 'react';
import { useCommands } from '../../data/hooks/session';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DETAIL_ROUTES } from '../../navigation/routes';
import type { PushMessage } from '../../ports/PushGateway';

/** Returns a function that marks a notification read and opens its item, or else the Inbox. */
export function useOpenNotification(): (notification: PushMessage) => void {
  const navigation = useAppNavigation();
  const commands = useCommands();
  return useCallback(
    ({ id, item_type, item_id }) => {
      commands.markNotificationRead(id);
      if (item_type && item_id) navigation.navigate(DETAIL_ROUTES[item_type], { id: item_id });
      else navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true });
    },
    [commands, navigation],
  );
}
