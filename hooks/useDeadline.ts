import { useEffect, useEffectEvent } from 'react';

/** Calls `onDeadline` once when `performance.now()` reaches `deadlineMs`. Undefined cancels it. */
export function useDeadline(deadlineMs: number | undefined, onDeadline: () => void): void {
  const handleDeadline = useEffectEvent(onDeadline);
  useEffect(() => {
    if (deadlineMs === undefined) return;
    const timer = setTimeout(() => handleDeadline(), Math.max(0, deadlineMs - performance.now()));
    return () => clearTimeout(timer);
  }, [deadlineMs]);
}
