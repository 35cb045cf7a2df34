import type { CallableInput } from '@waystamp/domain/contracts';
import type { CalendarDate, Instant, Item, Trip, User } from '@waystamp/domain/records';
import type { Route } from '@waystamp/domain/routing';

/** What every step of a transition knows. The records are read in the transition's transaction. */
export interface TransitionContext {
  input: CallableInput<'transitionItem'>;
  now: Instant;
  /** The date at the actor's UTC offset. */
  today: CalendarDate;
  actor: User;
  owner: User;
  /** The item before the transition. */
  item: Item;
  /** The trip of an expense, if it exists and has the same owner. */
  parentTrip: Trip | undefined;
  /** Computed from the live user documents, not taken from `item`. */
  route: Route;
}
