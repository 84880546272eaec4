import { useEffect, useState } from 'react';

/** Becomes true, and stays true, once `isRunning` has held for `delayMs`. */
export function useHasElapsed(delayMs: number, isRunning = true): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isRunning) return undefined;
    const timerId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timerId);
  }, [delayMs, isRunning]);

  return hasElapsed;
}
