import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabPage } from '@/components/navigation/TabPage';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VirtualRow } from '@/components/ui/VirtualRow';
import { SIZES, SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useServices } from '@/hooks/useServices';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';
import { formatDay } from '@/lib/results/describeResults';
import { getDayStartMs } from '@/lib/results/localDay';
import type { Period } from '@/lib/results/sessionFilter';

import { LessonProgress } from './progress/LessonProgress';
import { NoPracticeRow, ProgressRow } from './progress/ProgressRow';
import { ReportButton } from './report/ReportButton';
import { ResultFilters } from './ResultFilters';
import { NoMatchesState, NoResultsState } from './ResultsEmptyStates';
import { SessionRow } from './SessionRow';
import { useFilteredResults } from './useFilteredResults';
import {
  useResultItems,
  type ProgressItem,
  type ResultItem,
  type ResultsView,
} from './useResultItems';

const VIEWS: ResultsView[] = ['sessions', 'progress'];
const CLOCK_INTERVAL_MS = 60_000;

function isRow(item: ResultItem | undefined): boolean {
  return item !== undefined && item.type !== 'day';
}

export function ResultsScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { screenReader } = useServices();
  const { status, summaries: allSummaries, retryLoad } = useSessionSummaries();
  const results = useFilteredResults(allSummaries);
  const { filter, setFilter, studentGroup, summaries } = results;
  const [view, setView] = useState<ResultsView>('sessions');
  const [period, setPeriod] = useState<Period>('all');
  const items = useResultItems(view, results);
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const todayMs = getDayStartMs(useCurrentTime(CLOCK_INTERVAL_MS));

  function openProgress({ type, key, name }: ProgressItem): void {
    void screenReader.announceText(t('progress.opened', { name }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setFilter(
      type === 'student'
        ? { ...filter, studentKey: key }
        : { studentKey: studentGroup?.key, lessonKey: key },
    );
  }

  function renderItem(item: ResultItem, index: number): ReactNode {
    if (item.type === 'day') {
      return (
        <View style={[styles.day, index > 0 && styles.laterDay]}>
          <Section title={formatDay(item.dayStartMs, todayMs, i18n)} />
        </View>
      );
    }
    return (
      <VirtualRow isFirst={!isRow(items[index - 1])} isLast={!isRow(items[index + 1])}>
        {item.type === 'session' && (
          <SessionRow summary={item.summary} hasOneStudent={results.hasOneStudent} />
        )}
        {item.type === 'studentWithoutSessions' && <NoPracticeRow student={item.student} />}
        {(item.type === 'student' || item.type === 'lesson') && (
          <ProgressRow item={item} todayMs={todayMs} onPress={() => openProgress(item)} />
        )}
      </VirtualRow>
    );
  }

  const controls = (
    <>
      <SegmentedControl
        label={t('results.view')}
        options={VIEWS.map((value) => ({ value, label: t(`results.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <ResultFilters results={results} />
      {summaries.length === 0 && <NoMatchesState onClearFilter={() => setFilter({})} />}
      {summaries.length > 0 && view === 'progress' && studentGroup && filter.lessonKey && (
        <LessonProgress
          student={studentGroup.student}
          summaries={summaries}
          period={period}
          todayMs={todayMs}
          onChangePeriod={setPeriod}
          onShowSessions={() => setView('sessions')}
        />
      )}
    </>
  );

  const hasResults = allSummaries.length > 0;
  return (
    <TabPage
      title={t('navigation.results')}
      maxWidth={SIZES.formMaxWidth}
      titleActions={
        hasResults && (
          <ReportButton
            results={results}
            period={period}
            todayMs={todayMs}
            onChangePeriod={setPeriod}
          />
        )
      }
      list={{
        items,
        listRef,
        gap: 0,
        getItemKey: (item) => `${item.type} ${item.key}`,
        getItemType: (item) => item.type,
        renderItem,
        header: hasResults ? controls : <NoResultsState status={status} onRetry={retryLoad} />,
      }}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: SPACING.sm },
  laterDay: { paddingTop: SPACING.lg },
});
