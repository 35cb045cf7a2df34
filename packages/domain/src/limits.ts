/** Maximum text lengths. `firestore.rules` repeats those of client-written fields. */
export const MAX_LENGTH = {
  purpose: 200,
  city: 100,
  merchant: 120,
  name: 120,
  email: 254,
  employeeNumber: 40,
  phone: 40,
  amountText: 40,
  department: 60,
  category: 60,
  comment: 1000,
  notes: 2000,
  description: 2000,
  announcementTitle: 120,
  announcement: 2000,
} as const;

export const MIN_PURPOSE_LENGTH = 3;
export const MAX_SCOPE_DEPARTMENTS = 100;

export const MAX_ESTIMATE = 1_000_000;
export const MAX_EXPENSE_AMOUNT = 100_000;

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;

export function describeLengthLimit(maxLength: number): string {
  return `Use at most ${maxLength.toLocaleString('en-US')} characters.`;
}
