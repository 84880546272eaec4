import type { Trial } from './buildDeck';
import { calculatePercentage, calculateScore } from './calculateScore';
import type { PlayerState } from './playerState';

const HIGH_SCORE_PERCENTAGE = 70;

export interface Score {
  correct: number;
  total: number;
  percentage: number;
}

export interface Summary {
  score: Score;
  /** Selects the heading. */
  level: 'perfect' | 'high' | 'partial' | 'none';
  /** Trials whose first answer was wrong. */
  missedTrials: Trial[];
  /** Trials whose first answer was correct but followed a prompt. */
  promptedTrials: Trial[];
}

function getScoreLevel({ correct, total, percentage }: Score): Summary['level'] {
  if (correct === total) return 'perfect';
  if (percentage >= HIGH_SCORE_PERCENTAGE) return 'high';
  return correct > 0 ? 'partial' : 'none';
}

export function buildSummary({ answers, deckSize: total }: PlayerState): Summary {
  const correct = calculateScore(answers);
  const score = { correct, total, percentage: calculatePercentage(correct, total) };
  const firstAnswers = answers.filter((answer) => !answer.isRetry);
  return {
    score,
    level: getScoreLevel(score),
    missedTrials: firstAnswers.filter((answer) => !answer.isCorrect).map((answer) => answer.trial),
    promptedTrials: firstAnswers
      .filter((answer) => answer.isCorrect && answer.isPrompted)
      .map((answer) => answer.trial),
  };
}
