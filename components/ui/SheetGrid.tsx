import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { useLayout } from './useLayout';
import { VirtualGrid, type VirtualGridOptions } from './VirtualGrid';

/** A virtualized list or grid that fills a Sheet with `isFullHeight`. */
export function SheetGrid<T>(options: VirtualGridOptions<T>): ReactNode {
  const { isWide, windowWidth } = useLayout();
  const width = (isWide ? SIZES.dialogWidth : windowWidth) - 2 * SPACING.lg;
  const column = { width, paddingLeft: SPACING.lg, paddingRight: SPACING.lg, paddingBottom: 0 };
  return (
    <View style={styles.container}>
      <VirtualGrid {...options} column={column} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -SPACING.lg },
});
