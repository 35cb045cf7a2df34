import type { CallableInput } from '@waystamp/domain/contracts';
import { getDateAtOffset } from '@waystamp/domain/dates';
import type { Approval, Instant, Item } from '@waystamp/domain/records';
import {
  getItemReference,
  getReference,
  readDocuments,
  runTransaction,
  type TransactionScope,
} from '../database/documents';
import { defineCallable } from '../defineCallable';
import { FailureError } from '../FailureError';
import { requireMember } from '../signIn/session';
import { applyTransition } from './applyTransition';
import { assertTransition } from './assertTransition';
import { assertCanRead, getParentTripReference } from './itemAccess';
import { readRoute } from './routes';
import type { TransitionContext } from './transitionContext';

type TransitionInput = CallableInput<'transitionItem'>;

function assertSameRequest(approval: Approval, input: TransitionInput, actorId: string): void {
  const isSameRequest =
    approval.actor_id === actorId &&
    approval.item_type === input.itemType &&
    approval.item_id === input.itemId &&
    approval.action === input.action;
  if (isSameRequest) return;
  const fieldErrors = { requestId: 'requestId already identifies a different action' };
  throw new FailureError({ reason: 'invalid_input', fieldErrors });
}

async function runTransition(
  scope: TransactionScope,
  input: TransitionInput,
  actorId: string,
  now: Instant,
): Promise<Item> {
  const { firestore, transaction } = scope;
  const [actor, item, earlierApproval] = await readDocuments(transaction, [
    getReference(firestore, 'users', actorId),
    getItemReference(firestore, input.itemType, input.itemId),
    getReference(firestore, 'approvals', input.requestId),
  ]);
  if (!actor?.active) throw new FailureError({ reason: 'inactive' });
  if (item?.org_id !== actor.org_id) throw new FailureError({ reason: 'not_found' });
  if (earlierApproval) {
    assertSameRequest(earlierApproval, input, actorId);
    assertCanRead(item, actorId);
    return item;
  }

  const ownerReference = getReference(firestore, 'users', item.owner_id);
  const owner = item.owner_id === actorId ? actor : (await transaction.get(ownerReference)).data();
  if (!owner) throw new FailureError({ reason: 'not_found' });
  const [[trip], route] = await Promise.all([
    readDocuments(transaction, [getParentTripReference(firestore, item)]),
    readRoute(scope, owner),
  ]);

  const context: TransitionContext = {
    input,
    now,
    today: getDateAtOffset(now, input.utcOffsetMinutes),
    actor,
    owner,
    item,
    parentTrip: trip?.owner_id === owner.id ? trip : undefined,
    route,
  };
  assertTransition(context);
  return applyTransition(scope, context);
}

/** Submits, approves, rejects, returns or cancels. A repeated `requestId` writes nothing. */
export const transitionItem = defineCallable(
  'transitionItem',
  requireMember,
  async ({ firestore, getNow }, { input, caller }) => {
    const item = await runTransaction(firestore, (scope) =>
      runTransition(scope, input, caller.id, getNow()),
    );
    return { item };
  },
);
