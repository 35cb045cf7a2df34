import { getReference, type TransactionScope } from '../database/documents';
import type { PropagationJob } from '../database/serverRecords';

/** Commits `job` with the change that needs it, so that a crash after the commit loses no work. */
export function enqueueJob(
  { firestore, transaction }: TransactionScope,
  job: PropagationJob,
): void {
  transaction.create(getReference(firestore, 'propagationJobs', job.id), job);
}
