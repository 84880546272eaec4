import type { Student } from './schemas';

export function isLessonAssigned(student: Student | undefined, lessonId: string): boolean {
  return student?.assignedLessonIds?.includes(lessonId) ?? true;
}
