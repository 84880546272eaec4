import { array, boolean, number, object, type InferType, type ObjectSchema } from 'yup';

import { MAX_STUDENT_NAME_LENGTH } from '@/constants/limits';
import { createTextSchema, dateTimeSchema, hashSchema, idSchema } from '@/lib/fieldSchemas';
import { DEFAULT_MASTERY_GOAL, GOAL_RANGES } from '@/lib/results/masteryGoal';

import { accessSettingsSchema } from './accessSettings';

const { accuracyPercent, sessionCount } = GOAL_RANGES;

const masteryGoalSchema = object({
  accuracyPercent: number()
    .integer()
    .min(accuracyPercent.min)
    .max(accuracyPercent.max)
    .default(DEFAULT_MASTERY_GOAL.accuracyPercent),
  sessionCount: number()
    .integer()
    .min(sessionCount.min)
    .max(sessionCount.max)
    .default(DEFAULT_MASTERY_GOAL.sessionCount),
  isOnDifferentDays: boolean().default(DEFAULT_MASTERY_GOAL.isOnDifferentDays),
});

export const studentSchema = object({
  id: idSchema.required(),
  /** Empty until somebody enters a name. */
  name: createTextSchema(MAX_STUDENT_NAME_LENGTH).defined(),
  imageHash: hashSchema,
  /** True when a results import, not somebody on this device, added the student. */
  isImported: boolean(),
  /** Ids that the same student has on other devices, learned from imported results. */
  aliasIds: array(idSchema.required()),
  /** Other names under which the author confirmed this student in imported results. */
  aliasNames: array(createTextSchema(MAX_STUDENT_NAME_LENGTH).defined()),
  /** Absent when every lesson is assigned. */
  assignedLessonIds: array(idSchema.required()),
  accessSettings: accessSettingsSchema.optional().default(undefined),
  masteryGoal: masteryGoalSchema.optional().default(undefined),
  updatedAt: dateTimeSchema.required(),
});

export type Student = InferType<typeof studentSchema>;

/** A name that `isAvailable` rejects fails with the error type `unique`. */
export function createStudentNameSchema(
  isAvailable: (name: string) => boolean,
): ObjectSchema<{ name: string }> {
  return object({
    name: createTextSchema(MAX_STUDENT_NAME_LENGTH)
      .required()
      .test('unique', 'name is already in use', (name) => isAvailable(name)),
  });
}
