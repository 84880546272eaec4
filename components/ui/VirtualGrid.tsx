import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { countGridColumns } from '@/lib/layout/countGridColumns';

import { useTheme } from './theme';
import { useDesktopListProps } from './useDesktopListProps';
import type { PageColumn } from './usePageColumn';

/** By default FlashList fills the screen two rows at a time, with a layout pass after each. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

export interface VirtualGridOptions<T> extends Pick<FlashListProps<T>, 'getItemType'> {
  items: readonly T[];
  getItemKey: (item: T) => string;
  renderItem: (item: T, index: number) => ReactNode;
  /** The narrowest item at 100% text size. Without it the list has one column. */
  minItemWidth?: number;
  gap?: number;
  /** Scrolls with the list, above the items. */
  header?: ReactNode;
  emptyState?: ReactNode;
  listRef?: Ref<FlashListRef<T>>;
}

interface VirtualGridProps<T> extends VirtualGridOptions<T> {
  column: PageColumn;
  scrollProps?: ScrollViewProps;
}

export function VirtualGrid<T>({
  items,
  getItemKey,
  getItemType,
  renderItem,
  minItemWidth = Infinity,
  gap = SPACING.md,
  header,
  emptyState,
  listRef,
  column,
  scrollProps,
}: VirtualGridProps<T>): ReactNode {
  const { textScale } = useTheme();
  const desktopProps = useDesktopListProps(scrollProps?.onScroll, column.paddingBottom);
  const columnCount = countGridColumns(column.width, minItemWidth * textScale, gap);
  // FlashList has no column gap, so each cell carries half of it on both sides.
  const cellInset = gap / 2;
  const cellPadding = { paddingBottom: gap, paddingHorizontal: cellInset };

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      {...desktopProps}
      overrideProps={{ ...OVERRIDE_PROPS, ...desktopProps.overrideProps }}
      style={styles.list}
      data={items}
      numColumns={columnCount}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      // Anchoring would hold the old first item in view when a filter or a save changes the list.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, cellPadding]}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        <View style={[styles.header, { paddingHorizontal: cellInset }]}>
          {header}
          {items.length === 0 && emptyState}
        </View>
      }
      contentContainerStyle={{
        paddingBottom: column.paddingBottom,
        paddingLeft: column.paddingLeft - cellInset,
        paddingRight: column.paddingRight - cellInset,
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: SPACING.md, paddingBottom: SPACING.md, paddingTop: SPACING.xs },
  cell: { flexGrow: 1 },
});
