import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasElapsed } from '@/hooks/useHasElapsed';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Covers its parent just after it mounts, so that a second tap cannot press a new control. */
export function DoubleTapGuard(): ReactNode {
  const isActive = !useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  // Phones create no native view for a collapsable View that draws nothing.
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
