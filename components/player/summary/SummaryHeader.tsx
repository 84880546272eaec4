import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_TEXT_SCALE, SPACING } from '@/constants/theme';
import type { Summary } from '@/lib/player/buildSummary';

import { StarRow } from '../StarRow';
import { useViewFocus } from '../useViewFocus';
import { ScoreRing } from './ScoreRing';

const STAR_SIZE_PT = 32;

interface SummaryHeaderProps {
  heading: string;
  title: string;
  helpMessage: string | undefined;
  summary: Summary;
  /** Puts the ring beside the texts, for a short window. */
  isSideBySide: boolean;
}

export function SummaryHeader({
  heading,
  title,
  helpMessage,
  summary,
  isSideBySide,
}: SummaryHeaderProps): ReactNode {
  const headingRef = useViewFocus(true);
  const { score } = summary;
  const ring = <ScoreRing score={score} />;
  return (
    <View style={styles.header}>
      <View style={styles.column}>
        <View style={styles.titles}>
          <Heading
            ref={headingRef}
            level={1}
            variant="largeTitle"
            maxScale={BAR_MAX_TEXT_SCALE}
            isCentered
          >
            {heading}
          </Heading>
          <Text color="secondaryText" isCentered>
            {title}
          </Text>
        </View>
        {!isSideBySide && ring}
        <StarRow count={score.correct} total={score.total} size={STAR_SIZE_PT} />
        {helpMessage !== undefined && (
          <Text variant="heading" color="primary" isCentered>
            {helpMessage}
          </Text>
        )}
      </View>
      {isSideBySide && ring}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xl,
    paddingBottom: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  column: { alignItems: 'center', flex: 1, gap: SPACING.lg },
  titles: { alignItems: 'center', alignSelf: 'stretch' },
});
