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
import { useSessionSummaries } from '@/hooks/useSessionSummaries';
import { formatDay } from '@/lib/results/describeResults';
import { getDayStartMs } from '@/lib/results/localDay';
import type { Period } from '@/lib/results/sessionFilter';

import { LessonProgress } from './progress/LessonProgress';
import { ProgressRow } from './progress/ProgressRow';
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

export function ResultsScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { status, summaries: allSummaries, retryLoad } = useSessionSummaries();
  const results = useFilteredResults(allSummaries);
  const { filter, setFilter, student, summaries } = results;
  const [view, setView] = useState<ResultsView>('sessions');
  const [period, setPeriod] = useState<Period>('all');
  const items = useResultItems(view, results);
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const todayMs = getDayStartMs(useCurrentTime(CLOCK_INTERVAL_MS));

  function openProgress({ type, key }: ProgressItem): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setFilter(
      type === 'student'
        ? { ...filter, studentKey: key }
        : { studentKey: student?.key, lessonKey: key },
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
      <VirtualRow
        isFirst={items[index - 1]?.type !== item.type}
        isLast={items[index + 1]?.type !== item.type}
      >
        {item.type === 'session' ? (
          <SessionRow summary={item.summary} />
        ) : (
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
      {summaries.length > 0 && view === 'progress' && student && filter.lessonKey && (
        <LessonProgress
          student={student.student}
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
