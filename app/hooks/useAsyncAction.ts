import { useRef, useState } from 'react';
import { toFailure, type Failure } from '../data/failure';
import { describeFailure } from '../messages/describeFailure';

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Does nothing while a run is in progress, so a double tap starts one run. */
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
  errorMessage: string | undefined;
  clearFailure: () => void;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setFailure(undefined);
    action(...actionArguments)
      .catch((error: unknown) => setFailure(toFailure(error)))
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return {
    run: runAction,
    isPending,
    errorMessage: failure && describeFailure(failure),
    clearFailure: () => setFailure(undefined),
  };
}
