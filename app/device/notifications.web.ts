import { useNotificationBanner } from './notificationsBanner';
import type { DeviceNotifications } from './notificationsTypes';

/** A banner inside the page needs no permission. */
const grantPermission = (): Promise<boolean> => Promise.resolve(true);

export const deviceNotifications: DeviceNotifications = {
  hasPermission: grantPermission,
  requestPermission: grantPermission,
  show: (message) => Promise.resolve(useNotificationBanner.setState({ message })),
  dismissAll: () => Promise.resolve(useNotificationBanner.setState({ message: undefined })),
  subscribeToTaps(onTap) {
    useNotificationBanner.setState({ onTap });
    return () => useNotificationBanner.setState({ onTap: undefined });
  },
};
