import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, getReference, readByIds, runTransaction } from '../database/documents';
import { buildQuery, readPages } from '../database/queries';

/** Updates `category_name` on the category's expenses that have been submitted. */
export async function copyCategoryName(firestore: Firestore, categoryId: string): Promise<void> {
  const categoryReference = getReference(firestore, 'categories', categoryId);
  const category = (await categoryReference.get()).data();
  if (!category) return;

  const collection = getCollection(firestore, 'expenses');
  const values = { org_id: category.org_id, category_id: categoryId };
  for await (const page of readPages(
    buildQuery(firestore, 'expensesByCategory', values).select(),
  )) {
    const expenseIds = page.map(({ id }) => id);
    await runTransaction(firestore, async ({ transaction }) => {
      // Read again, so that this page cannot overwrite a later rename.
      const { name } = (await transaction.get(categoryReference)).data() ?? category;
      const expenses = await readByIds(transaction, collection, expenseIds);
      for (const expense of expenses.values()) {
        if (expense.category_id !== categoryId || expense.category_name === null) continue;
        transaction.update(collection.doc(expense.id), { category_name: name });
      }
    });
  }
}
