import { useEffect, useState } from 'react';

/** Returns the whole seconds until `startedAt + durationSeconds`, also after time in the background. */
export function useCountdown(startedAt: number, durationSeconds: number): number {
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.floor(Math.max(0, now - startedAt) / 1000);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingSeconds;
}
