import { useEffect } from 'react';
import { useCurrentUser } from '../../data/hooks/session';
import { deviceNotifications } from '../../device/notifications';
import { useOpenNotification } from '../inbox/useOpenNotification';

/** Opens the item of a tapped push, also one that was tapped while the app was closed. */
export function usePushTaps(): void {
  const userId = useCurrentUser().id;
  const openNotification = useOpenNotification();
  useEffect(
    () =>
      deviceNotifications.subscribeToTaps((message) => {
        if (message.user_id === userId) openNotification(message);
      }),
    [openNotification, userId],
  );
}
