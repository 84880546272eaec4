import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import { calculateScore } from '@/lib/player/calculateScore';
import type { Attempt, Session } from '@/lib/results/schemas';
import type { Student } from '@/lib/students/schemas';

export interface StudentBehavior {
  /** The probability of knowing an answer, from 0 to 1. */
  accuracy: number;
  /** The probability of waiting for the prompt, and then following it. */
  promptRate?: number;
  /** Where a card goes when the answer is not known. */
  favoredTargetIndex?: number;
  inputMethod?: Session['inputMethod'];
}

interface SessionPlan extends StudentBehavior {
  id: string;
  lesson: ResolvedLesson;
  student: Student;
  startedAtMs: number;
  /** Abandons the session after this many answers. */
  answerLimit?: number;
}

const MIN_RESPONSE_MS = 1500;
const RESPONSE_RANGE_MS = 3500;
const SWITCH_SCAN_MS = 4000;

function simulateAttempts(plan: SessionPlan, getRandomNumber: () => number): Attempt[] {
  const { categories } = plan.lesson;
  const minResponseMs = MIN_RESPONSE_MS + (plan.inputMethod === 'switch' ? SWITCH_SCAN_MS : 0);
  const deck = categories.flatMap((category, correctTargetIndex) =>
    category.cards.map((card) => ({ card, category, correctTargetIndex })),
  );
  return sortBy(deck, getRandomNumber).map(({ card, category, correctTargetIndex }, order) => {
    const isPrompted = plan.promptRate ? getRandomNumber() < plan.promptRate : undefined;
    const isKnown = isPrompted || getRandomNumber() < plan.accuracy;
    // By default an error goes to the first incorrect target, which gives the reports a pattern.
    const guessIndex = plan.favoredTargetIndex ?? (correctTargetIndex === 0 ? 1 : 0);
    const chosenCategory = isKnown ? category : (categories[guessIndex] ?? category);
    return {
      id: `${plan.id}-${order}`,
      sessionId: plan.id,
      cardId: card.id,
      cardLabel: card.label,
      chosenCategoryId: chosenCategory.id,
      correctCategoryId: category.id,
      chosenTargetIndex: categories.indexOf(chosenCategory),
      correctTargetIndex,
      isCorrect: chosenCategory === category,
      isPrompted,
      isRetry: false,
      order,
      responseMs: Math.round(minResponseMs + getRandomNumber() * RESPONSE_RANGE_MS),
    };
  });
}

export function simulateSession(plan: SessionPlan, getRandomNumber: () => number): Session {
  const { id, lesson, student, startedAtMs, answerLimit } = plan;
  const deckAttempts = simulateAttempts(plan, getRandomNumber);
  const attempts = deckAttempts.slice(0, answerLimit);
  return {
    id,
    lessonId: lesson.id,
    lessonTitle: lesson.title,
    studentId: student.id,
    studentName: student.name,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(startedAtMs + sumBy(attempts, 'responseMs')).toISOString(),
    status: attempts.length < deckAttempts.length ? 'abandoned' : 'completed',
    correct: calculateScore(attempts),
    total: deckAttempts.length,
    source: 'local',
    inputMethod: plan.inputMethod ?? 'touch',
    categorySnapshots: lesson.categories.map((category) => ({
      id: category.id,
      name: category.name,
    })),
    attempts,
  };
}
