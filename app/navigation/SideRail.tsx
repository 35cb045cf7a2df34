import type { ReactElement } from 'react';
import { Heading } from '../components/Heading';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { CountBadge, TabButton } from './TabButton';
import { useTabs, type TabListProps } from './useTabs';

export function SideRail({ activeTab, onSelect }: TabListProps): ReactElement {
  const tabs = useTabs(activeTab);
  return (
    <Column
      role="navigation"
      minWidth={220}
      padding="md"
      borderRightWidth={1}
      borderColor="divider"
      backgroundColor="surface"
    >
      <Row gap="sm" padding="sm" paddingTop="md" paddingBottom="xl">
        <Logo size={34} />
        <Heading size="section">Waystamp</Heading>
      </Row>
      <Column role="tablist" gap="xs">
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            flexDirection="row"
            alignItems="center"
            gap="md"
            paddingHorizontal="md"
            backgroundColor={tab.isActive ? 'surface-muted' : 'hover:background'}
            onPress={() => onSelect(tab.name)}
          >
            <Icon name={tab.icon} />
            <Text strong={tab.isActive} flexGrow={1}>
              {tab.name}
            </Text>
            <CountBadge count={tab.badgeCount} />
          </TabButton>
        ))}
      </Column>
    </Column>
  );
}
