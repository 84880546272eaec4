import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createDeferredScreen } from '@/components/deferred/createDeferredScreen';
import { AuthorModeButton } from '@/components/pin/AuthorModeButton';
import { PinResetNotice } from '@/components/pin/PinResetNotice';
import { StorageNotices } from '@/components/recovery/StorageNotices';
import { AddLessonsButton } from '@/components/share/AddLessonsButton';
import { SendResultsButton } from '@/components/share/SendResultsButton';
import { StudentSwitcher } from '@/components/students/StudentSwitcher';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { usePageColumn } from '@/components/ui/usePageColumn';
import { VirtualGrid } from '@/components/ui/VirtualGrid';
import { BAR_MAX_TEXT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import type { ResolvedLesson } from '@/lib/library/resolveLesson';
import { selectAssignedLessons, selectPlayableLessons } from '@/store/playerSelectors';

import { GuardedView } from '../input/GuardedView';
import { StudentFrame } from '../StudentFrame';
import { useViewFocus } from '../useViewFocus';
import { LessonTile } from './LessonTile';
import { useCanSendResults } from './useCanSendResults';
import { useLessonLauncher } from './useLessonLauncher';

const SendResultsFlow = createDeferredScreen('SendResultsFlow');

const MIN_TILE_WIDTH_PT = 300;
const FOOTER_BUTTON_PROPS = {
  variant: 'secondary',
  size: 'compact',
  maxTextScale: BAR_MAX_TEXT_SCALE,
} as const;

export function StudentHome({ studentName: name }: { studentName: string }): ReactNode {
  const { t } = useTranslation();
  const lessons = useAppSelector(selectAssignedLessons);
  const hasPlayableLessons = useAppSelector(selectPlayableLessons).length > 0;
  const canSendResults = useCanSendResults();
  const column = usePageColumn(SIZES.gridMaxWidth);
  const { paddingLeft, paddingRight } = usePageColumn(SIZES.dialogWidth);
  const headingRef = useViewFocus(useIsFocused());
  const { scanner, acceptsInputAtMs, openLesson } = useLessonLauncher(lessons);
  const greeting = name ? t('player.home.greetingWithName', { name }) : t('player.home.greeting');

  const listRef = useRef<FlashListRef<ResolvedLesson>>(null);
  const highlightedIndex = lessons.findIndex((lesson) => lesson.id === scanner.highlightedId);
  useEffect(() => {
    if (highlightedIndex < 0) return;
    void listRef.current?.scrollToIndex({ index: highlightedIndex, viewPosition: 0.5 });
  }, [highlightedIndex]);

  return (
    <StudentFrame title={greeting} scanner={scanner}>
      <VirtualGrid
        listRef={listRef}
        items={lessons}
        getItemKey={(lesson) => lesson.id}
        minItemWidth={MIN_TILE_WIDTH_PT}
        column={{ ...column, paddingBottom: 0 }}
        renderItem={(lesson) => (
          <LessonTile
            lesson={lesson}
            isHighlighted={lesson.id === scanner.highlightedId}
            onActivate={(press) => openLesson(lesson.id, press)}
          />
        )}
        header={
          <>
            <View style={styles.titleRow}>
              <Heading
                ref={headingRef}
                level={1}
                variant="largeTitle"
                maxScale={BAR_MAX_TEXT_SCALE}
              >
                {greeting}
              </Heading>
              <AuthorModeButton />
            </View>
            <StorageNotices />
            <PinResetNotice />
            <StudentSwitcher />
          </>
        }
        emptyState={
          <View style={styles.emptyState}>
            <EmptyState
              illustration="sorting"
              title={t('player.home.emptyTitle')}
              message={t(
                hasPlayableLessons ? 'player.home.unassignedMessage' : 'player.home.emptyMessage',
              )}
            />
          </View>
        }
      />
      <GuardedView
        acceptsInputAtMs={acceptsInputAtMs}
        style={[styles.footer, { paddingLeft, paddingRight }]}
      >
        <ButtonRow>
          <AddLessonsButton {...FOOTER_BUTTON_PROPS} />
          {canSendResults && <SendResultsButton Flow={SendResultsFlow} {...FOOTER_BUTTON_PROPS} />}
        </ButtonRow>
      </GuardedView>
    </StudentFrame>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
  },
  emptyState: { paddingTop: SPACING.xxl },
  footer: { paddingVertical: SPACING.md },
});
