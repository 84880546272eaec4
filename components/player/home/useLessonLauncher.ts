import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { Lesson } from '@/lib/library/schemas';
import { getScreenGuardMs } from '@/lib/player/playerState';
import { isPressAccepted, type Press } from '@/lib/player/press';

import { useScanner, type Scanner } from '../input/useScanner';
import { useAccess } from '../useAccess';

interface LessonLauncher {
  scanner: Scanner;
  acceptsInputAtMs: number;
  openLesson: (lessonId: string, press: Press) => void;
}

/** Opens one of `lessons` by press or by scanning, at most once each time the screen is focused. */
export function useLessonLauncher(lessons: readonly Lesson[]): LessonLauncher {
  const router = useRouter();
  const { repeatIgnoreMs } = useAccess();
  const [acceptsInputAtMs, setAcceptsInputAtMs] = useState(0);
  const isLessonOpenRef = useRef(false);

  // On return from a lesson, ignores a repeat of the press that left it.
  useFocusEffect(
    useCallback(() => {
      if (!isLessonOpenRef.current) return;
      isLessonOpenRef.current = false;
      setAcceptsInputAtMs(performance.now() + getScreenGuardMs({ repeatIgnoreMs }));
    }, [repeatIgnoreMs]),
  );

  function openLesson(lessonId: string, press: Press): void {
    if (isLessonOpenRef.current || !isPressAccepted(press, acceptsInputAtMs)) return;
    isLessonOpenRef.current = true;
    router.push(`/play/${lessonId}`);
  }

  const items = lessons.map(({ id, title }) => ({
    id,
    text: title,
    onSelect: (press: Press) => openLesson(id, press),
  }));
  return { scanner: useScanner({ items, acceptsInputAtMs }), acceptsInputAtMs, openLesson };
}
