import { boolean, number, object, type InferType } from 'yup';

export const masteryGoalSchema = object({
  accuracyPercent: number().integer().min(1).max(100).default(80),
  sessionCount: number().integer().min(1).max(10).default(3),
  isOnDifferentDays: boolean().default(false),
});

export type MasteryGoal = InferType<typeof masteryGoalSchema>;
