import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParamList } from './routes';

const ID = ':id([A-Za-z0-9-]{1,64})';

/** Addresses are user input: an unknown query value is dropped. */
function createParser(pattern: RegExp): (value: string) => string | undefined {
  return (value) => (pattern.test(value) ? value : undefined);
}

const parseId = createParser(/^[A-Za-z0-9-]{1,64}$/);
const queueParsers = {
  id: parseId,
  itemType: createParser(/^(trip|expense)$/),
  filter: createParser(/^(all|trip|expense|decided)$/),
};

/** The address of each screen in a browser. */
export const linking: LinkingOptions<StackParamList> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Trips: 'trips',
          Expenses: 'expenses',
          Approvals: { path: 'approvals', parse: queueParsers },
          Inbox: 'inbox',
          Profile: 'profile',
        },
      },
      Trip: `trips/${ID}`,
      NewTrip: `trips/${ID}/new`,
      EditTrip: `trips/${ID}/edit`,
      Expense: `expenses/${ID}`,
      NewExpense: { path: `expenses/${ID}/new`, parse: { tripId: parseId, previousId: parseId } },
      EditExpense: `expenses/${ID}/edit`,
      Review: { path: `approvals/:itemType(trip|expense)/${ID}`, parse: queueParsers },
      Users: 'users',
      NewUser: { path: 'users/new', parse: { role: createParser(/^approver$/) } },
      User: `users/${ID}`,
      Categories: 'categories',
    },
  },
};
