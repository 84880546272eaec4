import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type ColorRole } from '@/constants/theme';

import { Text } from './Text';
import { useLayout } from './useLayout';

export interface RowContentProps {
  title: string;
  description?: string;
  titleColor?: ColorRole;
  leading?: ReactNode;
  /** A value or a wide control. It moves under the title when the text is large. */
  accessory?: ReactNode;
  trailing?: ReactNode;
}

/** Joins a row's visible texts into its accessible name. */
export function joinLabelParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** The layout of every row. On its own, a row that cannot be pressed. */
export function RowContent({
  title,
  description,
  titleColor,
  leading,
  accessory,
  trailing,
}: RowContentProps): ReactNode {
  const { isStacked } = useLayout();
  return (
    <View style={styles.row}>
      {leading}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={isStacked ? styles.stackedTexts : styles.texts}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          )}
        </View>
        {accessory}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  body: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.md },
  stackedBody: { alignItems: 'flex-start', flex: 1, gap: SPACING.xs },
  texts: { flex: 1, minWidth: '40%' },
  stackedTexts: { alignSelf: 'stretch' },
});
