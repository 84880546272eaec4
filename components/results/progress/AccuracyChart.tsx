import minBy from 'lodash/minBy';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { usePageColumn } from '@/components/ui/usePageColumn';
import { SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import {
  CHART_SERIES,
  createLegendPath,
  getChartStyles,
  LEGEND_SYMBOL_SIZE_PT,
} from '@/lib/results/chartStyles';
import { describeChart } from '@/lib/results/describeResults';
import { layoutChart } from '@/lib/results/layoutChart';
import type { MasteryGoal } from '@/lib/results/masteryGoal';
import type { SessionSummary } from '@/lib/results/summarizeSession';

import { ChartCaption } from './ChartCaption';

const MIN_HEIGHT_PT = 160;
const MAX_ASPECT_RATIO = 3;
const AXIS_MAX_TEXT_SCALE = 1.4;
const SELECTION_RADIUS_PT = 9;
const PANEL_INSET_PT = SPACING.lg + SIZES.border;

interface AccuracyChartProps {
  /** Newest first, and not empty. */
  summaries: SessionSummary[];
  goal: MasteryGoal;
}

/** Fills a padded Surface in the page's column. Pressing it selects the nearest session. */
export function AccuracyChart({ summaries, goal }: AccuracyChartProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors, textScale } = useTheme();
  const [selectedId, setSelectedId] = useState<string>();
  const width = usePageColumn().width - 2 * PANEL_INSET_PT;
  const height = Math.max(MIN_HEIGHT_PT, width / MAX_ASPECT_RATIO);
  const fontSize = TYPOGRAPHY.micro.fontSize * Math.min(textScale, AXIS_MAX_TEXT_SCALE);
  const { language } = i18n;
  const { paths, points, labels, isDense } = useMemo(
    () => layoutChart(summaries, goal, { width, height, fontSize }, { t, language }),
    [fontSize, goal, height, language, summaries, t, width],
  );
  const pathStyles = getChartStyles(colors, isDense);
  const { description, legend } = describeChart(summaries, goal, t);
  const selectedPoint = points.find(({ summary }) => summary.id === selectedId) ?? points.at(-1);
  if (!selectedPoint) return null;

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    setSelectedId(minBy(points, ({ x }) => Math.abs(x - nativeEvent.locationX))?.summary.id);
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={description}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectNearestPoint}
        style={styles.plot}
      >
        <Svg width={width} height={height}>
          {CHART_SERIES.filter((series) => paths[series]).map((series) => (
            <Path key={series} d={paths[series]} strokeLinejoin="round" {...pathStyles[series]} />
          ))}
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={SELECTION_RADIUS_PT}
            fill="none"
            stroke={colors.text}
          />
          {labels.map(({ x, y, anchor, text }) => (
            <SvgText
              key={`${x} ${y}`}
              x={x}
              y={y}
              textAnchor={anchor}
              fill={colors.secondaryText}
              fontFamily={TYPOGRAPHY.micro.fontFamily}
              fontSize={fontSize}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      </View>
      <View aria-hidden style={styles.legend}>
        {legend
          .filter(({ series }) => paths[series])
          .map(({ series, label }) => (
            <View key={series} style={styles.legendEntry}>
              <Svg width={LEGEND_SYMBOL_SIZE_PT} height={LEGEND_SYMBOL_SIZE_PT}>
                <Path d={createLegendPath(series)} {...pathStyles[series]} />
              </Svg>
              <Text variant="micro" color="secondaryText">
                {label}
              </Text>
            </View>
          ))}
      </View>
      <ChartCaption
        goal={goal}
        summaries={summaries}
        selected={selectedPoint.summary}
        onSelect={setSelectedId}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Makes this view the touch target, so that `locationX` is relative to it.
  plot: { pointerEvents: 'box-only' },
  legend: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  legendEntry: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});
