import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import type { Attempt, Session } from '@/lib/results/schemas';
import type { Student } from '@/lib/students/schemas';

interface SessionPlan {
  id: string;
  lesson: ResolvedLesson;
  student: Student;
  startedAtMs: number;
  /** The probability of a correct answer, from 0 to 1. */
  accuracy: number;
  /** Abandons the session after this many answers. */
  answerLimit?: number;
}

const MIN_RESPONSE_MS = 1500;
const RESPONSE_RANGE_MS = 3500;

function simulateAttempts(plan: SessionPlan, getRandomNumber: () => number): Attempt[] {
  const { categories } = plan.lesson;
  const deck = categories.flatMap((category, correctTargetIndex) =>
    category.cards.map((card) => ({ card, category, correctTargetIndex })),
  );
  return sortBy(deck, getRandomNumber).map(({ card, category, correctTargetIndex }, order) => {
    const isCorrect = getRandomNumber() < plan.accuracy;
    // Every error goes to the first incorrect target, which gives the reports a pattern to show.
    const incorrectCategory = categories.find((other) => other !== category) ?? category;
    const chosenCategory = isCorrect ? category : incorrectCategory;
    return {
      id: `${plan.id}-${order}`,
      sessionId: plan.id,
      cardId: card.id,
      cardLabel: card.label,
      chosenCategoryId: chosenCategory.id,
      correctCategoryId: category.id,
      chosenTargetIndex: categories.indexOf(chosenCategory),
      correctTargetIndex,
      isCorrect,
      isRetry: false,
      order,
      responseMs: Math.round(MIN_RESPONSE_MS + getRandomNumber() * RESPONSE_RANGE_MS),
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
    correct: attempts.filter((attempt) => attempt.isCorrect).length,
    total: deckAttempts.length,
    source: 'local',
    inputMethod: 'touch',
    categorySnapshots: lesson.categories.map((category) => ({
      id: category.id,
      name: category.name,
    })),
    attempts,
  };
}
