import { boolean, number, object, type InferType } from 'yup';

export const GOAL_RANGES = {
  accuracyPercent: { min: 5, max: 100, step: 5 },
  sessionCount: { min: 1, max: 10, step: 1 },
};

const { accuracyPercent, sessionCount } = GOAL_RANGES;

export const masteryGoalSchema = object({
  accuracyPercent: number().integer().min(accuracyPercent.min).max(accuracyPercent.max).default(80),
  sessionCount: number().integer().min(sessionCount.min).max(sessionCount.max).default(3),
  isOnDifferentDays: boolean().default(false),
});

export type MasteryGoal = InferType<typeof masteryGoalSchema>;

export const DEFAULT_MASTERY_GOAL: MasteryGoal = masteryGoalSchema.cast({});
