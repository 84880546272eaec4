import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { useAppSelector } from '@/hooks/useAppStore';
import { resolveLesson } from '@/lib/library/resolveLesson';
import type { Lesson } from '@/lib/library/schemas';
import { isDraftLesson } from '@/lib/library/validateLesson';
import type { Student } from '@/lib/students/schemas';
import { selectLibraryIndex } from '@/store/librarySelectors';

import { AccessProvider } from './AccessProvider';
import { LessonSession } from './LessonSession';

/** From iOS 26 the swipe-back gesture starts anywhere, so it would compete with dragging a card. */
const SCREEN_OPTIONS = { gestureEnabled: false };

interface LessonPlayerProps {
  lesson: Lesson | undefined;
  student: Student | undefined;
  isPreview: boolean;
}

/** Plays `lesson` as it is on mount, once per Replay. A missing or draft lesson is not found. */
export function LessonPlayer({ lesson, student, isPreview }: LessonPlayerProps): ReactNode {
  const libraryIndex = useAppSelector(selectLibraryIndex);
  const [resolvedLesson] = useState(() => lesson && resolveLesson(lesson, libraryIndex));
  const [replayCount, setReplayCount] = useState(0);
  if (!resolvedLesson || isDraftLesson(resolvedLesson)) return <NotFoundScreen />;

  return (
    <AccessProvider settings={student?.accessSettings}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <LessonSession
        key={replayCount}
        lesson={resolvedLesson}
        studentName={student?.name ?? ''}
        isPreview={isPreview}
        onReplay={() => setReplayCount(replayCount + 1)}
      />
    </AccessProvider>
  );
}
