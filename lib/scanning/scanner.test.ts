import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';

import {
  createScannerState,
  getHighlightedIndex,
  getNextTickAtMs,
  getSelectedIndex,
  reduceScanner,
} from './scanner';
import { assignSwitchKey } from './switchKeys';

const createScanner = (rules) =>
  createScannerState({ ...DEFAULT_ACCESS_SETTINGS, ...rules }, 3, 300);
const createSwitchEvent = (name, startedAtMs) => ({
  type: 'switch',
  name,
  press: { startedAtMs, inputMethod: 'switch' },
});
const pressSwitch = (state, name, nowMs) =>
  reduceScanner(state, createSwitchEvent(name, nowMs), nowMs);

function runTicks(state, tickCount) {
  return tickCount === 0
    ? state
    : runTicks(reduceScanner(state, { type: 'tick' }, getNextTickAtMs(state)), tickCount - 1);
}

describe('one switch', () => {
  const initialState = createScanner({ scanMode: 'oneSwitch' });

  it('starts when input is accepted and gives the first item a whole interval', () => {
    expect([initialState, runTicks(initialState, 1)].map(getNextTickAtMs)).toEqual([300, 2300]);
  });

  it('loops over the items', () => {
    expect([1, 2, 3, 4].map((count) => getHighlightedIndex(runTicks(initialState, count)))).toEqual(
      [0, 1, 2, 0],
    );
  });

  it.each(['first', 'second'])('selects the highlighted item with the %s key', (name) => {
    expect(getSelectedIndex(runTicks(initialState, 2), createSwitchEvent(name, 3000))).toBe(1);
  });

  it('pauses after three loops', () => {
    expect([9, 10].map((count) => runTicks(initialState, count).phase.type)).toEqual([
      'scanning',
      'paused',
    ]);
  });

  it('resumes from a pause without selecting', () => {
    const pausedState = runTicks(initialState, 10);

    expect(getSelectedIndex(pausedState, createSwitchEvent('first', 60_000))).toBeUndefined();
    expect(getHighlightedIndex(pressSwitch(pausedState, 'first', 60_000))).toBe(0);
  });
});

describe('two switches', () => {
  const initialState = createScanner({ scanMode: 'twoSwitches', repeatIgnoreMs: 500 });
  const movedState = pressSwitch(initialState, 'first', 1000);

  it('never moves by itself', () => {
    expect(getNextTickAtMs(movedState)).toBeUndefined();
  });

  it('selects with the second switch only', () => {
    expect(
      ['first', 'second'].map((name) =>
        getSelectedIndex(movedState, createSwitchEvent(name, 2000)),
      ),
    ).toEqual([undefined, 0]);
  });

  it('moves again only after the time to ignore repeats', () => {
    expect(
      [1499, 1500].map((nowMs) => getHighlightedIndex(pressSwitch(movedState, 'first', nowMs))),
    ).toEqual([0, 1]);
  });
});

describe('assignSwitchKey', () => {
  it('takes the key from the other switch', () => {
    expect(assignSwitchKey(DEFAULT_ACCESS_SETTINGS, 'first', 'Enter')).toEqual({
      firstSwitchKeys: ['Enter'],
      secondSwitchKeys: ['3'],
    });
  });

  it('swaps the keys rather than leave a switch without one', () => {
    const keys = { firstSwitchKeys: ['A'], secondSwitchKeys: ['B'] };

    expect(assignSwitchKey(keys, 'second', 'A')).toEqual({
      firstSwitchKeys: ['B'],
      secondSwitchKeys: ['A'],
    });
  });
});
