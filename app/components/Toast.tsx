import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACE } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { SlideIn } from './SlideIn';
import { Column, Row } from './Stack';
import { Text } from './Text';

const TOAST_DURATION_MS = 2500;
/** Clears the tab bar and the tallest screen footer. */
const BOTTOM_OFFSET = 140;

const useToastStore = create<{ toast?: { message: string; icon: IconName } }>(() => ({}));

/** Confirms a finished action. An error belongs beside its control, while that is on screen. */
export function showToast(message: string, icon: IconName = 'checkmark-circle'): void {
  useToastStore.setState({ toast: { message, icon } });
}

function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}

export function ToastHost(): ReactElement {
  const { toast } = useToastStore();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  // Sign-out unmounts the host; the next user must not see this user's message.
  useEffect(() => hideToast, []);

  return (
    <Column
      role="status"
      position="absolute"
      left="lg"
      right="lg"
      bottom={BOTTOM_OFFSET}
      alignItems="center"
      pointerEvents="none"
    >
      {toast && (
        <SlideIn offset={SPACE.md} style={{ maxWidth: '100%' }}>
          <Row
            gap="sm"
            paddingHorizontal="lg"
            paddingVertical={10}
            borderRadius="card"
            backgroundColor="color"
          >
            <Icon name={toast.icon} size={18} color="color-inverse" />
            <Text strong color="color-inverse" numberOfLines={2}>
              {toast.message}
            </Text>
          </Row>
        </SlideIn>
      )}
    </Column>
  );
}
