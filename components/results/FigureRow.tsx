import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { SPACING } from '@/constants/theme';
import type { Figure } from '@/lib/results/describeResults';

/** Large numbers, each above its label. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactNode {
  const { isStacked } = useLayout();
  return (
    <View style={[styles.figures, !isStacked && styles.row]}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  figure: { maxWidth: '100%', minWidth: '29%' },
});
