import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';

const TABS_BY_SCREEN: Record<string, string | undefined> = {
  Expense: 'Expenses',
  NewExpense: 'Expenses',
  EditExpense: 'Expenses',
  Review: 'Approvals',
  Users: 'Profile',
  NewUser: 'Profile',
  User: 'Profile',
  Categories: 'Profile',
};

/** Returns the tab that the user came from or, after a pasted address, the screen's own tab. */
export function getActiveTab({ routes: [tabsRoute, pushedRoute] }: NavigationState): string {
  const visitedTab = tabsRoute && getFocusedRouteNameFromRoute(tabsRoute);
  return visitedTab ?? TABS_BY_SCREEN[pushedRoute?.name ?? ''] ?? 'Trips';
}
