import type { Query } from 'firebase-admin/firestore';
import { getCollection, getReference } from '../database/documents';
import type { PropagationJob, UserJob } from '../database/serverRecords';
import type { Dependencies } from '../dependencies';
import { updateAuthAccount } from '../people/authAccounts';
import { copyCategoryName } from './copyCategoryName';
import { rerouteItems } from './rerouteItems';
import { rewriteActor } from './rewriteActor';
import { updateReports } from './updateReports';

async function runUserJob(dependencies: Dependencies, job: UserJob): Promise<void> {
  const { firestore, auth } = dependencies;
  const user = (await getReference(firestore, 'users', job.subject_id).get()).data();
  if (!user) return;

  await updateAuthAccount(auth, user);
  await updateReports(firestore, user.id, job.successor_id);
  await rerouteItems(dependencies, user, job.id);
  if (job.is_renamed) {
    await rewriteActor(firestore, user.id, { actor_id: user.id, actor_name: user.full_name });
  }
}

/** A job derives its writes from the live documents, so running it again is harmless. */
async function runJobs(dependencies: Dependencies, query: Query<PropagationJob>): Promise<void> {
  const { docs } = await query.get();
  // Oldest first, so that the successor of an interrupted hand-over still gets the reports.
  docs.sort((first, second) => first.createTime.toMillis() - second.createTime.toMillis());
  for (const snapshot of docs) {
    const job = snapshot.data();
    if (job.subject_type === 'user') await runUserJob(dependencies, job);
    else await copyCategoryName(dependencies.firestore, job.subject_id);
    await snapshot.ref.delete();
  }
}

/** Runs the jobs of one user or category, including any that an earlier call left unfinished. */
export function runJobsFor(dependencies: Dependencies, subjectId: string): Promise<void> {
  const jobs = getCollection(dependencies.firestore, 'propagationJobs');
  return runJobs(dependencies, jobs.where('subject_id', '==', subjectId));
}

export function runAllJobs(dependencies: Dependencies): Promise<void> {
  return runJobs(dependencies, getCollection(dependencies.firestore, 'propagationJobs'));
}
