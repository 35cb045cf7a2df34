import { useEffect, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { SlideIn } from '../../components/SlideIn';
import { Column } from '../../components/Stack';
import { useNotificationBanner } from '../../device/notificationsBanner';
import { SPACE } from '../../theme/metrics';

const BANNER_DURATION_MS = 5000;

function hideBanner(): void {
  useNotificationBanner.setState({ message: undefined });
}

export function PushBanner(): ReactElement | null {
  const { message, onTap } = useNotificationBanner();
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(hideBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);
  if (!message) return null;

  return (
    <Column
      role="alert"
      aria-label="Notification"
      position="absolute"
      top="sm"
      right={0}
      width="100%"
      maxWidth={420}
      paddingHorizontal="sm"
    >
      <SlideIn key={message.id} offset={-SPACE.xl}>
        <Card
          flexDirection="row"
          alignItems="center"
          paddingRight="xs"
          boxShadow="0 8px 24px rgba(0, 0, 0, 0.25)"
        >
          <Column flex={1}>
            <ListRow
              leading={<Logo size={36} />}
              title={message.title}
              subtitle={message.body}
              onPress={() => {
                hideBanner();
                onTap?.(message);
              }}
            />
          </Column>
          <IconButton icon="close" label="Dismiss" onPress={hideBanner} />
        </Card>
      </SlideIn>
    </Column>
  );
}
