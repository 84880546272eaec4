import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/ui/theme';
import { STAR_COLORS } from '@/constants/playerColors';
import { SPACING } from '@/constants/theme';

/** As many as fit between the player's two buttons in the narrowest window. */
const MAX_STAR_COUNT = 6;

interface StarRowProps {
  count: number;
  total: number;
  size: number;
}

/** Shows `count` of `total` as filled stars. Past MAX_STAR_COUNT a star stands for several cards. */
export function StarRow({ count, total, size }: StarRowProps): ReactNode {
  const { colors } = useTheme();
  const starCount = Math.min(total, MAX_STAR_COUNT);
  const filledCount = Math.floor((starCount * count) / total);
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: starCount }, (_, index) => (
        <Star
          key={index}
          size={size}
          color={index < filledCount ? STAR_COLORS.outline : colors.inputBorder}
          fill={index < filledCount ? STAR_COLORS.fill : 'none'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, justifyContent: 'center' },
});
