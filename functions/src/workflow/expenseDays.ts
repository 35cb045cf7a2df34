import type { CalendarDate, Expense } from '@waystamp/domain/records';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import {
  deriveId,
  getCollection,
  getReference,
  readByIds,
  type TransactionScope,
} from '../database/documents';
import type { ExpenseDay } from '../database/serverRecords';

function getDayReference(
  firestore: Firestore,
  ownerId: string,
  date: CalendarDate,
): DocumentReference<ExpenseDay> {
  return getReference(firestore, 'expenseDays', deriveId(ownerId, date));
}

/** Reads the owner's expenses that were ever submitted for the date of `expense`. */
export async function readSameDayExpenses(
  { firestore, transaction }: TransactionScope,
  { owner_id, spent_on }: Expense,
): Promise<Expense[]> {
  if (spent_on === null) return [];
  const day = (await transaction.get(getDayReference(firestore, owner_id, spent_on))).data();
  const expensesById = await readByIds(
    transaction,
    getCollection(firestore, 'expenses'),
    day?.expense_ids ?? [],
  );
  return [...expensesById.values()];
}

/** This write makes two submissions for one day conflict, so the later one counts the earlier. */
export function addToExpenseDay(
  { firestore, transaction }: TransactionScope,
  { id, owner_id, spent_on }: Expense,
): void {
  if (spent_on === null) throw new Error('expense.spent_on must be non-null after validation');
  const reference = getDayReference(firestore, owner_id, spent_on);
  transaction.set(
    reference,
    { id: reference.id, owner_id, expense_ids: FieldValue.arrayUnion(id) },
    { merge: true },
  );
}

export function buildExpenseDaysQuery(firestore: Firestore, ownerId: string): Query<ExpenseDay> {
  return getCollection(firestore, 'expenseDays').where('owner_id', '==', ownerId);
}
