import type { User } from '@waystamp/domain/records';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

function ignoreErrorCode(code: string): (error: unknown) => void {
  return (error) => {
    if (!(error instanceof FirebaseAuthError && error.code === code)) throw error;
  };
}

/** A user has no Auth account until their first sign-in. */
const ignoreMissingAccount = ignoreErrorCode('auth/user-not-found');

/** The server creates the account, because a deployment turns off account creation by clients. */
export async function ensureAuthAccount(auth: Auth, userId: string): Promise<void> {
  await auth.createUser({ uid: userId }).catch(ignoreErrorCode('auth/uid-already-exists'));
}

export async function updateAuthAccount(auth: Auth, user: User): Promise<void> {
  await auth.updateUser(user.id, { disabled: !user.active }).catch(ignoreMissingAccount);
  if (!user.active) await auth.revokeRefreshTokens(user.id).catch(ignoreMissingAccount);
}

export async function deleteAuthAccount(auth: Auth, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreMissingAccount);
}
