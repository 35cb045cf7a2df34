import { isDeepStrictEqual } from 'node:util';
import type { Instant, Item, Notification, User } from '@waystamp/domain/records';
import { canReview, computeRoute, type Route } from '@waystamp/domain/routing';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import {
  getCollection,
  getItemReference,
  readByIds,
  readDocuments,
  runTransaction,
  type TransactionScope,
} from '../database/documents';
import { buildQuery, readPages } from '../database/queries';
import type { Dependencies } from '../dependencies';
import { buildNotifications, writeNotifications } from '../notifications/notifications';
import { readActiveAdmins } from '../people/readUsers';
import { getRecipientIds, readDirectReviewers, toRouteFields } from '../workflow/routes';

interface Rerouting {
  jobId: string;
  orgId: string;
  now: Instant;
}

/** Covers the items that the user owns, reviews, or may have become a reviewer of. */
function buildAffectedItemQueries(firestore: Firestore, user: User): Query<Item>[] {
  const { id, org_id } = user;
  const queries: Query<Item>[] = [
    buildQuery(firestore, 'tripsByOwner', { owner_id: id }),
    buildQuery(firestore, 'expensesByOwner', { owner_id: id }),
    buildQuery(firestore, 'tripsByReviewer', { reviewer_ids: id }),
    buildQuery(firestore, 'expensesByReviewer', { reviewer_ids: id }),
  ];
  if (!canReview(user)) return queries;

  for (const owner_department of user.approval_scope) {
    queries.push(
      buildQuery(firestore, 'tripsByDepartment', { org_id, owner_department }),
      buildQuery(firestore, 'expensesByDepartment', { org_id, owner_department }),
    );
  }
  if (user.role === 'admin') {
    queries.push(
      buildQuery(firestore, 'tripsByOrganizationAndStatus', { org_id, status: 'submitted' }),
      buildQuery(firestore, 'expensesByOrganizationAndStatus', { org_id, status: 'submitted' }),
    );
  }
  return queries;
}

/** An item that is no longer pending loses reviewers whose authority ended, and gains none. */
function restrictRoute(route: Route, item: Item): Route {
  if (item.status === 'submitted') return route;
  const isStillAssigned = route.assignedApprover?.id === item.assigned_approver_id;
  return {
    ...route,
    reviewerIds: item.reviewer_ids.filter((id) => route.reviewerIds.includes(id)),
    assignedApprover: isStillAssigned ? route.assignedApprover : null,
    recipientIds: [],
  };
}

/** The job is the event, so a reviewer gets one notification however many items move. */
function buildHandOverNotifications(
  item: Item,
  route: Route,
  { jobId, now }: Rerouting,
): Notification[] {
  const newRecipientIds = route.recipientIds.filter((id) => !getRecipientIds(item).includes(id));
  return buildNotifications(jobId, newRecipientIds, {
    org_id: item.org_id,
    kind: 'new_pending',
    action: null,
    item_type: item.item_type,
    item_id: item.id,
    title: 'Reviews handed over to you',
    body: 'Trips or expenses that were already waiting are now yours to review in Approvals.',
    mentioned_user_ids: [item.owner_id],
    created_at: now,
  });
}

/** Reads the users in the same transaction, so a concurrent job cannot leave a stale route. */
async function reroutePage(
  scope: TransactionScope,
  references: readonly DocumentReference<Item>[],
  rerouting: Rerouting,
): Promise<void> {
  const { firestore, transaction } = scope;
  const items = (await readDocuments(transaction, references))
    .filter((item) => item !== undefined)
    .filter((item) => item.submitted_at !== null);
  const ownerIds = items.map(({ owner_id }) => owner_id);
  const owners = await readByIds(transaction, getCollection(firestore, 'users'), ownerIds);
  const candidates = [
    ...(await readDirectReviewers(scope, rerouting.orgId, [...owners.values()])),
    ...(await readActiveAdmins(scope, rerouting.orgId)),
  ];

  const notifications = new Map<string, Notification>();
  for (const item of items) {
    const owner = owners.get(item.owner_id);
    if (!owner) continue;
    const route = restrictRoute(computeRoute(owner, candidates), item);
    const fields = toRouteFields(owner, route);
    if (isDeepStrictEqual(item, { ...item, ...fields })) continue;

    transaction.update(getItemReference(firestore, item.item_type, item.id), fields);
    for (const notification of buildHandOverNotifications(item, route, rerouting)) {
      notifications.set(notification.id, notification);
    }
  }
  writeNotifications(scope, [...notifications.values()]);
}

/** Updates the routes and the owner's name on items after a change to `user`. Revisions stay. */
export async function rerouteItems(
  { firestore, getNow }: Dependencies,
  user: User,
  jobId: string,
): Promise<void> {
  const rerouting = { jobId, orgId: user.org_id, now: getNow() };
  const visitedPaths = new Set<string>();
  for (const query of buildAffectedItemQueries(firestore, user)) {
    for await (const page of readPages(query.select())) {
      const references = page
        .map(({ ref }) => ref as DocumentReference<Item>)
        .filter(({ path }) => !visitedPaths.has(path));
      if (references.length === 0) continue;
      await runTransaction(firestore, (scope) => reroutePage(scope, references, rerouting));
      for (const { path } of references) visitedPaths.add(path);
    }
  }
}
