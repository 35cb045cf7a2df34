import { findRecords, getAdminFirestore } from '@waystamp/dev/builders';
import { normalizeEmail } from '@waystamp/domain/signIn';

/** A worker runs one test at a time, so these are the current test's addresses. */
const signInEmails = new Set<string>();

export function recordSignIn(email: string): void {
  signInEmails.add(normalizeEmail(email));
}

/**
 * The Firestore emulator runs the listeners of closed pages again on every write, until the rules
 * deny them. Deleting the test's users causes that denial, so later tests do not slow down.
 */
export async function endAbandonedListeners(): Promise<void> {
  for (const email of signInEmails) {
    const [user] = await findRecords('users', { email });
    if (user) await getAdminFirestore().collection('users').doc(user.id).delete();
  }
  signInEmails.clear();
}
