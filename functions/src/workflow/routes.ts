import type { Item, User } from '@waystamp/domain/records';
import { computeRoute, type Route } from '@waystamp/domain/routing';
import { getCollection, readByIds, type TransactionScope } from '../database/documents';
import { readDepartments } from '../people/departments';
import { readActiveAdmins } from '../people/readUsers';

export type RouteFields = Pick<
  Item,
  | 'owner_name'
  | 'owner_department'
  | 'reviewer_ids'
  | 'assigned_approver_id'
  | 'assigned_approver_name'
>;

/** Reads the approvers of `owners`, and the users whose scope holds one of their departments. */
export async function readDirectReviewers(
  scope: TransactionScope,
  orgId: string,
  owners: readonly User[],
): Promise<User[]> {
  const departmentNames = owners.map(({ department }) => department);
  const departments = await readDepartments(scope, orgId, departmentNames);
  const usersById = await readByIds(scope.transaction, getCollection(scope.firestore, 'users'), [
    ...owners.map(({ approver_id }) => approver_id),
    ...[...departments.values()].flatMap(({ reviewer_ids }) => reviewer_ids),
  ]);
  return [...usersById.values()];
}

/** Computes the live route. It runs a query only for an owner without a direct reviewer. */
export async function readRoute(scope: TransactionScope, owner: User): Promise<Route> {
  const route = computeRoute(owner, await readDirectReviewers(scope, owner.org_id, [owner]));
  if (route.isCovered) return route;
  return computeRoute(owner, await readActiveAdmins(scope, owner.org_id));
}

export function toRouteFields(owner: User, route: Route): RouteFields {
  return {
    owner_name: owner.full_name,
    owner_department: owner.department,
    reviewer_ids: route.reviewerIds,
    assigned_approver_id: route.assignedApprover?.id ?? null,
    assigned_approver_name: route.assignedApprover?.full_name ?? null,
  };
}

/** Returns the `recipientIds` of the route that is stored on an item. */
export function getRecipientIds(item: RouteFields): string[] {
  return item.assigned_approver_id === null ? item.reviewer_ids : [item.assigned_approver_id];
}
