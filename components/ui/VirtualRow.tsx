import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES } from '@/constants/theme';

import { createStyles } from './theme';

interface VirtualRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list without gaps. Consecutive items look like one RowGroup. */
export function VirtualRow({ isFirst, isLast, children }: VirtualRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderTopWidth: 0,
    borderWidth: SIZES.border,
    overflow: 'hidden',
  },
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderTopWidth: SIZES.border,
  },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
