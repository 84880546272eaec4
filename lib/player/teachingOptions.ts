import { boolean, number, object, string, type InferType } from 'yup';

import { DEFAULT_TEACHING_OPTIONS as DEFAULTS } from './teachingDefaults';

export const MAX_PROMPT_DELAY_MS = 10_000;
export const MIN_CARD_LIMIT = 2;
export const TEACHING_METHODS = ['standard', 'keepTrying', 'showMe'] as const;
export const CARD_CONTENTS = ['imageAndLabel', 'image', 'label'] as const;

export const teachingOptionsSchema = object({
  /** `keepTrying` and `showMe` apply only to a lesson with immediate feedback. */
  method: string().oneOf(TEACHING_METHODS).default(DEFAULTS.method),
  promptDelayMs: number().integer().min(0).max(MAX_PROMPT_DELAY_MS).default(DEFAULTS.promptDelayMs),
  cardContent: string().oneOf(CARD_CONTENTS).default(DEFAULTS.cardContent),
  /** Absent when a session uses every card of the lesson. */
  cardLimit: number().integer().min(MIN_CARD_LIMIT),
  isTargetOrderShuffled: boolean().default(DEFAULTS.isTargetOrderShuffled),
  progressStyle: string().oneOf(['numbers', 'stars']).default(DEFAULTS.progressStyle),
});

export type TeachingOptions = InferType<typeof teachingOptionsSchema>;
