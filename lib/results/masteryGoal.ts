export interface MasteryGoal {
  accuracyPercent: number;
  /** How many consecutive sessions must reach `accuracyPercent`. */
  sessionCount: number;
  isOnDifferentDays: boolean;
}

export const GOAL_RANGES = {
  accuracyPercent: { min: 5, max: 100, step: 5 },
  sessionCount: { min: 1, max: 10, step: 1 },
};

export const DEFAULT_MASTERY_GOAL: MasteryGoal = {
  accuracyPercent: 80,
  sessionCount: 3,
  isOnDifferentDays: false,
};

export function getMasteryGoal(student: { masteryGoal?: MasteryGoal } | undefined): MasteryGoal {
  return student?.masteryGoal ?? DEFAULT_MASTERY_GOAL;
}
