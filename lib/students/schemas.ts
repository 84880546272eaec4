import { array, object, type InferType } from 'yup';

import { MAX_STUDENT_NAME_LENGTH } from '@/constants/limits';
import { createTextSchema, dateTimeSchema, hashSchema, idSchema } from '@/lib/fieldSchemas';
import { masteryGoalSchema } from '@/lib/results/masteryGoal';

import { accessSettingsSchema } from './accessSettings';

export const studentSchema = object({
  id: idSchema.required(),
  /** Empty until somebody enters a name. */
  name: createTextSchema(MAX_STUDENT_NAME_LENGTH).defined(),
  imageHash: hashSchema,
  /** Ids that the same student has on other devices, learned from imported results. */
  aliasIds: array(idSchema.required()),
  /** Absent when every lesson is assigned. */
  assignedLessonIds: array(idSchema.required()),
  accessSettings: accessSettingsSchema.optional().default(undefined),
  masteryGoal: masteryGoalSchema.optional().default(undefined),
  updatedAt: dateTimeSchema.required(),
});

export type Student = InferType<typeof studentSchema>;

export const studentNameFormSchema = object({
  name: createTextSchema(MAX_STUDENT_NAME_LENGTH).required(),
});
