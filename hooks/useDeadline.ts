import { useEffect, useEffectEvent } from 'react';

/** Calls `onDeadline` once at the epoch time `deadlineMs`. An undefined deadline cancels it. */
export function useDeadline(deadlineMs: number | undefined, onDeadline: () => void): void {
  const handleDeadline = useEffectEvent(onDeadline);
  useEffect(() => {
    if (deadlineMs === undefined) return;
    const timer = setTimeout(() => handleDeadline(), Math.max(0, deadlineMs - Date.now()));
    return () => clearTimeout(timer);
  }, [deadlineMs]);
}
