import type { Settings } from './settings';

export interface SettingChange {
  name: keyof Settings;
  previousValue: unknown;
  value: unknown;
}

export function listSettingChanges(previous: Settings, next: Settings): SettingChange[] {
  return (Object.keys(next) as (keyof Settings)[])
    .filter((name) => previous[name] !== next[name])
    .map((name) => ({ name, previousValue: previous[name], value: next[name] }));
}

/** A setting that has changed again keeps its current value. */
export function revertSettingChanges(settings: Settings, changes: SettingChange[]): Settings {
  return changes
    .filter(({ name, value }) => settings[name] === value)
    .reduce(
      (reverted, { name, previousValue }) => ({ ...reverted, [name]: previousValue }),
      settings,
    );
}
