import { Text } from '@tamagui/core';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Pressable, type PressableProps } from '../components/Pressable';
import { Column } from '../components/Stack';
import type { Tab } from './useTabs';

export function TabButton({ tab, ...pressableProps }: PressableProps & { tab: Tab }): ReactElement {
  const countAttribute = Platform.OS === 'web' ? 'aria-description' : 'aria-valuetext';
  return (
    <Pressable
      // iOS has no accessibility trait for a tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={tab.name}
      aria-selected={tab.isActive}
      {...(tab.badgeCount > 0 && { [countAttribute]: `${tab.badgeCount} waiting` })}
      borderRadius="control"
      outlineOffset={-2}
      {...pressableProps}
    />
  );
}

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Column
      minWidth={18}
      height={18}
      paddingHorizontal={5}
      alignItems="center"
      justifyContent="center"
      borderRadius="full"
      backgroundColor="color"
    >
      <Text
        fontFamily="body"
        fontSize={11}
        fontWeight="700"
        color="color-inverse"
        allowFontScaling={false}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </Column>
  );
}
