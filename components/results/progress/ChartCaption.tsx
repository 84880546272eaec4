import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { joinLabelParts } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { calculatePercentage } from '@/lib/player/calculateScore';
import type { Translator } from '@/lib/results/describeResults';
import { isRoundedUpToGoal } from '@/lib/results/evaluateGoal';
import { joinDetails } from '@/lib/results/joinDetails';
import type { MasteryGoal } from '@/lib/results/masteryGoal';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { formatDate } from '@/locales/formatDate';

interface ChartCaptionProps {
  /** Newest first. */
  summaries: SessionSummary[];
  selected: SessionSummary;
  goal: MasteryGoal;
  onSelect: (sessionId: string) => void;
}

function describePoint(
  summary: SessionSummary,
  goal: MasteryGoal,
  { t, language }: Translator,
): [time: string, score: string] {
  const { correct, total, promptedCount } = summary;
  const score = t(promptedCount > 0 ? 'progress.chart.pointWithHelp' : 'progress.chart.point', {
    percent: calculatePercentage(correct, total),
    correct,
    total,
    promptedCount,
  });
  return [
    formatDate(summary.startedAt, 'dateAndTime', language),
    joinDetails(
      score,
      isRoundedUpToGoal(summary, goal) && t('progress.chart.justUnderGoal'),
      summary.isSinglePosition && t('progress.chart.singlePosition'),
    ),
  ];
}

/** Describes the selected point. Its arrows reach every point by keyboard and screen reader. */
export function ChartCaption({
  summaries,
  selected,
  goal,
  onSelect,
}: ChartCaptionProps): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const { screenReader } = useServices();
  const index = summaries.indexOf(selected);
  const [time, score] = describePoint(selected, goal, i18n);

  function selectIndex(nextIndex: number): void {
    const summary = summaries[nextIndex];
    if (!summary) return;
    onSelect(summary.id);
    void screenReader.announceText(joinLabelParts(...describePoint(summary, goal, i18n)));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('progress.chart.previous')}
        isDisabled={index === summaries.length - 1}
        onPress={() => selectIndex(index + 1)}
      />
      <Touchable
        label={joinLabelParts(time, score)}
        feedback="highlight"
        onPress={() => router.navigate(`/session/${selected.id}`)}
        style={styles.caption}
      >
        <Text variant="caption" color="secondaryText" isCentered>
          {time}
        </Text>
        <Text variant="captionStrong" isCentered>
          {score}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('progress.chart.next')}
        isDisabled={index === 0}
        onPress={() => selectIndex(index - 1)}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
  },
  caption: {
    borderRadius: RADIUS.control,
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.control,
    paddingVertical: SPACING.xs,
  },
}));
