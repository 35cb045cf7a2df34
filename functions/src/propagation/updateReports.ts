import { canReview } from '@waystamp/domain/routing';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, readByIds, runTransaction } from '../database/documents';
import { buildQuery, readPages } from '../database/queries';

/**
 * Copies the approver's name onto their reports. If the approver no longer reviews, the reports
 * move to the successor; without one, and for the successor themself, the approver is cleared.
 */
export async function updateReports(
  firestore: Firestore,
  approverId: string,
  successorId: string | null,
): Promise<void> {
  const users = getCollection(firestore, 'users');
  const reportsQuery = buildQuery(firestore, 'usersByApprover', { approver_id: approverId });
  for await (const page of readPages(reportsQuery.select())) {
    const reportIds = page.map(({ id }) => id);
    await runTransaction(firestore, async ({ transaction }) => {
      const [candidates, reports] = await Promise.all([
        readByIds(transaction, users, [approverId, successorId]),
        readByIds(transaction, users, reportIds),
      ]);
      // In the order requested: the approver, then the successor.
      const reviewers = [...candidates.values()].filter(canReview);
      for (const report of reports.values()) {
        if (report.approver_id !== approverId) continue;
        const approver = reviewers.find(({ id }) => id !== report.id);
        transaction.update(users.doc(report.id), {
          approver_id: approver?.id ?? null,
          approver_name: approver?.full_name ?? null,
        });
      }
    });
  }
}
