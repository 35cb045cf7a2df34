import { randomUUID } from 'node:crypto';
import type { Category } from '@waystamp/domain/records';
import { isSameName } from '@waystamp/domain/text';
import { getReference, runTransaction, type TransactionScope } from '../database/documents';
import { buildQuery, readQuery } from '../database/queries';
import { defineCallable } from '../defineCallable';
import { FailureError } from '../FailureError';
import { enqueueJob } from '../propagation/enqueueJob';
import { runJobsFor } from '../propagation/runJobs';
import { requireAdmin } from '../signIn/session';

async function writeCategory(scope: TransactionScope, category: Category): Promise<void> {
  const { firestore, transaction } = scope;
  const { id, org_id, name } = category;
  const reference = getReference(firestore, 'categories', id);
  const previous = (await transaction.get(reference)).data();
  if (previous && previous.org_id !== org_id) throw new FailureError({ reason: 'not_found' });

  const query = buildQuery(firestore, 'categoriesByOrganization', { org_id });
  const categories = await readQuery(transaction, query);
  if (categories.some((other) => other.id !== id && isSameName(other.name, name))) {
    throw new FailureError({ reason: 'category_name_taken' });
  }

  transaction.set(reference, category);
  if (previous && previous.name !== name) {
    enqueueJob(scope, { id: randomUUID(), subject_type: 'category', subject_id: id });
  }
}

/** Adds or changes a category. Categories are disabled, never deleted. */
export const saveCategory = defineCallable(
  'saveCategory',
  requireAdmin,
  async (dependencies, { input, caller }) => {
    const category = { ...input.fields, id: input.categoryId, org_id: caller.org_id };
    await runTransaction(dependencies.firestore, (scope) => writeCategory(scope, category));
    await runJobsFor(dependencies, category.id);
    return { category };
  },
);
