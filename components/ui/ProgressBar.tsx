import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { createStyles } from './theme';

const BAR_HEIGHT_PT = 10;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { backgroundColor: colors.divider, borderRadius: RADIUS.pill, overflow: 'hidden' },
  bar: { backgroundColor: colors.primary, borderRadius: RADIUS.pill, height: BAR_HEIGHT_PT },
}));
