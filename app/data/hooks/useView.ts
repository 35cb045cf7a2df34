import { createContext, useContext, useEffect } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../session/session';
import type { View } from '../views/view';

export const CurrentSession = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  const session = useContext(CurrentSession);
  if (!session) throw new Error('Data hooks must be called inside a SessionProvider');
  return session;
}

/** Renders `view`, which must be memoized, and listens to its queries while mounted. */
export function useView<Value>(view: View<Value>): Value {
  const { store, subscriptions } = useSession();
  useEffect(() => {
    const releases = view.queries.map(subscriptions.retain);
    // Deferred, so that a component that mounts in the same commit takes over a live listener.
    return () => void Promise.resolve().then(() => releases.forEach((release) => release()));
  }, [subscriptions, view]);
  return useStore(store, view.select);
}
