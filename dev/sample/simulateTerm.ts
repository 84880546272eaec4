import range from 'lodash/range';

import { indexLibrary, resolveLesson } from '@/lib/library/resolveLesson';
import type { Library } from '@/lib/library/schemas';
import { isDraftLesson } from '@/lib/library/validateLesson';
import type { Session } from '@/lib/results/schemas';
import type { Student } from '@/lib/students/schemas';
import { createSeededRandom } from '@/test/fakes/createSeededRandom';

import { simulateSession, type StudentBehavior } from './simulateSession';

const WEEK_COUNT = 12;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const SESSION_INTERVAL_MS = 15 * 60 * 1000;
const LESSONS_PER_STUDENT = 2;
const ABANDONED_WEEK_INDEX = 8;
const ABANDONED_ANSWER_COUNT = 3;
const IMPORTED_WEEK_INDEX = 10;
const CLASS_END_HOUR = 11;
const WEEKEND_DAYS = [0, 6];

function getBehavior(student: Student, weekIndex: number): StudentBehavior {
  switch (student.id) {
    case 'noor':
      return { accuracy: 0.92, promptRate: 0.85 - weekIndex * 0.07, inputMethod: 'switch' };
    case 'leo':
      return { accuracy: 0.1 + weekIndex * 0.03, favoredTargetIndex: 0 };
    default:
      return { accuracy: Math.min(0.42 + weekIndex * 0.06, 0.95) };
  }
}

/** Returns the end of the latest weekday morning class before `nowMs`. */
function findLastClassEndMs(nowMs: number): number {
  const date = new Date(nowMs);
  date.setHours(CLASS_END_HOUR, 0, 0, 0);
  while (date.getTime() > nowMs || WEEKEND_DAYS.includes(date.getDay())) {
    date.setDate(date.getDate() - 1);
  }
  return date.getTime();
}

/**
 * Returns weekly sessions up to `nowMs`: Sam improves, Noor's prompts fade, Leo favors one side.
 * A session's id is `<student id>-<lesson id>-<week index>`.
 */
export function simulateTerm(library: Library, students: Student[], nowMs: number): Session[] {
  const getRandomNumber = createSeededRandom(1);
  const libraryIndex = indexLibrary(library);
  const lessons = library.lessons
    .map((lesson) => resolveLesson(lesson, libraryIndex))
    .filter((lesson) => !isDraftLesson(lesson));
  const assignments = students.flatMap((student, index) =>
    lessons.slice(index, index + LESSONS_PER_STUDENT).map((lesson) => ({ student, lesson })),
  );

  return range(WEEK_COUNT).flatMap((weekIndex) =>
    assignments.map(({ student, lesson }, assignmentIndex): Session => {
      const weekEndMs = findLastClassEndMs(nowMs) - (WEEK_COUNT - 1 - weekIndex) * WEEK_MS;
      const plan = {
        id: `${student.id}-${lesson.id}-${weekIndex}`,
        lesson,
        student,
        startedAtMs: weekEndMs - (assignments.length - assignmentIndex) * SESSION_INTERVAL_MS,
        ...getBehavior(student, weekIndex),
        answerLimit: weekIndex === ABANDONED_WEEK_INDEX ? ABANDONED_ANSWER_COUNT : undefined,
      };
      const source = weekIndex === IMPORTED_WEEK_INDEX ? 'imported' : 'local';
      const note = weekIndex === ABANDONED_WEEK_INDEX ? 'Stopped for the fire drill.' : undefined;
      return { ...simulateSession(plan, getRandomNumber), source, note };
    }),
  );
}
