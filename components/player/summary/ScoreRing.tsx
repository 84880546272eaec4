import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { useLayout } from '@/components/ui/useLayout';
import type { Score } from '@/lib/player/buildSummary';

const DIAMETER_PT = 170;
const STROKE_WIDTH_PT = 14;
const CENTER = DIAMETER_PT / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH_PT / 2,
  strokeWidth: STROKE_WIDTH_PT,
};
const CIRCUMFERENCE_PT = 2 * Math.PI * RING.r;
const MAX_SCALE = 1.3;
/** The longest fraction that fits the ring in the `display` variant, such as "9/10". */
const MAX_DISPLAY_LENGTH = 4;

export function ScoreRing({ score }: { score: Score }): ReactNode {
  const { t } = useTranslation();
  const { colors, textScale } = useTheme();
  // On the smallest phones a larger ring would be cut off by the buttons.
  const maxScale = useLayout().isNarrow ? 1 : MAX_SCALE;
  const size = DIAMETER_PT * Math.min(textScale, maxScale);
  const fraction = t('player.summary.fraction', { ...score });
  return (
    <View
      accessible
      role="img"
      aria-label={t('player.summary.scoreLabel', { ...score })}
      style={{ height: size, width: size }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${DIAMETER_PT} ${DIAMETER_PT}`}>
        <Circle {...RING} fill={colors.surface} stroke={colors.divider} />
        {score.correct > 0 && (
          <Circle
            {...RING}
            fill="none"
            stroke={colors.primary}
            strokeDasharray={[(CIRCUMFERENCE_PT * score.correct) / score.total, CIRCUMFERENCE_PT]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.figures]}>
        <Text
          variant={fraction.length > MAX_DISPLAY_LENGTH ? 'largeTitle' : 'display'}
          maxScale={maxScale}
        >
          {fraction}
        </Text>
        <Text variant="heading" color="secondaryText" maxScale={maxScale}>
          {t('player.summary.percentage', { ...score })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'center', justifyContent: 'center' },
});
