import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePageColumn } from '@/components/ui/usePageColumn';
import { SIZES, SPACING } from '@/constants/theme';

import { UndoPanel } from './UndoPanel';
import { useVisibleUndoEntry } from './useVisibleUndoEntry';

interface UndoBarProps {
  /** Reports the height that a list must leave free below its last row: 0 without an undo entry. */
  onHeightChange?: (height: number) => void;
}

/** Offers Undo above the dock. */
export function UndoBar({ onHeightChange }: UndoBarProps): ReactNode {
  const entry = useVisibleUndoEntry();
  const { width, paddingRight, paddingBottom } = usePageColumn(SIZES.dockMaxWidth);
  return (
    <View
      style={[
        styles.container,
        entry && styles.topGap,
        { width, right: paddingRight, bottom: paddingBottom },
      ]}
      onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
    >
      {entry && <UndoPanel key={entry.message} entry={entry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none', position: 'absolute' },
  topGap: { paddingTop: SPACING.md },
});
