import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

function ScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const isHidden = Platform.OS === 'web' && !isFocused;
  return <View style={[styles.screen, isHidden && styles.hidden]}>{children}</View>;
}

/** A `screenLayout`. On web an inactive screen is only covered, and would still take key focus. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
