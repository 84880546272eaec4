import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalRow } from '@/components/students/GoalRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Surface } from '@/components/ui/Surface';
import { useAppSelector } from '@/hooks/useAppStore';
import { isCountedInProgress } from '@/lib/results/accuracy';
import { analyzeSessions } from '@/lib/results/analyzeSessions';
import { describeLessonFigures, describePositionBias } from '@/lib/results/describeResults';
import { evaluateGoal, type GoalProgress } from '@/lib/results/evaluateGoal';
import { getMasteryGoal, type MasteryGoal } from '@/lib/results/masteryGoal';
import { filterByPeriod, type Period } from '@/lib/results/sessionFilter';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import type { Student } from '@/lib/students/schemas';
import { selectCategoriesByOrigin } from '@/store/resultSelectors';

import { FigureRow } from '../FigureRow';
import { ReadErrorNotice } from '../ReadErrorNotice';
import { StatusLabel } from '../StatusLabel';
import { useSessionFiles } from '../useSessionFiles';
import { AccuracyChart } from './AccuracyChart';
import { ConfusionPanel } from './ConfusionPanel';
import { HardestCardsPanel } from './HardestCardsPanel';
import { PeriodControl } from './PeriodControl';
import { getGoalLabel } from './statusLabels';

interface LessonProgressProps {
  /** Absent for a deleted student, who has the default goal. */
  student: Student | undefined;
  /** All of the student's sessions of the lesson, newest first. */
  summaries: SessionSummary[];
  period: Period;
  todayMs: number;
  onChangePeriod: (period: Period) => void;
  onShowSessions: () => void;
}

export function LessonProgress({
  student,
  summaries,
  period,
  todayMs,
  onChangePeriod,
  onShowSessions,
}: LessonProgressProps): ReactNode {
  const { t } = useTranslation();
  const goal = getMasteryGoal(student);
  const countedSummaries = useMemo(
    () => filterByPeriod(summaries.filter(isCountedInProgress), period, todayMs),
    [period, summaries, todayMs],
  );
  return (
    <>
      <PeriodControl period={period} onChange={onChangePeriod} />
      {countedSummaries.length > 0 ? (
        <ProgressPanels
          summaries={countedSummaries}
          goal={goal}
          goalProgress={evaluateGoal(summaries, goal)}
        />
      ) : (
        <EmptyState
          illustration="chart"
          title={t('progress.empty.title')}
          message={t('progress.empty.message')}
        >
          <Button
            label={t('progress.empty.showSessions')}
            variant="secondary"
            onPress={onShowSessions}
          />
        </EmptyState>
      )}
      {student && (
        <Surface>
          <GoalRow student={student} />
        </Surface>
      )}
    </>
  );
}

interface ProgressPanelsProps {
  summaries: SessionSummary[];
  goal: MasteryGoal;
  goalProgress: GoalProgress;
}

function ProgressPanels({ summaries, goal, goalProgress }: ProgressPanelsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const categories = useAppSelector(selectCategoriesByOrigin);
  const { sessions, unreadableCount, retryLoad } = useSessionFiles(summaries.map(({ id }) => id));
  const analysis = useMemo(
    () => sessions && analyzeSessions(sessions, categories),
    [categories, sessions],
  );
  return (
    <>
      <Surface isPadded>
        <StatusLabel {...getGoalLabel([goalProgress], goal, i18n)} isLarge />
        <FigureRow
          figures={describeLessonFigures(summaries, analysis?.responseTimes ?? {}, i18n)}
        />
        <AccuracyChart summaries={summaries} goal={goal} />
      </Surface>
      {!analysis && <Spinner />}
      {unreadableCount > 0 && (
        <ReadErrorNotice
          title={t('results.unreadableSessions', { count: unreadableCount })}
          onRetry={retryLoad}
        />
      )}
      {analysis && unreadableCount < summaries.length && (
        <>
          {analysis.positionBias && (
            <Notice tone="warning" {...describePositionBias(analysis.positionBias, t)} />
          )}
          <ConfusionPanel matrix={analysis.confusionMatrix} />
          <HardestCardsPanel cards={analysis.hardestCards} />
        </>
      )}
    </>
  );
}
