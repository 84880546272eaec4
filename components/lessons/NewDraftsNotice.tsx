import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Lesson } from '@/lib/library/schemas';

import { formatLessonTitles } from './lessonText';

/** Names the lessons that an edit would hide from students. Renders nothing when there are none. */
export function NewDraftsNotice({ lessons }: { lessons: readonly Lesson[] }): ReactNode {
  const { t } = useTranslation();
  if (lessons.length === 0) return null;
  const titles = formatLessonTitles(lessons, t);
  return (
    <Notice
      tone="warning"
      title={t('lessons.draftWarning.hiddenLessons', { count: lessons.length, titles })}
    />
  );
}
