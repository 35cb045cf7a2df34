import type { Instant } from '@waystamp/domain/records';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from './mail/Mailer';

/** Everything that a handler uses from its environment. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  mailer: Mailer;
  getNow: () => Instant;
  /** Read on demand, because only the sign-in functions receive the secret. */
  getHashKey: () => string;
  appUrl: string;
}
