import { useCallback } from 'react';
import { create } from 'zustand';
import { useCurrentUser, useServices } from '../../data/hooks/session';
import { deviceNotifications } from '../../device/notifications';

export const usePushStore = create(() => ({ hasPermission: false, isRegistrationRefused: false }));

export function storePermission(hasPermission: boolean): void {
  usePushStore.setState({ hasPermission });
}

interface PushPermission {
  /** The organization has a gateway, the user's toggle is on and the system allows notifications. */
  isPushAllowed: boolean;
  /** Asks for permission. Call it when the user has just seen a reason to be notified. */
  offerPush: () => void;
}

export function usePushPermission(): PushPermission {
  const hasGateway = useServices()?.pushGateway !== undefined;
  const isEnabled = useCurrentUser().push_enabled && hasGateway;
  const hasPermission = usePushStore((state) => state.hasPermission);
  const offerPush = useCallback(() => {
    if (isEnabled)
      void deviceNotifications.requestPermission({ canOpenSettings: false }).then(storePermission);
  }, [isEnabled]);
  return { isPushAllowed: isEnabled && hasPermission, offerPush };
}
