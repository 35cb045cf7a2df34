import { constants } from 'node:os';

/** A failure that the developer can act on. Only its message is printed. */
export class UsageError extends Error {}

const cleanups: (() => unknown)[] = [];
let isExiting = false;

/** Registers `cleanup` to run however the script ends. Cleanups run in reverse order. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

async function exitScript(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
}

/** Reports `error` and exits after the cleanups. Errors caused by the shutdown are not reported. */
export function failScript(error: unknown): void {
  if (!isExiting) console.error(error instanceof UsageError ? error.message : error);
  void exitScript(1);
}

/** Never settles. A script that returns it runs until it receives a signal. */
export function waitForSignal(): Promise<never> {
  return new Promise(() => undefined);
}

/** Runs `main`, then the cleanups, and exits with the code that `main` returns. */
export function runScript(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => {
      if (!isExiting) console.log('Stopping');
      void exitScript(128 + constants.signals[signal]);
    });
  }
  process.on('uncaughtException', failScript);
  main().then(exitScript, failScript);
}
