import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/theme';
import { HIGHLIGHT_COLORS } from '@/constants/playerColors';
import { SPACING } from '@/constants/theme';

import { useAccess } from '../useAccess';

const RING_WIDTH_PT = 7;
const OUTLINE_WIDTH_PT = 2;

/** A ring around its parent, whose corners have `radius`. */
export function ScanHighlight({ radius }: { radius: number }): ReactNode {
  const styles = useStyles();
  const borderColor = HIGHLIGHT_COLORS[useAccess().highlightColor];
  return (
    <View
      testID="scan-highlight"
      style={[styles.ring, { borderColor, borderRadius: radius + SPACING.xs }]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  ring: {
    borderWidth: RING_WIDTH_PT,
    inset: -SPACING.xs,
    // The outline keeps a pale color visible on white, and a dark one on black.
    outlineColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: OUTLINE_WIDTH_PT,
    pointerEvents: 'none',
    position: 'absolute',
  },
}));
