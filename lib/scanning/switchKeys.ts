import type { AccessSettings } from '@/lib/students/accessSettings';

import type { SwitchName } from './scanner';

type SwitchKeys = Pick<AccessSettings, 'firstSwitchKeys' | 'secondSwitchKeys'>;

export function findSwitchForKey(keys: SwitchKeys, key: string): SwitchName | undefined {
  if (keys.firstSwitchKeys.includes(key)) return 'first';
  return keys.secondSwitchKeys.includes(key) ? 'second' : undefined;
}

/** Gives `key` to one switch. If that leaves the other switch without a key, the two swap keys. */
export function assignSwitchKey(keys: SwitchKeys, name: SwitchName, key: string): SwitchKeys {
  const otherName = name === 'first' ? 'second' : 'first';
  const remainingKeys = keys[`${otherName}SwitchKeys`].filter((otherKey) => otherKey !== key);
  const otherKeys = remainingKeys.length > 0 ? remainingKeys : keys[`${name}SwitchKeys`];
  return name === 'first'
    ? { firstSwitchKeys: [key], secondSwitchKeys: otherKeys }
    : { firstSwitchKeys: otherKeys, secondSwitchKeys: [key] };
}
