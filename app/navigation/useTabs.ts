import { canReview } from '@waystamp/domain/routing';
import type { IconName } from '../components/Icon';
import { useCounts } from '../data/hooks/counts';
import { useCurrentUser } from '../data/hooks/session';
import type { TabParamList } from './routes';

export type TabName = keyof TabParamList;

export interface Tab {
  name: TabName;
  icon: IconName;
  isActive: boolean;
  badgeCount: number;
}

export interface TabListProps {
  activeTab: string;
  onSelect: (name: TabName) => void;
}

/** Returns the tabs that the signed-in user's role has. */
export function useTabs(activeTab: string): Tab[] {
  const user = useCurrentUser();
  const counts = useCounts();
  const tabs = [
    { name: 'Trips', icon: 'airplane', badgeCount: 0 },
    { name: 'Expenses', icon: 'receipt', badgeCount: 0 },
    {
      name: 'Approvals',
      icon: 'checkmark-done-circle',
      badgeCount: counts.waitingTrips + counts.waitingExpenses,
    },
    { name: 'Inbox', icon: 'notifications', badgeCount: counts.unread },
    { name: 'Profile', icon: 'person', badgeCount: 0 },
  ] as const;
  return tabs
    .filter(({ name }) => name !== 'Approvals' || canReview(user))
    .map((tab) => {
      const isActive = tab.name === activeTab;
      return { ...tab, isActive, icon: isActive ? tab.icon : `${tab.icon}-outline` };
    });
}
