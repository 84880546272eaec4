import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/components/ui/theme';
import { usePageColumn } from '@/components/ui/usePageColumn';
import { SIZES, SPACING } from '@/constants/theme';
import type { Target } from '@/lib/player/buildDeck';
import { calculatePlayerLayout, type PlayerLayout } from '@/lib/player/calculatePlayerLayout';

interface StageLayout extends PlayerLayout {
  cardWidth: number;
  padding: ViewStyle;
  /** The height that is visible below the header without scrolling. */
  height: number;
  /** Corrects the height when the stage shares the window with the screen switch's bar. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function usePlayerLayout(targets: readonly Target[]): StageLayout {
  const { textScale } = useTheme();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const { width, paddingLeft, paddingRight } = usePageColumn(SIZES.gridMaxWidth);
  const [stageHeight, setStageHeight] = useState(safeHeight);
  const height = Math.min(stageHeight, safeHeight) - SIZES.header - SPACING.xs - SPACING.lg;

  const layout = useMemo(
    () =>
      calculatePlayerLayout({ width, height, textScale, names: targets.map(({ name }) => name) }),
    [height, targets, textScale, width],
  );

  const cardColumnWidth = layout.isSideBySide ? width - layout.gridWidth - SPACING.lg : width;
  return {
    ...layout,
    cardWidth: Math.min(cardColumnWidth, SIZES.dialogWidth),
    height,
    padding: { paddingLeft, paddingRight, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
    onLayout: (event) => setStageHeight(event.nativeEvent.layout.height),
  };
}
