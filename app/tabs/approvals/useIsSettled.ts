import { useEffect, useState } from 'react';

/** The longest interval that the platforms treat as one double tap. */
const DOUBLE_TAP_WINDOW_MS = 500;

/** Is false for a moment after `key` changes, while a tap may still be meant for the old content. */
export function useIsSettled(key: string): boolean {
  const [settledKey, setSettledKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return settledKey === key;
}
