import type { Instant, SessionClaims, User } from '@waystamp/domain/records';
import { getReference } from '../database/documents';
import type { Dependencies } from '../dependencies';
import { DAY_MS } from '../durations';
import { FailureError } from '../FailureError';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

/** A verified ID token. It has session claims only if `verifySignInCode` issued it. */
export interface RequestAuth {
  uid: string;
  token: Partial<SessionClaims> & { firebase: { sign_in_provider: string } };
}

export function createSessionClaims(user: User, now: Instant): SessionClaims {
  const { role, org_id, session_version } = user;
  return { role, org_id, session_version, session_ends_at: now + SESSION_LIFETIME_MS };
}

export function allowAnyone(): Promise<null> {
  return Promise.resolve(null);
}

/** Callables accept revoked tokens, so the live user document decides, as it does in the rules. */
export async function requireMember(
  { firestore, getNow }: Dependencies,
  auth: RequestAuth | undefined,
): Promise<User> {
  if (!auth) throw new FailureError({ reason: 'unauthenticated' });

  const user = (await getReference(firestore, 'users', auth.uid).get()).data();
  if (!user?.active) throw new FailureError({ reason: 'inactive' });

  const { firebase, session_version, session_ends_at = 0 } = auth.token;
  const isSessionLive =
    firebase.sign_in_provider === 'custom' &&
    session_version === user.session_version &&
    session_ends_at > getNow();
  if (!isSessionLive) throw new FailureError({ reason: 'session_ended' });
  return user;
}

export async function requireAdmin(
  dependencies: Dependencies,
  auth: RequestAuth | undefined,
): Promise<User> {
  const user = await requireMember(dependencies, auth);
  if (user.role !== 'admin') throw new FailureError({ reason: 'forbidden' });
  return user;
}
