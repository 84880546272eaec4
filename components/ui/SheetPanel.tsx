import { useMemo, useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION_MS } from '@/constants/motion';
import { RADIUS, SHADOWS, SIZES, SPACING } from '@/constants/theme';

import { createStyles } from './theme';
import { useEntryProgress } from './useEntryProgress';
import { useLayout } from './useLayout';

const SHEET_ENTRY_OFFSET_PT = 240;
const SWIPE_START_DISTANCE_PT = 8;
const SWIPE_CLOSE_DISTANCE_PT = 80;
const DIALOG_MAX_HEIGHT_PT = 760;
const HANDLE_WIDTH_PT = 40;

interface SheetPanelProps {
  header: ReactNode;
  isFullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and the animated panel of a Sheet. Dragging the header downward closes it. */
export function SheetPanel({
  header,
  isFullHeight,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const progress = useEntryProgress(isWide ? DURATION_MS.fade : DURATION_MS.sheet);
  const [dragOffset] = useState(() => new Animated.Value(0));
  const entryOffset = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isWide ? SPACING.lg : SHEET_ENTRY_OFFSET_PT, 0],
  });

  const swipeResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) =>
          dragOffset.setValue(dy > SWIPE_START_DISTANCE_PT ? dy : 0),
        onPanResponderEnd: (_, { dy }) => {
          dragOffset.setValue(0);
          if (dy > SWIPE_CLOSE_DISTANCE_PT) onClose();
        },
      }),
    [dragOffset, onClose],
  );

  const safeAreaPadding = {
    paddingTop: insets.top + SPACING.lg,
    paddingBottom: isWide ? insets.bottom + SPACING.lg : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.container, isWide && styles.centered, safeAreaPadding]}>
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isWide ? styles.dialog : { paddingBottom: insets.bottom + SPACING.lg },
          isFullHeight && styles.fullHeight,
          { transform: [{ translateY: Animated.add(entryOffset, dragOffset) }] },
        ]}
      >
        <View style={styles.header} {...(isWide ? {} : swipeResponder.panHandlers)}>
          <View style={[styles.handle, isWide && styles.hidden]} />
          {header}
        </View>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    // The outline separates the panel from a black page, where a shadow is invisible.
    boxShadow: `0 0 0 1px ${colors.divider}, ${SHADOWS.floating}`,
    flexShrink: 1,
  },
  dialog: {
    borderRadius: RADIUS.sheet,
    maxHeight: DIALOG_MAX_HEIGHT_PT,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    width: SIZES.dialogWidth,
  },
  fullHeight: { flexGrow: 1 },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.divider,
    borderRadius: RADIUS.pill,
    height: SPACING.xs,
    width: HANDLE_WIDTH_PT,
  },
  hidden: { opacity: 0 },
}));
