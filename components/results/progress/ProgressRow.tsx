import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatStudentName } from '@/components/students/formatStudentName';
import { StudentAvatar } from '@/components/students/StudentAvatar';
import { Icon } from '@/components/ui/Icon';
import { joinLabelParts, RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/theme';
import { formatDay } from '@/lib/results/describeResults';
import { getMasteryGoal } from '@/lib/results/masteryGoal';
import { summarizeProgress } from '@/lib/results/summarizeProgress';
import type { Student } from '@/lib/students/schemas';

import { LessonThumbnail } from '../LessonThumbnail';
import { StatusLabel } from '../StatusLabel';
import type { ProgressItem } from '../useResultItems';
import { getGoalLabel, getTrendLabel } from './statusLabels';

interface ProgressRowProps {
  item: ProgressItem;
  todayMs: number;
  onPress: () => void;
}

/** The last practice, trend and goal status of a student, or of one of a student's lessons. */
export function ProgressRow({ item, todayMs, onPress }: ProgressRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { isStacked } = useLayout();
  const { type, key, name, student, summaries } = item;
  const goal = getMasteryGoal(student);
  const progress = useMemo(() => summarizeProgress(summaries, goal), [goal, summaries]);

  const title = type === 'student' ? formatStudentName(name, t) : name;
  const lastPractice = t('progress.lastPractice', { day: formatDay(item.latestAt, todayMs, i18n) });
  const trendLabel = getTrendLabel(progress.trend, t);
  const goalLabel = getGoalLabel(progress.goals, goal, i18n);
  const thumbnail =
    type === 'student' ? (
      <StudentAvatar student={student ?? { id: key, name }} />
    ) : (
      <LessonThumbnail lessonKey={key} title={name} />
    );
  return (
    <Touchable
      label={joinLabelParts(title, lastPractice, trendLabel.text, goalLabel.text)}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      {!isStacked && thumbnail}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {lastPractice}
        </Text>
        <View style={styles.statuses}>
          <StatusLabel {...trendLabel} />
          <StatusLabel {...goalLabel} />
        </View>
      </View>
      <Icon icon={ChevronRight} color="secondaryText" />
    </Touchable>
  );
}

export function NoPracticeRow({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowContent
      leading={<StudentAvatar student={student} />}
      title={formatStudentName(student.name, t)}
      description={t('progress.noPractice')}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  statuses: {
    columnGap: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: SPACING.xs,
    rowGap: SPACING.xs,
  },
});
