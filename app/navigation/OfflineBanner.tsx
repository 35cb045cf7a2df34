import type { ReactElement } from 'react';
import { Icon } from '../components/Icon';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { useIsOnline } from '../data/hooks/session';
import { useAnnouncement } from '../hooks/useAnnouncement';

export function OfflineBanner(): ReactElement {
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : 'Offline');
  return (
    <Column role="status">
      {!isOnline && (
        <Row
          gap="sm"
          marginTop="sm"
          marginHorizontal="lg"
          paddingHorizontal="md"
          paddingVertical={10}
          borderRadius="control"
          backgroundColor="color"
        >
          <Icon name="cloud-offline-outline" color="color-inverse" />
          <Text variant="caption" color="color-inverse">
            <Text variant="caption" strong color="color-inverse">
              Offline
            </Text>{' '}
            · drafts are kept on this device
          </Text>
        </Row>
      )}
    </Column>
  );
}
