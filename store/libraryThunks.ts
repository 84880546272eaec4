import type { LibraryEdit } from '@/lib/library/editLibrary';

import type { AppThunk } from './types';
import { updateData, type UndoOptions } from './updateData';

export function updateLibrary(edit: LibraryEdit, options?: UndoOptions): AppThunk<Promise<void>> {
  return updateData((data) => ({ ...data, ...edit(data) }), options);
}

/** Deletes the lesson and its assignments to students. Its sessions stay. */
export function deleteLesson(lessonId: string, options?: UndoOptions): AppThunk<Promise<void>> {
  const updatedAt = new Date().toISOString();
  return updateData(
    (data) => ({
      ...data,
      lessons: data.lessons.filter(({ id }) => id !== lessonId),
      students: data.students.map((student) => {
        if (!student.assignedLessonIds?.includes(lessonId)) return student;
        const assignedLessonIds = student.assignedLessonIds.filter((id) => id !== lessonId);
        return { ...student, assignedLessonIds, updatedAt };
      }),
    }),
    options,
  );
}
