import { getOriginId } from '@/lib/library/getOriginId';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import type { Attempt, Session } from '@/lib/results/schemas';

import { calculateScore } from './calculateScore';
import type { Answer, PlayerState } from './playerState';
import type { InputMethod } from './press';

export type UnassignedSession = Omit<Session, 'studentId' | 'studentName'>;

interface SessionDetails extends Pick<Session, 'id' | 'startedAt' | 'status'> {
  lesson: ResolvedLesson;
  updatedAt: string;
}

function buildAttempt(answer: Answer, order: number, sessionId: string): Attempt {
  const { trial, chosenTarget, inputMethod, ...result } = answer;
  return {
    id: `${sessionId}-${order}`,
    sessionId,
    order,
    cardId: trial.card.id,
    cardOriginId: getOriginId(trial.card),
    cardLabel: trial.card.label,
    chosenCategoryId: chosenTarget.id,
    correctCategoryId: trial.correctTarget.id,
    chosenTargetIndex: trial.targets.indexOf(chosenTarget),
    correctTargetIndex: trial.targets.indexOf(trial.correctTarget),
    ...result,
  };
}

function findMostUsedInputMethod(answers: readonly Answer[]): InputMethod | undefined {
  const methods = answers.map((answer) => answer.inputMethod);
  const countUses = (method: InputMethod): number =>
    methods.filter((used) => used === method).length;
  return [...new Set(methods)].sort((first, second) => countUses(second) - countUses(first))[0];
}

export function buildSession(
  state: PlayerState,
  { lesson, ...details }: SessionDetails,
): UnassignedSession {
  return {
    ...details,
    endedAt: details.status === 'in_progress' ? undefined : details.updatedAt,
    source: 'local',
    lessonId: lesson.id,
    lessonOriginId: getOriginId(lesson),
    lessonTitle: lesson.title,
    categorySnapshots: lesson.categories.map((category) => ({
      id: category.id,
      originId: getOriginId(category),
      name: category.name,
    })),
    teachingOptions: state.rules.teachingOptions,
    inputMethod: findMostUsedInputMethod(state.answers),
    correct: calculateScore(state.answers),
    total: state.deckSize,
    attempts: state.answers.map((answer, order) => buildAttempt(answer, order, details.id)),
  };
}
