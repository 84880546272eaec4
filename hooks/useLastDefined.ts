import { useState } from 'react';

/** Returns `value`, or its last defined value, so that a deleted record's screen can slide away. */
export function useLastDefined<T extends object>(value: T | undefined): T | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
