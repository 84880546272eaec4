import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useAppSelector } from '@/hooks/useAppStore';
import { findByIds } from '@/lib/library/indexById';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import { validateLesson } from '@/lib/library/validateLesson';
import { formatList } from '@/locales/formatList';
import { selectLibraryIndex } from '@/store/librarySelectors';

import { formatValidationError } from './lessonText';

interface LessonValidationNoticesProps {
  lesson: ResolvedLesson;
  onChangeExcludedCardIds: (cardIds: string[]) => void;
}

/** Why the lesson is a draft, with the fix for each cause, and the cards that were left out. */
export function LessonValidationNotices({
  lesson,
  onChangeExcludedCardIds,
}: LessonValidationNoticesProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { cardsById } = useAppSelector(selectLibraryIndex);
  const errors = validateLesson(lesson);
  const emptyCategoryErrors = errors.filter((error) => error.type === 'emptyCategory');
  const conflictingCards = errors.flatMap((error) =>
    error.type === 'conflictingCard' ? error.card : [],
  );
  const overlappingNames = lesson.categories
    .filter(({ cards }) => cards.some((card) => conflictingCards.includes(card)))
    .map(({ name }) => name);
  const conflict = {
    count: conflictingCards.length,
    labels: formatList(
      conflictingCards.map((card) => card.label),
      t,
    ),
  };
  const excludedCardIds = (lesson.excludedCardIds ?? []).filter((id) =>
    lesson.categories.some((category) => category.cardIds.includes(id)),
  );

  return (
    <>
      {emptyCategoryErrors.map((error) => (
        <Notice
          key={error.category.id}
          tone="warning"
          isAnnounced
          title={formatValidationError(error, t)}
          message={t('lessons.emptyCategory.message')}
        >
          <Button
            label={t('lessons.emptyCategory.action', { name: error.category.name })}
            variant="secondary"
            size="compact"
            onPress={() => router.navigate(`/category/${error.category.id}`)}
          />
        </Notice>
      ))}
      {conflict.count > 0 && (
        <Notice
          tone="warning"
          isAnnounced
          leading={<Thumbnail imageHash={conflictingCards[0]?.imageHash} />}
          title={t('lessons.conflict.title', conflict)}
          message={t('lessons.conflict.message', { names: formatList(overlappingNames, t) })}
        >
          <Button
            label={t('lessons.conflict.action', conflict)}
            variant="secondary"
            size="compact"
            onPress={() =>
              onChangeExcludedCardIds([
                ...excludedCardIds,
                ...conflictingCards.map((card) => card.id),
              ])
            }
          />
        </Notice>
      )}
      {excludedCardIds.length > 0 && (
        <Section title={t('lessons.excluded.title')}>
          <RowGroup>
            {findByIds(excludedCardIds, cardsById).map((card) => (
              <ListRow
                key={card.id}
                leading={<Thumbnail imageHash={card.imageHash} />}
                title={t('lessons.excluded.restore', { label: card.label })}
                titleColor="primary"
                onPress={() =>
                  onChangeExcludedCardIds(excludedCardIds.filter((id) => id !== card.id))
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
