import type { Session } from '@/lib/results/schemas';

import { createLibrary, createStudent } from './records';
import { renderApp } from './renderApp';
import { createSessionWithAttempts, WRONG_CHOICE } from './resultRecords';

const RESULTS_DATA = {
  ...createLibrary(),
  students: [createStudent(), createStudent({ id: 'noor', name: 'Noor' })],
};
const BUS_ATTEMPT = {
  cardId: 'bus',
  cardLabel: 'Bus',
  chosenCategoryId: 'vehicles',
  correctCategoryId: 'vehicles',
};

export function createDatedSession(
  day: number,
  correct: number,
  fields?: Partial<Session>,
): Session {
  const startedAt = new Date(2020, 0, day, 9, 30).toISOString();
  const attempts = [WRONG_CHOICE, BUS_ATTEMPT, { cardId: 'apple', cardLabel: 'Apple' }];
  return createSessionWithAttempts(attempts, {
    id: `day-${day}`,
    startedAt,
    correct,
    total: 6,
    ...fields,
  });
}

export const SESSIONS = [
  createDatedSession(1, 2, {
    studentId: 'noor',
    studentName: 'Noor',
    lessonId: 'deleted',
    lessonTitle: 'Colours',
    source: 'imported',
  }),
  createDatedSession(2, 3),
  createDatedSession(3, 5),
  createDatedSession(4, 5),
  createDatedSession(5, 6),
];

export function renderWithResults(url: string, sessions = SESSIONS): ReturnType<typeof renderApp> {
  return renderApp({ url, data: RESULTS_DATA, sessions });
}
