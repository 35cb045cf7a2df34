import { randomBytes } from 'node:crypto';
import { createAttachment, createExpense } from '@waystamp/dev/builders';
import type { Trip } from '@waystamp/domain/records';

/** Creates what exists when the app calls `put`: a draft, and its attachment record not uploaded. */
export async function createPendingUpload(trip: Trip, byteCount = 256) {
  const document = { mime: 'image/jpeg' as const, bytes: new Uint8Array(randomBytes(byteCount)) };
  const expense = await createExpense(trip, { documents: [] });
  const { id, object_path } = await createAttachment(expense, document, { uploaded: false });
  return { expense, file: { id, ...document }, path: object_path };
}
