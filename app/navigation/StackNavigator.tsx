import { StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Column, Row } from '../components/Stack';
import { ToastHost } from '../components/Toast';
import { useCurrentUser } from '../data/hooks/session';
import { useIsWide } from '../hooks/useIsWide';
import { CategoriesScreen } from '../tabs/admin/CategoriesScreen';
import { NewUserScreen, UserScreen } from '../tabs/admin/UserScreens';
import { UsersScreen } from '../tabs/admin/UsersScreen';
import { ReviewScreen } from '../tabs/approvals/ReviewScreen';
import { EditExpenseScreen, NewExpenseScreen } from '../tabs/expenses/ExpenseEditorScreens';
import { PushDelivery } from '../tabs/push/PushDelivery';
import { TripEditorScreen } from '../tabs/trips/TripEditorScreen';
import { getActiveTab } from './getActiveTab';
import { ItemScreen } from './ItemScreen';
import { OfflineBanner } from './OfflineBanner';
import type { StackParamList } from './routes';
import { SideRail } from './SideRail';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactElement {
  const user = useCurrentUser();
  const isWide = useIsWide();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ children, navigation, state }) => (
        <Row flex={1} minHeight={0} alignItems="stretch">
          {isWide && (
            <SideRail
              activeTab={getActiveTab(state)}
              onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
            />
          )}
          <Column role="main" flex={1} position="relative">
            <OfflineBanner />
            {children}
            <ToastHost />
            <PushDelivery />
          </Column>
        </Row>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Trip" component={ItemScreen} />
      <Stack.Screen name="NewTrip" component={TripEditorScreen} options={{ title: 'New trip' }} />
      <Stack.Screen name="EditTrip" component={TripEditorScreen} options={{ title: 'Edit trip' }} />
      <Stack.Screen name="Expense" component={ItemScreen} />
      <Stack.Screen
        name="NewExpense"
        component={NewExpenseScreen}
        options={{ title: 'New expense' }}
      />
      <Stack.Screen
        name="EditExpense"
        component={EditExpenseScreen}
        options={{ title: 'Edit expense' }}
      />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="User" component={UserScreen} />
      {user.role === 'admin' && (
        <>
          <Stack.Screen name="Users" component={UsersScreen} />
          <Stack.Screen name="NewUser" component={NewUserScreen} options={{ title: 'New user' }} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
