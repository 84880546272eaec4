import type { TFunction } from 'i18next';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MoveRight from 'lucide-react-native/icons/move-right';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { Trend } from '@/lib/results/calculateTrend';
import { describeGoalProgress, type Translator } from '@/lib/results/describeResults';
import type { GoalProgress } from '@/lib/results/evaluateGoal';
import type { MasteryGoal } from '@/lib/results/masteryGoal';

import type { StatusLabelProps } from '../StatusLabel';

const TREND_STYLES = {
  improving: { icon: TrendingUp, color: 'success' },
  steady: { icon: MoveRight, color: 'secondaryText' },
  declining: { icon: TrendingDown, color: 'warning' },
  unknown: { icon: Hourglass, color: 'secondaryText' },
} as const;

const GOAL_STYLES = {
  met: { icon: BadgeCheck, color: 'success' },
  metEarlier: { icon: Target, color: 'warning' },
  notMet: { icon: Target, color: 'secondaryText' },
} as const;

export function getTrendLabel(trend: Trend, t: TFunction): StatusLabelProps {
  return { ...TREND_STYLES[trend], text: t(`progress.trends.${trend}`) };
}

/** Describes the run of a single lesson, or counts the lessons in which the goal is met. */
export function getGoalLabel(
  lessonGoals: GoalProgress[],
  goal: MasteryGoal,
  translator: Translator,
): StatusLabelProps {
  const [progress] = lessonGoals;
  const total = lessonGoals.length;
  if (progress && total === 1) {
    return {
      ...GOAL_STYLES[progress.status],
      text: describeGoalProgress(progress, goal, translator),
    };
  }
  const metCount = lessonGoals.filter(({ status }) => status === 'met').length;
  return {
    ...GOAL_STYLES[metCount === total ? 'met' : 'notMet'],
    text: translator.t('progress.goal.metInLessons', { metCount, total }),
  };
}
