import { memo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { SPACE } from '../theme/metrics';
import { CountBadge, TabButton } from './TabButton';
import { useTabs, type Tab, type TabListProps } from './useTabs';

// The navigator renders the bar twice for each change of tab.
const TabContent = memo(function TabContent({
  name,
  icon,
  isActive,
  badgeCount,
}: Tab): ReactElement {
  return (
    <>
      <Column
        position="relative"
        width={56}
        height={30}
        alignItems="center"
        justifyContent="center"
        borderRadius={15}
        backgroundColor={isActive ? 'surface-muted' : 'surface'}
      >
        <Icon name={icon} size={22} color={isActive ? 'color' : 'color-muted'} />
        <Row position="absolute" top={-3} left={32} width={40}>
          <CountBadge count={badgeCount} />
        </Row>
      </Column>
      {/* As in the platforms' own tab bars, the label keeps its size: five must fit in a row. */}
      <Text
        fontSize={12}
        allowFontScaling={false}
        strong={isActive}
        muted={!isActive}
        numberOfLines={1}
      >
        {name}
      </Text>
    </>
  );
});

export function TabBar({ activeTab, onSelect }: TabListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabs = useTabs(activeTab);
  return (
    <Row
      role="tablist"
      paddingTop={6}
      paddingHorizontal="xs"
      paddingBottom={Math.max(insets.bottom, SPACE.md)}
      borderTopWidth={1}
      borderColor="divider"
      backgroundColor="surface"
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          flex={1}
          alignItems="center"
          gap={2}
          paddingTop={2}
          onPress={() => onSelect(tab.name)}
        >
          <TabContent {...tab} />
        </TabButton>
      ))}
    </Row>
  );
}
