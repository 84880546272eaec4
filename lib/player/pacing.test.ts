import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';
import { findTarget, startSession, tapTarget } from '@/test/playerStates';

import { getFeedbackDurationMs, getPromptDelayMs } from './pacing';

describe('getPromptDelayMs with one switch', () => {
  const access = { ...DEFAULT_ACCESS_SETTINGS, scanMode: 'oneSwitch', scanIntervalMs: 2000 };
  const startShowMe = (promptDelayMs) =>
    startSession({ cardCounts: [1, 1, 1, 1], method: 'showMe', promptDelayMs });

  it('allows one whole loop before the delay', () => {
    expect(getPromptDelayMs(startShowMe(3000), access)).toBe(11_000);
  });

  it('keeps a delay of 0 immediate', () => {
    expect(getPromptDelayMs(startShowMe(0), access)).toBe(0);
  });
});

describe('getFeedbackDurationMs under "Keep trying"', () => {
  const access = { ...DEFAULT_ACCESS_SETTINGS, advanceDelayMs: 10_000 };
  const state = startSession({ method: 'keepTrying' });

  it("uses the student's delay before the next card", () => {
    expect(getFeedbackDurationMs(tapTarget(state, findTarget(state, true)), access)).toBe(10_000);
  });

  it('allows another choice on the same card after 1.2 s', () => {
    expect(getFeedbackDurationMs(tapTarget(state, findTarget(state, false)), access)).toBe(1200);
  });
});
