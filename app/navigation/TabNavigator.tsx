import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { canReview } from '@waystamp/domain/routing';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useCurrentUser } from '../data/hooks/session';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsWide } from '../hooks/useIsWide';
import { ApprovalsScreen } from '../tabs/approvals/ApprovalsScreen';
import { useRecoveredCameraPhoto } from '../tabs/documents/useRecoveredCameraPhoto';
import { ExpensesScreen } from '../tabs/expenses/ExpensesScreen';
import { InboxScreen } from '../tabs/inbox/InboxScreen';
import { ProfileScreen } from '../tabs/profile/ProfileScreen';
import { usePushTaps } from '../tabs/push/usePushTaps';
import { TripsScreen } from '../tabs/trips/TripsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator<TabParamList>();

/** The bottom of the stack. It stays mounted, so it also handles what launches the app. */
export function TabNavigator(): ReactElement {
  const user = useCurrentUser();
  const isWide = useIsWide();
  const stackNavigation = useAppNavigation();
  usePushTaps();
  useRecoveredCameraPhoto((id) => stackNavigation.navigate('EditExpense', { id }));

  return (
    <Tabs.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={({ state, navigation }) =>
        !isWide && (
          <TabBar
            activeTab={state.routeNames[state.index] ?? 'Trips'}
            onSelect={(name) => navigation.navigate(name)}
          />
        )
      }
    >
      <Tabs.Screen name="Trips" component={TripsScreen} />
      <Tabs.Screen name="Expenses" component={ExpensesScreen} />
      {canReview(user) && <Tabs.Screen name="Approvals" component={ApprovalsScreen} />}
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
