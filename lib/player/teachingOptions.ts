import { boolean, number, object, string, type InferType } from 'yup';

export const MAX_PROMPT_DELAY_MS = 10_000;
export const MIN_CARD_LIMIT = 2;

export const teachingOptionsSchema = object({
  /** `keepTrying` and `showMe` apply only to a lesson with immediate feedback. */
  method: string().oneOf(['standard', 'keepTrying', 'showMe']).default('standard'),
  promptDelayMs: number().integer().min(0).max(MAX_PROMPT_DELAY_MS).default(3000),
  cardContent: string().oneOf(['imageAndLabel', 'image', 'label']).default('imageAndLabel'),
  /** Absent when a session uses every card of the lesson. */
  cardLimit: number().integer().min(MIN_CARD_LIMIT),
  isTargetOrderShuffled: boolean().default(false),
  progressStyle: string().oneOf(['numbers', 'stars']).default('numbers'),
});

export type TeachingOptions = InferType<typeof teachingOptionsSchema>;

export const DEFAULT_TEACHING_OPTIONS: TeachingOptions = teachingOptionsSchema.cast({});
