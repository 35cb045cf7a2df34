import { randomUUID } from 'node:crypto';
import type { Category } from '@waystamp/domain/records';
import { isSameName } from '@waystamp/domain/text';
import { FieldValue } from 'firebase-admin/firestore';
import {
  getReference,
  readDocuments,
  runTransaction,
  type TransactionScope,
} from '../database/documents';
import { buildQuery, toRecords } from '../database/queries';
import { defineCallable } from '../defineCallable';
import { FailureError } from '../FailureError';
import { enqueueJob } from '../propagation/enqueueJob';
import { runJobsFor } from '../propagation/runJobs';
import { requireAdmin } from '../signIn/session';

async function writeCategory(scope: TransactionScope, category: Category): Promise<void> {
  const { firestore, transaction } = scope;
  const { id, org_id, name } = category;
  const reference = getReference(firestore, 'categories', id);
  const organizationReference = getReference(firestore, 'organizations', org_id);
  const [previous] = await readDocuments(transaction, [reference, organizationReference]);
  if (previous && previous.org_id !== org_id) throw new FailureError({ reason: 'not_found' });

  // The query takes no locks: a concurrent change conflicts on the organization's document.
  const { docs } = await buildQuery(firestore, 'categoriesByOrganization', { org_id }).get();
  if (toRecords(docs).some((other) => other.id !== id && isSameName(other.name, name))) {
    throw new FailureError({ reason: 'category_name_taken' });
  }

  transaction.set(reference, category);
  transaction.update(organizationReference, { category_revision: FieldValue.increment(1) });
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
