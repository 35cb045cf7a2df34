import { useEffect, useRef, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useCurrentUser, useIsOnline, useServices } from '../../data/hooks/session';
import { deviceNotifications } from '../../device/notifications';
import { PushBanner } from './PushBanner';
import { storePermission, usePushPermission, usePushStore } from './usePushPermission';

function refreshPermission(): void {
  void deviceNotifications.hasPermission().then(storePermission);
}

/** Keeps this device registered while push is allowed, and shows each message that arrives. */
export function PushDelivery(): ReactElement {
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const services = useServices();
  const gateway = usePushPermission().isPushAllowed ? services?.pushGateway : undefined;
  const isRegisteredRef = useRef(false);

  // The user can change the permission in the system settings at any time.
  useEffect(() => {
    refreshPermission();
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!gateway) return;
    const unsubscribe = gateway.onReceive((message) => {
      if (message.user_id === userId) void deviceNotifications.show(message);
    });
    return () => {
      unsubscribe();
      isRegisteredRef.current = false;
      // Delivery stops at once; deleting the token can fail offline or after sign-out.
      void Promise.allSettled([gateway.unregister(), deviceNotifications.dismissAll()]);
    };
  }, [gateway, userId]);

  // A refused registration is tried again at the next reconnection.
  useEffect(() => {
    if (!gateway || !isOnline || isRegisteredRef.current) return;
    isRegisteredRef.current = true;
    usePushStore.setState({ isRegistrationRefused: false });
    gateway.register(userId).catch(() => {
      isRegisteredRef.current = false;
      usePushStore.setState({ isRegistrationRefused: true });
    });
  }, [gateway, isOnline, userId]);

  return <PushBanner />;
}
