import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { groupSessionsByDay, type SessionListItem } from '@/lib/results/groupSessionsByDay';
import { groupByLesson, groupByStudent, type SessionGroup } from '@/lib/results/sessionGroups';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import type { Student } from '@/lib/students/schemas';
import { selectLessonsByOrigin } from '@/store/resultSelectors';
import { selectStudents } from '@/store/selectors';

import type { FilteredResults } from './useFilteredResults';

export type ResultsView = 'sessions' | 'progress';

export interface ProgressItem extends SessionGroup {
  type: 'student' | 'lesson';
  /** Whose sessions these are. Absent for a deleted student. */
  student?: Student;
}

export type ResultItem =
  | SessionListItem
  | ProgressItem
  | { type: 'studentWithoutSessions'; key: string; student: Student };

function listStudentItems(summaries: SessionSummary[], students: Student[]): ResultItem[] {
  const groups = groupByStudent(summaries, students);
  const otherStudents = students.filter(({ id }) => !groups.some(({ key }) => key === id));
  return [
    ...groups.map((group): ResultItem => ({ ...group, type: 'student' })),
    ...otherStudents.map((student): ResultItem => ({
      type: 'studentWithoutSessions',
      key: student.id,
      student,
    })),
  ];
}

/** Returns the rows of `view`. One student's progress in one lesson is a chart, and has no rows. */
export function useResultItems(view: ResultsView, results: FilteredResults): ResultItem[] {
  const { summaries, studentGroup } = results;
  const { lessonKey } = results.filter;
  const students = useAppSelector(selectStudents);
  const lessonsByKey = useAppSelector(selectLessonsByOrigin);
  return useMemo((): ResultItem[] => {
    if (view === 'sessions') return groupSessionsByDay(summaries);
    if (!studentGroup) return listStudentItems(summaries, students);
    if (lessonKey) return [];
    const { student } = studentGroup;
    return groupByLesson(summaries, lessonsByKey).map((group) => ({
      ...group,
      type: 'lesson',
      student,
    }));
  }, [lessonKey, lessonsByKey, studentGroup, students, summaries, view]);
}
