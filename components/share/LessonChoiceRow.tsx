import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryThumbnail } from '@/components/categories/CategoryThumbnail';
import { formatLessonSize } from '@/components/lessons/lessonText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import { isDraftLesson } from '@/lib/library/validateLesson';

interface LessonChoiceRowProps {
  lesson: ResolvedLesson;
  isSelected: boolean;
  onPress: () => void;
}

export function LessonChoiceRow({ lesson, ...rowProps }: LessonChoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const [firstCategory] = lesson.categories;
  const description = isDraftLesson(lesson)
    ? t('share.lessons.draft')
    : formatLessonSize(lesson, t);
  return (
    <ChoiceRow
      role="checkbox"
      title={lesson.title}
      description={description}
      trailing={firstCategory && <CategoryThumbnail category={firstCategory} />}
      {...rowProps}
    />
  );
}
