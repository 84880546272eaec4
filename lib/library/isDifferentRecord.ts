import isEqual from 'lodash/isEqual';

import { isObject } from '@/lib/storage/storedValue';

/** Compares as stored: a field that is undefined equals one that is absent. */
export function isDifferentRecord(stored: unknown, incoming: unknown): boolean {
  if (!isObject(stored) || !isObject(incoming)) return !isEqual(stored, incoming);
  return Object.keys({ ...stored, ...incoming }).some((field) =>
    isDifferentRecord(stored[field], incoming[field]),
  );
}
