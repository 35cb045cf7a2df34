import { getReference, readDocuments } from '../database/documents';
import { defineCallable } from '../defineCallable';
import { FailureError } from '../FailureError';
import { requireMember } from '../signIn/session';
import { assertCanRead, getParentTripReference } from './itemAccess';

/** Gives an expense's reviewers the spend of its trip, which they may not be allowed to read. */
export const getTripSpend = defineCallable(
  'getTripSpend',
  requireMember,
  async ({ firestore }, { input, caller }) => {
    const expense = (await getReference(firestore, 'expenses', input.expenseId).get()).data();
    if (expense?.org_id !== caller.org_id) throw new FailureError({ reason: 'not_found' });
    assertCanRead(expense, caller.id);

    const [trip] = await readDocuments(firestore, [getParentTripReference(firestore, expense)]);
    return { spend: trip?.owner_id === expense.owner_id ? trip.spend : [] };
  },
);
