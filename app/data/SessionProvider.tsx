import type { User } from '@waystamp/domain/records';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { connectivity } from '../device/connectivity';
import { fileStorage } from '../device/documents/fileStorage';
import type { AuthController } from './auth/authController';
import { createId } from './createId';
import { throwAsFailure } from './failure';
import { CurrentSession } from './hooks/useView';
import type { Device } from './session/context';
import { openSession, type Session } from './session/session';
import { deviceStorage } from './storage/deviceStorage';

interface Props {
  auth: AuthController;
  user: User;
  /** Shown until the device's drafts and cache are read. */
  fallback: ReactNode;
  children: ReactNode;
}

const device: Device = { storage: deviceStorage, fileStorage, connectivity, createId };

/** If the device's storage cannot be read, it throws to the nearest error boundary. */
export function SessionProvider({ auth, user, fallback, children }: Props): ReactNode {
  const [{ session, error }, setResult] = useState<{ session?: Session; error?: unknown }>({});
  // A change to the user's record must not reopen the session.
  const openUserSession = useEffectEvent(() => openSession(auth, user, device));

  useEffect(() => {
    const opening = openUserSession();
    let isCurrent = true;
    opening.then(
      (opened) => isCurrent && setResult({ session: opened }),
      (reason: unknown) => isCurrent && setResult({ error: reason }),
    );
    return () => {
      isCurrent = false;
      void Promise.allSettled([opening.then(({ scope }) => scope.close())]);
    };
  }, [auth, user.id]);

  if (error) throwAsFailure(error);
  if (session?.userId !== user.id) return fallback;
  return <CurrentSession value={session}>{children}</CurrentSession>;
}
