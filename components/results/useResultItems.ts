import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import { groupSessionsByDay, type SessionListItem } from '@/lib/results/groupSessionsByDay';
import { groupByLesson, groupByStudent, type SessionGroup } from '@/lib/results/sessionGroups';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import type { Student } from '@/lib/students/schemas';
import { sortByName } from '@/lib/students/sortByName';
import { selectLessonsByOrigin } from '@/store/resultSelectors';
import { selectStudents } from '@/store/selectors';

import type { FilteredResults } from './useFilteredResults';

export type ResultsView = 'sessions' | 'progress';

export interface ProgressItem extends SessionGroup {
  type: 'student' | 'lesson';
  /** Whose sessions these are. Absent for a deleted student. */
  student?: Student;
}

type StudentItem =
  ProgressItem | { type: 'studentWithoutSessions'; key: string; name: string; student: Student };

export type ResultItem = SessionListItem | StudentItem;

function listStudentItems(summaries: SessionSummary[], students: Student[]): StudentItem[] {
  const groups = groupByStudent(summaries, students);
  const otherStudents = students.filter(({ id }) => !groups.some(({ key }) => key === id));
  return [
    ...groups.map((group): StudentItem => ({ ...group, type: 'student' })),
    ...otherStudents.map((student): StudentItem => ({
      type: 'studentWithoutSessions',
      key: student.id,
      name: student.name,
      student,
    })),
  ];
}

/** Returns the rows of `view`. One student's progress in one lesson is a chart, and has no rows. */
export function useResultItems(view: ResultsView, results: FilteredResults): ResultItem[] {
  const { language } = useTranslation().i18n;
  const { summaries, studentGroup } = results;
  const { lessonKey } = results.filter;
  const students = useAppSelector(selectStudents);
  const lessonsByKey = useAppSelector(selectLessonsByOrigin);
  return useMemo((): ResultItem[] => {
    if (view === 'sessions') return groupSessionsByDay(summaries);
    if (!studentGroup) return sortByName(listStudentItems(summaries, students), language);
    if (lessonKey) return [];
    const { student } = studentGroup;
    return groupByLesson(summaries, lessonsByKey).map((group) => ({
      ...group,
      type: 'lesson',
      student,
    }));
  }, [language, lessonKey, lessonsByKey, studentGroup, students, summaries, view]);
}
