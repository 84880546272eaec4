import isEqual from 'lodash/isEqual';

/** Compares as stored: a field that is undefined equals one that is absent. */
export function isDifferentRecord(stored: object, incoming: object): boolean {
  return !isEqual(JSON.parse(JSON.stringify(stored)), JSON.parse(JSON.stringify(incoming)));
}
