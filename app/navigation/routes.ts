import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { ItemType } from '@waystamp/domain/records';
import type { QueueFilter } from '../data/cache/userQueries';

export type { QueueFilter };

export interface ItemReference {
  itemType: ItemType;
  id: string;
}

export type TabParamList = {
  Trips: undefined;
  Expenses: undefined;
  /** On wide screens the parameters also name the item shown beside the queue. */
  Approvals: (Partial<ItemReference> & { filter?: QueueFilter }) | undefined;
  Inbox: undefined;
  Profile: undefined;
};

/** A new item gets its id when its editor opens, so that a reload returns to the same draft. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Trip: { id: string };
  NewTrip: { id: string };
  EditTrip: { id: string };
  Expense: { id: string };
  /** `previousId` names the expense whose trip, date, currency and category are carried on. */
  NewExpense: { id: string; tripId?: string; previousId?: string };
  EditExpense: { id: string };
  Review: ItemReference & { filter?: QueueFilter };
  Users: undefined;
  NewUser: { role?: 'approver' } | undefined;
  User: { id: string; welcome?: 'failed' };
  Categories: undefined;
};

export interface ScreenProps<Name extends keyof StackParamList> {
  route: RouteProp<StackParamList, Name>;
}

export const DETAIL_ROUTES = { trip: 'Trip', expense: 'Expense', user: 'User' } as const;
export const EDITOR_ROUTES = { trip: 'EditTrip', expense: 'EditExpense' } as const;
