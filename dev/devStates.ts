import type { AccessSettings } from '@/lib/students/accessSettings';

export const SAMPLE_PIN = '2468';

/** States combine. With none selected, the app starts in Author mode with the sample library. */
export const DEV_STATES = [
  'empty',
  'results',
  'classroom',
  'longContent',
  'missingImages',
  'oversizedImages',
  'unnamedStudent',
  'studentMode',
  'pin',
  'pinResetDue',
  'backupDue',
  'largeText',
  'spanish',
  'deniedPermissions',
  'failingWrites',
  'failingReads',
  'failingSessionIndex',
  'failingSessionFiles',
  'failingExports',
  'failingInputs',
  'stalledWrites',
  'stalledMediaWrites',
  'stalledSessionIndex',
  'stalledSessionFiles',
  'stalledExports',
  'stalledImages',
  'openElsewhere',
  'newerData',
  'corruptData',
  'wipedStore',
  'renderError',
] as const;

export type DevState = (typeof DEV_STATES)[number];

export interface DevOptions {
  states: DevState[];
  /** Overrides the access settings of the active student. */
  accessSettings?: Partial<AccessSettings>;
}

function parseDevState(name: string): DevState {
  const state = DEV_STATES.find((candidate) => candidate === name);
  if (!state) throw new Error(`Unknown dev state "${name}". Expected: ${DEV_STATES.join(', ')}`);
  return state;
}

/** Parses a URL query such as `?dev=studentMode,pin&access={"scanMode":"oneSwitch"}`. */
export function parseDevOptions(query: string): DevOptions {
  const parameters = new URLSearchParams(query);
  return {
    states: (parameters.get('dev') ?? '').split(',').filter(Boolean).map(parseDevState),
    accessSettings: JSON.parse(parameters.get('access') ?? '{}'),
  };
}

export function formatDevOptions({ states, accessSettings = {} }: DevOptions): string {
  return String(
    new URLSearchParams({ dev: states.join(','), access: JSON.stringify(accessSettings) }),
  );
}
