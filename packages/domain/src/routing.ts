import type { User } from './records';

export interface Route {
  /** Empty if nobody can review the owner's items. */
  reviewerIds: string[];
  assignedApprover: User | null;
  /** The reviewers who are notified of a submission and reminded of it. */
  recipientIds: string[];
  /** False if neither a named approver nor a scope covers the owner. */
  isCovered: boolean;
}

export function canReview(user: Pick<User, 'active' | 'role'>): boolean {
  return user.active && user.role !== 'employee';
}

/**
 * Decides who reviews the items of `owner`. `candidates` must include the owner's approver, the
 * users whose scope holds the owner's department and the administrators; other users are ignored.
 */
export function computeRoute(owner: User, candidates: readonly User[]): Route {
  const eligibleUsers = candidates.filter(
    (user) => canReview(user) && user.org_id === owner.org_id && user.id !== owner.id,
  );
  const assignedApprover = eligibleUsers.find((user) => user.id === owner.approver_id) ?? null;
  const directReviewers = eligibleUsers.filter(
    (user) => user.id === owner.approver_id || user.approval_scope.includes(owner.department),
  );
  const reviewers =
    directReviewers.length > 0
      ? directReviewers
      : eligibleUsers.filter((user) => user.role === 'admin');
  const reviewerIds = [...new Set(reviewers.map((user) => user.id))].sort();
  return {
    reviewerIds,
    assignedApprover,
    recipientIds: assignedApprover ? [assignedApprover.id] : reviewerIds,
    isCovered: directReviewers.length > 0,
  };
}
