import { useCallback, useState, type ReactElement } from 'react';
import { Heading } from '../../components/Heading';
import { Pressable } from '../../components/Pressable';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCounts } from '../../data/hooks/counts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScaledLength } from '../../hooks/useScaledLength';
import { CountedItemsSheet, type CountedStatus } from './CountedItemsSheet';

interface CountTileProps {
  label: string;
  count: number;
  onPress: () => void;
}

function CountTile({ label, count, onPress }: CountTileProps): ReactElement {
  const minWidth = useScaledLength(84);
  return (
    <Pressable
      aria-label={`${count} ${label}`}
      flexGrow={1}
      flexBasis={minWidth}
      paddingLeft={14}
      paddingVertical={10}
      borderRadius={16}
      borderWidth={1}
      borderColor="divider hover:control-border"
      backgroundColor="surface"
      onPress={onPress}
    >
      <Heading size="section" numberOfLines={1}>
        {count.toLocaleString()}
      </Heading>
      <Text variant="caption" muted>
        {label}
      </Text>
    </Pressable>
  );
}

export function HomeCounts(): ReactElement {
  const navigation = useAppNavigation();
  const counts = useCounts();
  const [openStatus, setOpenStatus] = useState<CountedStatus>();
  const closeSheet = useCallback(() => setOpenStatus(undefined), []);
  return (
    <>
      <Row gap="sm" flexWrap="wrap">
        <CountTile label="Drafts" count={counts.drafts} onPress={() => setOpenStatus('draft')} />
        <CountTile
          label="Pending"
          count={counts.pending}
          onPress={() => setOpenStatus('submitted')}
        />
        <CountTile
          label="Unread"
          count={counts.unread}
          onPress={() => navigation.navigate('Tabs', { screen: 'Inbox' })}
        />
      </Row>
      {openStatus && <CountedItemsSheet status={openStatus} onClose={closeSheet} />}
    </>
  );
}
