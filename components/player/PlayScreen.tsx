import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectAssignedLessons } from '@/store/playerSelectors';
import { selectActiveStudent } from '@/store/selectors';

import { LessonPlayer } from './LessonPlayer';

export function PlayScreen(): ReactNode {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const student = useAppSelector(selectActiveStudent);
  const lesson = useAppSelector(selectAssignedLessons).find(({ id }) => id === lessonId);
  return <LessonPlayer key={lessonId} lesson={lesson} student={student} isPreview={false} />;
}
