import { array, boolean, number, object, string, type InferType } from 'yup';

import {
  MAX_CARD_LABEL_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_LESSON_TITLE_LENGTH,
  MAX_SESSION_NOTE_LENGTH,
  MAX_STUDENT_NAME_LENGTH,
} from '@/constants/limits';
import { createTextSchema, dateTimeSchema, idSchema } from '@/lib/fieldSchemas';
import { teachingOptionsSchema } from '@/lib/player/teachingOptions';

const countSchema = number().integer().min(0);

const attemptSchema = object({
  id: idSchema.required(),
  sessionId: idSchema.required(),
  cardId: idSchema.required(),
  cardOriginId: idSchema,
  cardLabel: createTextSchema(MAX_CARD_LABEL_LENGTH).required(),
  chosenCategoryId: idSchema.required(),
  correctCategoryId: idSchema.required(),
  chosenTargetIndex: countSchema,
  correctTargetIndex: countSchema,
  /** True when the chosen category is the correct one, even if `isPrompted` or `isRetry`. */
  isCorrect: boolean().required(),
  /** True when the answer followed a prompt. A prompted answer does not add to the score. */
  isPrompted: boolean(),
  /** True for every attempt after the first one on a card. A retry is not scored. */
  isRetry: boolean().required(),
  order: countSchema.required(),
  responseMs: countSchema.required(),
});

const categorySnapshotSchema = object({
  id: idSchema.required(),
  originId: idSchema,
  name: createTextSchema(MAX_CATEGORY_NAME_LENGTH).required(),
});

export const sessionSchema = object({
  id: idSchema.required(),
  lessonId: idSchema.required(),
  lessonOriginId: idSchema,
  lessonTitle: createTextSchema(MAX_LESSON_TITLE_LENGTH).required(),
  studentId: idSchema,
  /** Empty when the student had no name at the time of the session. */
  studentName: createTextSchema(MAX_STUDENT_NAME_LENGTH).defined(),
  startedAt: dateTimeSchema.required(),
  endedAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  status: string().oneOf(['in_progress', 'completed', 'abandoned']).required(),
  /** Unprompted correct first attempts. */
  correct: countSchema.required(),
  /** Unique cards in the deck, answered or not. */
  total: countSchema.required(),
  source: string().oneOf(['local', 'imported']).required(),
  inputMethod: string().oneOf(['touch', 'keyboard', 'switch', 'screenReader'] as const),
  teachingOptions: teachingOptionsSchema.optional().default(undefined),
  note: createTextSchema(MAX_SESSION_NOTE_LENGTH),
  isExcludedFromProgress: boolean(),
  categorySnapshots: array(categorySnapshotSchema.required()),
  attempts: array(attemptSchema.required()).required(),
});

export type Attempt = InferType<typeof attemptSchema>;
export type Session = InferType<typeof sessionSchema>;

export const sessionNoteFormSchema = object({
  note: createTextSchema(MAX_SESSION_NOTE_LENGTH).defined(),
});
