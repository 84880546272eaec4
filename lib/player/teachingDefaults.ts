import type { Lesson } from '@/lib/library/schemas';

import type { TeachingOptions } from './teachingOptions';

/** Kept apart from the schema so that the player does not load yup. */
export const DEFAULT_TEACHING_OPTIONS = {
  method: 'standard',
  promptDelayMs: 3000,
  cardContent: 'imageAndLabel',
  isTargetOrderShuffled: false,
  progressStyle: 'numbers',
} as const;

/** Returns the options in effect. Without immediate feedback the method is always `standard`. */
export function resolveTeachingOptions(
  lesson: Pick<Lesson, 'feedback' | 'teachingOptions'>,
): TeachingOptions {
  const options = { ...DEFAULT_TEACHING_OPTIONS, ...lesson.teachingOptions };
  return lesson.feedback === 'immediate' ? options : { ...options, method: 'standard' };
}
