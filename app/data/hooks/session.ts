import type { CalendarDate, User } from '@waystamp/domain/records';
import { useStore } from 'zustand';
import type { Commands } from '../commands/commands';
import type { Services } from '../services';
import { useSession } from './useView';

export type { Commands };

export function useCurrentUser(): User {
  return useStore(useSession().store, (state) => state.user);
}

/** Whether our server is reachable. It is true until the first probe fails. */
export function useIsOnline(): boolean {
  return useStore(useSession().store, (state) => state.isOnline);
}

/** The date by the server's clock, at the device's UTC offset. */
export function useToday(): CalendarDate {
  return useStore(useSession().store, (state) => state.today);
}

/** Undefined until the services have loaded. */
export function useServices(): Services | undefined {
  return useStore(useSession().store, (state) => state.services);
}

export function useCommands(): Commands {
  return useSession().commands;
}
