import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import { filterSessions, type SessionFilter } from '@/lib/results/sessionFilter';
import {
  groupByLesson,
  groupByStudent,
  type SessionGroup,
  type StudentGroup,
} from '@/lib/results/sessionGroups';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { sortByName } from '@/lib/students/sortByName';
import { selectLessonsByOrigin } from '@/store/resultSelectors';
import { selectStudents } from '@/store/selectors';

export interface FilteredResults {
  /** Every student with results, by name. */
  students: StudentGroup[];
  /** Every lesson with results, most recently played first. */
  lessons: SessionGroup[];
  filter: SessionFilter;
  setFilter: (filter: SessionFilter) => void;
  /** Whether the device has a single student, to whom every session belongs. */
  hasOneStudent: boolean;
  /** The student of the filter, or else the only student. */
  studentGroup?: StudentGroup;
  /** The sessions that match the filter, newest first. */
  summaries: SessionSummary[];
}

export function useFilteredResults(allSummaries: SessionSummary[]): FilteredResults {
  const { language } = useTranslation().i18n;
  const studentRecords = useAppSelector(selectStudents);
  const lessonsByKey = useAppSelector(selectLessonsByOrigin);
  const [requestedFilter, setFilter] = useState<SessionFilter>({});

  const students = useMemo(
    () => sortByName(groupByStudent(allSummaries, studentRecords), language),
    [allSummaries, language, studentRecords],
  );
  const lessons = useMemo(
    () => groupByLesson(allSummaries, lessonsByKey),
    [allSummaries, lessonsByKey],
  );

  // A filter is ignored once its last session is deleted or reassigned.
  const selectedStudent = students.find(({ key }) => key === requestedFilter.studentKey);
  const studentKey = selectedStudent?.key;
  const lessonKey = lessons.find(({ key }) => key === requestedFilter.lessonKey)?.key;
  const summaries = useMemo(
    () => filterSessions(allSummaries, { studentKey, lessonKey }),
    [allSummaries, lessonKey, studentKey],
  );

  const hasOneStudent = students.length === 1 && studentRecords.length <= 1;
  const studentGroup = hasOneStudent ? students[0] : selectedStudent;
  return {
    students,
    lessons,
    filter: { studentKey, lessonKey },
    setFilter,
    hasOneStudent,
    studentGroup,
    summaries,
  };
}
