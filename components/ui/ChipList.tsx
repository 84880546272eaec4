import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useLayout } from './useLayout';

const INITIAL_CHIP_COUNTS = { narrow: 5, wide: 12 };

interface ChipListProps<T> {
  /** The accessible name of the group. */
  label: string;
  items: readonly T[];
  getItemKey: (item: T) => string;
  /** Returns a Chip with the radio role. */
  renderChip: (item: T) => ReactNode;
}

/** One virtualized, horizontally scrolling line of single-choice chips. */
export function ChipList<T>({ label, items, getItemKey, renderChip }: ChipListProps<T>): ReactNode {
  const { isWide } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={!isWide && styles.fullBleed}>
      <FlatList
        horizontal
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item }) => <View style={styles.cell}>{renderChip(item)}</View>}
        initialNumToRender={isWide ? INITIAL_CHIP_COUNTS.wide : INITIAL_CHIP_COUNTS.narrow}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        // A mouse has no horizontal swipe, so a wide window keeps the scroll bar.
        showsHorizontalScrollIndicator={isWide}
        contentContainerStyle={!isWide && styles.gutter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -SPACING.lg },
  gutter: { paddingHorizontal: SPACING.lg },
  cell: { paddingRight: SPACING.sm },
});
