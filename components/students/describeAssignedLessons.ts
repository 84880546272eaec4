import type { TFunction } from 'i18next';

import type { Lesson } from '@/lib/library/schemas';
import type { Student } from '@/lib/students/schemas';

/** Counts within `lessons`, because `assignedLessonIds` may hold the ids of deleted lessons. */
export function describeAssignedLessons(
  { assignedLessonIds }: Student,
  lessons: readonly Lesson[],
  t: TFunction,
): string {
  if (!assignedLessonIds) return t('students.lessons.all');
  const count = lessons.filter(({ id }) => assignedLessonIds.includes(id)).length;
  return count === 0 ? t('students.lessons.none') : t('common.lessonCount', { count });
}
