import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { Lesson } from '@/lib/library/schemas';
import { isPressAccepted, type Press } from '@/lib/player/press';

import { useScanner, type Scanner } from '../input/useScanner';
import { useAccess } from '../useAccess';

interface LessonLauncher {
  scanner: Scanner;
  openLesson: (lessonId: string, press: Press) => void;
}

/** Opens one of `lessons` by press or by scanning, at most once each time the screen is focused. */
export function useLessonLauncher(lessons: readonly Lesson[]): LessonLauncher {
  const router = useRouter();
  const access = useAccess();
  const [acceptsInputAtMs, setAcceptsInputAtMs] = useState(0);
  const isOpeningRef = useRef(false);

  // A change of `access` is a change of student, which also restarts the scan.
  useFocusEffect(
    useCallback(() => {
      isOpeningRef.current = false;
      setAcceptsInputAtMs(Date.now() + access.repeatIgnoreMs);
    }, [access]),
  );

  function openLesson(lessonId: string, press: Press): void {
    if (isOpeningRef.current || !isPressAccepted(press, acceptsInputAtMs)) return;
    isOpeningRef.current = true;
    router.push(`/play/${lessonId}`);
  }

  const items = lessons.map(({ id, title }) => ({
    id,
    text: title,
    onSelect: (press: Press) => openLesson(id, press),
  }));
  return { scanner: useScanner({ items, acceptsInputAtMs }), openLesson };
}
