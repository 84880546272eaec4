import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { Page } from '@/components/ui/Page';
import { Section } from '@/components/ui/Section';
import { Surface } from '@/components/ui/Surface';
import { VirtualRow } from '@/components/ui/VirtualRow';
import { useAppSelector } from '@/hooks/useAppStore';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import { selectResolvedLessons } from '@/store/librarySelectors';
import { selectLibrary } from '@/store/selectors';

import { ExportSheet } from './ExportSheet';
import { LessonChoiceRow } from './LessonChoiceRow';
import { useLessonSelection } from './useLessonSelection';

/** The `lessonId` parameter skips the choice: it opens that lesson's preview at once. */
export function ExportLessonsScreen(): ReactNode {
  const { t } = useTranslation();
  const { lessonId } = useLocalSearchParams<{ lessonId?: string }>();
  const library = useAppSelector(selectLibrary);
  const lessons = useAppSelector(selectResolvedLessons);
  const selection = useLessonSelection(library, lessonId ? [lessonId] : []);
  const navigateBack = useNavigateBack();
  const isPreselected = lessons.some(({ id }) => id === lessonId);
  const [isSheetOpen, setIsSheetOpen] = useState(isPreselected);
  const title = t('share.lessons.title');

  function closeSheet(): void {
    setIsSheetOpen(false);
    if (isPreselected) navigateBack();
  }

  if (library.cards.length + library.categories.length === 0) return <EmptyLibraryPage />;
  return (
    <>
      <ListPage
        title={title}
        footer={
          <Button
            label={t('share.lessons.continue')}
            isDisabled={!selection.isEverythingSelected && selection.selectedLessonIds.length === 0}
            onPress={() => setIsSheetOpen(true)}
          />
        }
        list={{
          items: lessons,
          gap: 0,
          getItemKey: (lesson) => lesson.id,
          renderItem: (lesson, index) => (
            <VirtualRow isFirst={index === 0} isLast={index === lessons.length - 1}>
              <LessonChoiceRow
                lesson={lesson}
                isSelected={selection.selectedLessonIds.includes(lesson.id)}
                onPress={() => selection.toggleLesson(lesson.id)}
              />
            </VirtualRow>
          ),
          header: (
            <>
              <Surface>
                <ChoiceRow
                  role="checkbox"
                  title={t('share.lessons.everything')}
                  description={t('share.lessons.everythingDescription')}
                  isSelected={selection.isEverythingSelected}
                  onPress={selection.toggleEverything}
                />
              </Surface>
              {lessons.length > 0 && <Section title={t('share.lessons.choose')} />}
            </>
          ),
        }}
      />
      {isSheetOpen && (
        <ExportSheet title={title} content={selection.content} onClose={closeSheet} />
      )}
    </>
  );
}

function EmptyLibraryPage(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Page title={t('share.lessons.title')}>
      <EmptyState
        illustration="sorting"
        title={t('share.lessons.emptyTitle')}
        message={t('share.lessons.emptyMessage')}
      >
        <Button label={t('navigation.notFound.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Page>
  );
}
