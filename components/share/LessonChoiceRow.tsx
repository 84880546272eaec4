import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Surface } from '@/components/ui/Surface';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import { isDraftLesson } from '@/lib/library/validateLesson';

import { formatRecordCounts } from './formatRecordCounts';

interface LessonChoiceRowProps {
  lesson: ResolvedLesson;
  isSelected: boolean;
  onPress: () => void;
}

export function LessonChoiceRow({ lesson, ...rowProps }: LessonChoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const cards = lesson.categories.flatMap((category) => category.cards);
  const description = isDraftLesson(lesson)
    ? t('share.lessons.draft')
    : formatRecordCounts({ categories: lesson.categories.length, cards: cards.length }, t);
  return (
    <Surface>
      <ChoiceRow
        role="checkbox"
        title={lesson.title}
        description={description}
        trailing={cards[0] && <Thumbnail imageHash={cards[0].imageHash} />}
        {...rowProps}
      />
    </Surface>
  );
}
