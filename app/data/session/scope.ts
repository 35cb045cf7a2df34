export interface Timer {
  /** Replaces any pending run. */
  restart: (delayMs: number) => void;
  /** Keeps a pending run, so that a stream of calls cannot postpone it. */
  startIfIdle: (delayMs: number) => void;
  cancel: () => void;
}

/** Owns the timers and subscriptions of one session, so that none outlives it. */
export interface Scope {
  isClosed: () => boolean;
  addCleanup: (cleanup: () => void) => void;
  createTimer: (callback: () => void) => Timer;
  close: () => void;
}

export function createScope(): Scope {
  const cleanups = new Set<() => void>();
  let isClosed = false;

  function createTimer(callback: () => void): Timer {
    let handle: ReturnType<typeof setTimeout> | undefined;

    function cancelTimer(): void {
      clearTimeout(handle);
      handle = undefined;
      cleanups.delete(cancelTimer);
    }

    function startIfIdle(delayMs: number): void {
      if (isClosed || handle !== undefined) return;
      cleanups.add(cancelTimer);
      handle = setTimeout(() => {
        cancelTimer();
        callback();
      }, delayMs);
    }

    function restartTimer(delayMs: number): void {
      cancelTimer();
      startIfIdle(delayMs);
    }

    return { restart: restartTimer, startIfIdle, cancel: cancelTimer };
  }

  return {
    isClosed: () => isClosed,
    addCleanup(cleanup) {
      if (isClosed) cleanup();
      else cleanups.add(cleanup);
    },
    createTimer,
    close() {
      isClosed = true;
      for (const cleanup of cleanups) cleanup();
      cleanups.clear();
    },
  };
}
