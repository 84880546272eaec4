import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { groupSessionsByDay, type SessionListItem } from '@/lib/results/groupSessionsByDay';
import { groupByLesson, groupByStudent, type StudentGroup } from '@/lib/results/sessionGroups';
import { selectLessonsByOrigin } from '@/store/resultSelectors';
import { selectStudents } from '@/store/selectors';

import type { FilteredResults } from './useFilteredResults';

export type ResultsView = 'sessions' | 'progress';
export type ProgressItem = StudentGroup & { type: 'student' | 'lesson' };
export type ResultItem = SessionListItem | ProgressItem;

/** Returns the rows of `view`. One student's progress in one lesson is a chart, and has no rows. */
export function useResultItems(view: ResultsView, results: FilteredResults): ResultItem[] {
  const {
    summaries,
    student,
    filter: { lessonKey },
  } = results;
  const studentRecords = useAppSelector(selectStudents);
  const lessonsByKey = useAppSelector(selectLessonsByOrigin);
  return useMemo((): ResultItem[] => {
    if (view === 'sessions') return groupSessionsByDay(summaries);
    if (!student)
      return groupByStudent(summaries, studentRecords).map((group) => ({
        ...group,
        type: 'student',
      }));
    if (lessonKey) return [];
    return groupByLesson(summaries, lessonsByKey).map((group) => ({
      ...group,
      type: 'lesson',
      student: student.student,
    }));
  }, [lessonKey, lessonsByKey, student, studentRecords, summaries, view]);
}
