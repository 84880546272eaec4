import type { Preferences } from '@/lib/settings/settings';

type OverridablePreferences = Pick<Preferences, 'soundOn' | 'textScale' | 'reduceMotion'>;

/** Each value that a student's access settings have takes precedence over the device's. */
export function resolvePreferences(
  devicePreferences: OverridablePreferences,
  overrides: Partial<OverridablePreferences> = {},
): OverridablePreferences {
  return {
    soundOn: overrides.soundOn ?? devicePreferences.soundOn,
    textScale: overrides.textScale ?? devicePreferences.textScale,
    reduceMotion: overrides.reduceMotion ?? devicePreferences.reduceMotion,
  };
}
