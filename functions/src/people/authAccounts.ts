import type { User } from '@waystamp/domain/records';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

/** Auth creates its account at the first sign-in, so a user may have none. */
function ignoreMissingAccount(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}

export async function updateAuthAccount(auth: Auth, user: User): Promise<void> {
  await auth.updateUser(user.id, { disabled: !user.active }).catch(ignoreMissingAccount);
  if (!user.active) await auth.revokeRefreshTokens(user.id).catch(ignoreMissingAccount);
}

export async function deleteAuthAccount(auth: Auth, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreMissingAccount);
}
