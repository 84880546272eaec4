import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Pointer from 'lucide-react-native/icons/pointer';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles, getTintColor, useTheme } from '@/components/ui/theme';
import { HIGHLIGHT_COLORS } from '@/constants/playerColors';
import { RADIUS, SIZES, SPACING, type ColorRole } from '@/constants/theme';
import type { Target } from '@/lib/player/buildDeck';
import { TARGET_PADDING_PT, type TargetLayout } from '@/lib/player/calculatePlayerLayout';
import type { TargetStatus } from '@/lib/player/getTargetStatus';

import { ScanHighlight } from '../input/ScanHighlight';
import { TargetImage } from '../TargetImage';
import { useAccess } from '../useAccess';

const BADGES: Partial<Record<TargetStatus, { icon: LucideIcon; color: ColorRole }>> = {
  correct: { icon: Check, color: 'success' },
  incorrect: { icon: X, color: 'error' },
  prompted: { icon: Pointer, color: 'primary' },
};

export interface TargetFaceProps {
  target: Target;
  status: TargetStatus;
  layout: TargetLayout;
  isHighlighted: boolean;
}

/** The appearance of a target. Its border is a separate layer, so a thicker one moves nothing. */
export const TargetFace = memo(function TargetFace({
  target,
  status,
  layout,
  isHighlighted,
}: TargetFaceProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { background, highlightColor } = useAccess();
  const badge = BADGES[status];
  const color = status === 'prompted' ? HIGHLIGHT_COLORS[highlightColor] : target.color;
  const backgroundColor = background === 'standard' ? getTintColor(color, isDark) : undefined;

  return (
    <View
      style={[
        styles.content,
        layout.isImageBesideName && styles.row,
        !isDark && styles.tintBase,
        { minHeight: layout.minHeight, width: layout.width },
      ]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.frame,
          { backgroundColor, borderColor: color },
          styles[status],
        ]}
      />
      <TargetImage target={target} size={layout.imageSize} />
      <View style={layout.isImageBesideName ? styles.nameBeside : styles.nameBelow}>
        <Text variant={layout.nameVariant} isCentered={!layout.isImageBesideName}>
          {target.name}
        </Text>
      </View>
      {isHighlighted && <ScanHighlight radius={RADIUS.sheet} />}
      {badge && (
        <View
          testID={`${status}-badge`}
          style={[styles.badge, { backgroundColor: colors[badge.color] }]}
        >
          <Icon icon={badge.icon} color="onPrimary" size={SIZES.iconLarge + SPACING.xs} />
        </View>
      )}
    </View>
  );
});

const EMPHASIZED_BORDER = { borderWidth: 2 * SIZES.thickBorder };

const useStyles = createStyles((colors) => ({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.xs,
    justifyContent: 'center',
    padding: TARGET_PADDING_PT + SIZES.thickBorder,
  },
  tintBase: { backgroundColor: colors.surface, borderRadius: RADIUS.sheet },
  row: { flexDirection: 'row', gap: SPACING.md },
  nameBelow: { alignSelf: 'stretch' },
  nameBeside: { flex: 1 },
  frame: { borderRadius: RADIUS.sheet, borderWidth: SIZES.thickBorder },
  idle: {},
  dimmed: {},
  placed: EMPHASIZED_BORDER,
  prompted: EMPHASIZED_BORDER,
  missed: { ...EMPHASIZED_BORDER, borderColor: colors.success },
  correct: {
    ...EMPHASIZED_BORDER,
    backgroundColor: colors.successContainer,
    borderColor: colors.success,
  },
  incorrect: { backgroundColor: colors.errorContainer, borderColor: colors.error },
  badge: {
    alignItems: 'center',
    borderColor: colors.background,
    borderRadius: RADIUS.pill,
    borderWidth: SIZES.thickBorder,
    height: SIZES.control,
    justifyContent: 'center',
    position: 'absolute',
    right: -SPACING.sm,
    top: -SPACING.md,
    width: SIZES.control,
  },
}));
