import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatStudentName } from '@/components/students/formatStudentName';
import { joinLabelParts, RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { describeScore } from '@/lib/results/describeResults';
import { joinDetails } from '@/lib/results/joinDetails';
import { getLessonKey } from '@/lib/results/sessionFilter';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { formatDate } from '@/locales/formatDate';

import { LessonThumbnail } from './LessonThumbnail';

export const SessionRow = memo(function SessionRow({
  summary,
  hasOneStudent,
}: {
  summary: SessionSummary;
  hasOneStudent: boolean;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const router = useRouter();
  const { isStacked } = useLayout();
  const title = summary.lessonTitle;
  const score = describeScore(summary, t);
  const description = joinDetails(
    hasOneStudent ? summary.studentName : formatStudentName(summary.studentName, t),
    formatDate(summary.startedAt, 'time', i18n.language),
    summary.source === 'imported' && t('results.imported'),
    summary.isExcludedFromProgress && t('results.excluded'),
    summary.note && t('results.hasNote'),
  );
  return (
    <Touchable
      label={joinLabelParts(title, description, score.value, score.label)}
      feedback="highlight"
      onPress={() => router.navigate(`/session/${summary.id}`)}
    >
      <RowContent
        leading={!isStacked && <LessonThumbnail lessonKey={getLessonKey(summary)} title={title} />}
        title={title}
        description={description}
        accessory={
          <View style={!isStacked && styles.score}>
            <Text variant="bodyStrong">{score.value}</Text>
            <Text variant="caption" color="secondaryText">
              {score.label}
            </Text>
          </View>
        }
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  score: { alignItems: 'flex-end' },
});
