import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import type { Student } from '@/lib/students/schemas';
import { sortByName } from '@/lib/students/sortByName';
import { selectStudents } from '@/store/selectors';

export function useSortedStudents(): Student[] {
  const { language } = useTranslation().i18n;
  const students = useAppSelector(selectStudents);
  return useMemo(() => sortByName(students, language), [language, students]);
}
