import type { ReactElement } from 'react';
import { useItem } from '../data/hooks/items';
import { useCurrentUser } from '../data/hooks/session';
import { Review } from '../tabs/approvals/Review';
import { UnloadedScreen } from '../tabs/common/LoadState';
import { ScreenHeader } from '../tabs/common/ScreenHeader';
import { ExpenseDetail } from '../tabs/expenses/ExpenseDetail';
import { TripDetail } from '../tabs/trips/TripDetail';
import type { ScreenProps } from './routes';

/** An item has one address: it shows the detail to its owner and the review to its reviewers. */
export function ItemScreen({ route }: ScreenProps<'Trip' | 'Expense'>): ReactElement {
  const user = useCurrentUser();
  const { record: item, status } = useItem(
    route.name === 'Trip' ? 'trip' : 'expense',
    route.params.id,
  );
  if (!item) return <UnloadedScreen title={route.name} status={status} />;
  if (item.owner_id !== user.id) {
    return <Review key={item.id} item={item} header={<ScreenHeader title="Review" />} />;
  }
  return item.item_type === 'trip' ? (
    <TripDetail key={item.id} trip={item} />
  ) : (
    <ExpenseDetail key={item.id} expense={item} />
  );
}
