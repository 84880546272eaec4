import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING, type ColorRole } from '@/constants/theme';

export interface StatusLabelProps {
  icon: LucideIcon;
  color: ColorRole;
  text: string;
  isLarge?: boolean;
}

/** A status as an icon and words, so that it does not depend on color. */
export function StatusLabel({ icon, color, text, isLarge }: StatusLabelProps): ReactNode {
  return (
    <View style={[styles.row, isLarge && styles.largeRow]}>
      <Icon icon={icon} color={color} size={isLarge ? SIZES.icon : SIZES.iconSmall} />
      <Text variant={isLarge ? 'bodyStrong' : 'captionStrong'} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, maxWidth: '100%' },
  largeRow: { gap: SPACING.sm },
  text: { flexShrink: 1 },
});
