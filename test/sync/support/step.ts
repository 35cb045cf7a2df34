import type { Client, World } from './world';

export interface StepContext {
  world: World;
  client: Client;
  /** Picks an element by the run's seed, or returns undefined if there is none. */
  pick<Value>(values: readonly Value[]): Value | undefined;
}

/** Resolves to false if the step does not apply to the client's state, and so did nothing. */
export type Step = (context: StepContext) => Promise<boolean>;
