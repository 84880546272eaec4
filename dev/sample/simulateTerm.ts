import range from 'lodash/range';

import { indexLibrary, resolveLesson } from '@/lib/library/resolveLesson';
import type { Library } from '@/lib/library/schemas';
import { isDraftLesson } from '@/lib/library/validateLesson';
import type { Session } from '@/lib/results/schemas';
import type { Student } from '@/lib/students/schemas';
import { createSeededRandom } from '@/test/fakes/createSeededRandom';

import { simulateSession } from './simulateSession';

const WEEK_COUNT = 12;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const SESSION_INTERVAL_MS = 15 * 60 * 1000;
const LESSONS_PER_STUDENT = 2;
const INITIAL_ACCURACY = 0.42;
const WEEKLY_ACCURACY_GAIN = 0.05;
const ABANDONED_WEEK_INDEX = 8;
const ABANDONED_ANSWER_COUNT = 3;
const IMPORTED_WEEK_INDEX = 10;

/**
 * Returns weekly sessions with rising accuracy, the last of them just before `nowMs`.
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
      const weekEndMs = nowMs - (WEEK_COUNT - 1 - weekIndex) * WEEK_MS;
      const plan = {
        id: `${student.id}-${lesson.id}-${weekIndex}`,
        lesson,
        student,
        startedAtMs: weekEndMs - (assignments.length - assignmentIndex) * SESSION_INTERVAL_MS,
        accuracy: INITIAL_ACCURACY + weekIndex * WEEKLY_ACCURACY_GAIN,
        answerLimit: weekIndex === ABANDONED_WEEK_INDEX ? ABANDONED_ANSWER_COUNT : undefined,
      };
      const source = weekIndex === IMPORTED_WEEK_INDEX ? 'imported' : 'local';
      return { ...simulateSession(plan, getRandomNumber), source };
    }),
  );
}
