import { isPressAccepted, type Press } from '@/lib/player/press';
import type { AccessSettings } from '@/lib/students/accessSettings';

const MAX_LOOP_COUNT = 3;

export type SwitchName = 'first' | 'second';

export const SWITCH_NAMES: Record<AccessSettings['scanMode'], SwitchName[]> = {
  off: [],
  oneSwitch: ['first'],
  twoSwitches: ['first', 'second'],
};

type ScannerRules = Pick<AccessSettings, 'scanMode' | 'scanIntervalMs' | 'repeatIgnoreMs'>;

export interface ScannerState {
  rules: ScannerRules;
  itemCount: number;
  acceptsInputAtMs: number;
  phase:
    | { type: 'waiting' }
    | { type: 'scanning'; stepCount: number; steppedAtMs: number }
    | { type: 'paused' };
}

interface SwitchEvent {
  type: 'switch';
  name: SwitchName;
  press: Press;
}

export type ScannerEvent = SwitchEvent | { type: 'tick' };

export function createScannerState(
  rules: ScannerRules,
  itemCount: number,
  acceptsInputAtMs: number,
): ScannerState {
  return { rules, itemCount, acceptsInputAtMs, phase: { type: 'waiting' } };
}

export function getHighlightedIndex({ phase, itemCount }: ScannerState): number | undefined {
  return phase.type === 'scanning' ? phase.stepCount % itemCount : undefined;
}

/** Returns when the next `tick` is due. Only one-switch scanning moves by itself. */
export function getNextTickAtMs(state: ScannerState): number | undefined {
  const { phase, rules } = state;
  if (rules.scanMode !== 'oneSwitch' || state.itemCount === 0 || phase.type === 'paused')
    return undefined;
  return phase.type === 'waiting'
    ? state.acceptsInputAtMs
    : phase.steppedAtMs + rules.scanIntervalMs;
}

/** Returns the index that `event` selects. With no item highlighted, a switch only starts the scan. */
export function getSelectedIndex(state: ScannerState, event: SwitchEvent): number | undefined {
  const isMove = state.rules.scanMode === 'twoSwitches' && event.name === 'first';
  const isSelection = !isMove && isPressAccepted(event.press, state.acceptsInputAtMs);
  return isSelection ? getHighlightedIndex(state) : undefined;
}

/** The scanner's state machine. Returns `state` itself for an event that it ignores. */
export function reduceScanner(
  state: ScannerState,
  event: ScannerEvent,
  nowMs: number,
): ScannerState {
  if (state.itemCount === 0) return state;
  const stepCount = state.phase.type === 'scanning' ? state.phase.stepCount + 1 : 0;
  const nextStep = { type: 'scanning', stepCount, steppedAtMs: nowMs } as const;

  if (event.type === 'tick') {
    const hasLoopsLeft = stepCount < MAX_LOOP_COUNT * state.itemCount;
    return { ...state, phase: hasLoopsLeft ? nextStep : { type: 'paused' } };
  }
  if (!isPressAccepted(event.press, state.acceptsInputAtMs)) return state;
  return {
    ...state,
    acceptsInputAtMs: nowMs + state.rules.repeatIgnoreMs,
    phase: getSelectedIndex(state, event) === undefined ? nextStep : state.phase,
  };
}
