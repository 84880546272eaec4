import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { lessonSchema, type Lesson } from '@/lib/library/schemas';
import { selectStudents } from '@/store/selectors';

import { LessonPlayer } from './LessonPlayer';

/** An unsaved lesson may have no title yet, so the title is a parameter of its own. */
const lessonParameterSchema = lessonSchema.omit(['title']).json().required();

function parseLesson(json: string | undefined, title: string): Lesson | undefined {
  return lessonParameterSchema.isValidSync(json)
    ? { ...lessonParameterSchema.cast(json), title }
    : undefined;
}

/** The route that `useOpenPreview` opens. */
export function PreviewScreen(): ReactNode {
  const {
    lesson,
    title = '',
    studentId,
  } = useLocalSearchParams<{ lesson?: string; title?: string; studentId?: string }>();
  const student = useAppSelector(selectStudents).find(({ id }) => id === studentId);
  return <LessonPlayer lesson={parseLesson(lesson, title)} student={student} isPreview />;
}
