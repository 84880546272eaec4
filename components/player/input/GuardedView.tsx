import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useDeadline } from '@/hooks/useDeadline';

interface GuardedViewProps extends ViewProps {
  /** 0 for no guard. */
  acceptsInputAtMs: number;
}

/** Ignores touches until `acceptsInputAtMs`, so that a double tap cannot carry into a new screen. */
export function GuardedView({ acceptsInputAtMs, style, ...props }: GuardedViewProps): ReactNode {
  const [reachedAtMs, setReachedAtMs] = useState(0);
  const isGuarded = reachedAtMs < acceptsInputAtMs;
  useDeadline(isGuarded ? acceptsInputAtMs : undefined, () => setReachedAtMs(acceptsInputAtMs));
  return <View {...props} style={[style, isGuarded && styles.guarded]} />;
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' },
});
