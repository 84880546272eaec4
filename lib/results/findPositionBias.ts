import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import mean from 'lodash/mean';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';

import { MAX_LESSON_CATEGORY_COUNT, MIN_LESSON_CATEGORY_COUNT } from '@/constants/limits';

import { countCategories, getCardKey, getUnpromptedAttempts } from './attempts';
import type { Session } from './schemas';

/** One-sided p = 0.005 for each position, so at most 2% false alarms over four positions. */
const MIN_Z_SCORE = 2.58;
const CONTINUITY_CORRECTION = 0.5;
/** Excludes a small bias over many answers, one confused pair of categories, and one card. */
const MIN_CHOICE_FRACTION = 0.25;

interface Choice {
  cardKey: string;
  chosenIndex: number;
  correctIndex: number;
  targetCount: number;
}

export interface PositionBias {
  targetIndex: number;
  /** Answers for which this position was wrong. */
  opportunityCount: number;
  /** How many of those went to it anyway. */
  choiceCount: number;
}

function getChoices(session: Session): Choice[] {
  const targetCount = countCategories(session);
  if (targetCount < MIN_LESSON_CATEGORY_COUNT) return [];
  return getUnpromptedAttempts(session).flatMap((attempt) => {
    const { chosenTargetIndex: chosenIndex, correctTargetIndex: correctIndex } = attempt;
    if (chosenIndex === undefined || correctIndex === undefined) return [];
    return { cardKey: getCardKey(attempt), chosenIndex, correctIndex, targetCount };
  });
}

function isWrongTarget(choice: Choice, targetIndex: number): boolean {
  return targetIndex < choice.targetCount && targetIndex !== choice.correctIndex;
}

function countChoicesOf(choices: Choice[], targetIndex: number): number {
  return choices.filter((choice) => choice.chosenIndex === targetIndex).length;
}

/**
 * Tests the errors that went to one position against a student with no preference, for whom any
 * answer is equally likely to be an error and an error goes to any wrong target. That student's
 * errors are a sample, without replacement, of all answers, whatever the categories' sizes.
 */
function calculateZScore(choices: Choice[], { targetIndex, choiceCount }: PositionBias): number {
  const errorCount = choices.filter((choice) => choice.chosenIndex !== choice.correctIndex).length;
  const probabilities = choices.map((choice) =>
    isWrongTarget(choice, targetIndex) ? 1 / (choice.targetCount - 1) : 0,
  );
  const meanProbability = mean(probabilities);
  const finitePopulationCorrection = (choices.length - errorCount) / (choices.length - 1);
  const variancePerError = meanBy(
    probabilities,
    (probability) =>
      probability * (1 - probability) +
      finitePopulationCorrection * (probability - meanProbability) ** 2,
  );
  const excessCount = choiceCount - errorCount * meanProbability - CONTINUITY_CORRECTION;
  return excessCount > 0 ? excessCount / Math.sqrt(errorCount * variancePerError) : 0;
}

function evaluatePositionBias(choices: Choice[], targetIndex: number): PositionBias | undefined {
  const opportunities = choices.filter((choice) => isWrongTarget(choice, targetIndex));
  const hasMinChoiceFraction = (group: Choice[]): boolean =>
    countChoicesOf(group, targetIndex) >= MIN_CHOICE_FRACTION * group.length;
  const positionGroups = Object.values(groupBy(opportunities, 'correctIndex'));
  const cardGroups = Object.values(groupBy(opportunities, 'cardKey'));
  const isChosenAcrossGroups =
    positionGroups.every(hasMinChoiceFraction) &&
    cardGroups.filter(hasMinChoiceFraction).length > cardGroups.length / 2;
  const bias = {
    targetIndex,
    opportunityCount: opportunities.length,
    choiceCount: countChoicesOf(opportunities, targetIndex),
  };
  return isChosenAcrossGroups && calculateZScore(choices, bias) >= MIN_Z_SCORE ? bias : undefined;
}

/** Returns the position that the choices favor more than the correct answers explain, if any. */
export function findPositionBias(sessions: readonly Session[]): PositionBias | undefined {
  const choices = sessions.flatMap(getChoices);
  const biases = range(MAX_LESSON_CATEGORY_COUNT).flatMap(
    (targetIndex) => evaluatePositionBias(choices, targetIndex) ?? [],
  );
  return maxBy(biases, (bias) => bias.choiceCount / bias.opportunityCount);
}
