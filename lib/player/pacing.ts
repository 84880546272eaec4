import { DEFAULT_ACCESS_SETTINGS } from '@/lib/students/accessDefaults';
import type { AccessSettings } from '@/lib/students/accessSettings';

import { getCurrentTrial, type PlayerState } from './playerState';

/** Returns the wait before the "Show me" prompt, or undefined when no prompt is pending. */
export function getPromptDelayMs(state: PlayerState, access: AccessSettings): number | undefined {
  const { phase, pausedAtMs } = state;
  const { method, promptDelayMs } = state.rules.teachingOptions;
  const isPending = method === 'showMe' && phase.type === 'question' && !phase.isPrompted;
  if (!isPending || pausedAtMs !== undefined) return undefined;
  if (promptDelayMs === 0 || access.scanMode !== 'oneSwitch') return promptDelayMs;
  // One whole loop comes first, or the later targets could never be chosen without help.
  return promptDelayMs + getCurrentTrial(state).targets.length * access.scanIntervalMs;
}

/** Returns how long the current feedback lasts, or undefined when no timer ends it. */
export function getFeedbackDurationMs(
  { phase, pausedAtMs }: PlayerState,
  access: AccessSettings,
): number | undefined {
  if (phase.type !== 'feedback' || pausedAtMs !== undefined) return undefined;
  // The student's pace applies between cards, and `tryAgain` keeps the same card.
  if (phase.outcome === 'tryAgain') return DEFAULT_ACCESS_SETTINGS.advanceDelayMs;
  return access.advanceMode === 'automatic' ? access.advanceDelayMs : undefined;
}
