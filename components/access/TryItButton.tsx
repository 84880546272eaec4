import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPreview } from '@/components/player/useOpenPreview';
import { Button } from '@/components/ui/Button';
import { MessageDialog } from '@/components/ui/MessageDialog';
import { BAR_MAX_TEXT_SCALE } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import type { Student } from '@/lib/students/schemas';
import { selectPlayableLessons } from '@/store/playerSelectors';

/** Previews one of the student's lessons, or else any playable one, with the student's settings. */
export function TryItButton({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const openPreview = useOpenPreview();
  const lessons = useAppSelector(selectPlayableLessons);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const lesson = lessons.find(({ id }) => student.assignedLessonIds?.includes(id)) ?? lessons[0];

  function previewLesson(): void {
    if (!lesson) return setIsDialogOpen(true);
    const { categories, ...storedLesson } = lesson;
    openPreview(storedLesson, { studentId: student.id });
  }

  return (
    <>
      <Button
        label={t('access.tryIt')}
        size="compact"
        maxTextScale={BAR_MAX_TEXT_SCALE}
        onPress={previewLesson}
      />
      {isDialogOpen && (
        <MessageDialog
          title={t('player.home.emptyTitle')}
          message={t('access.noLesson')}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
