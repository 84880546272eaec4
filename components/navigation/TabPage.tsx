import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ListPage, type ListPageProps } from '@/components/ui/ListPage';
import { useLayout } from '@/components/ui/useLayout';
import { SIZES } from '@/constants/theme';

import { StudentModeButton } from './StudentModeButton';

/** A tab's screen. Without a sidebar, its header carries the sidebar's other controls. */
export function TabPage<T>(
  props: Omit<ListPageProps<T>, 'variant' | 'leading' | 'actions'>,
): ReactNode {
  const { hasSidebar } = useLayout();
  const isFocused = useIsFocused();
  // On web an inactive tab is only covered by the active one, and would still take keyboard focus.
  const isHidden = Platform.OS === 'web' && !isFocused;
  return (
    <View style={[styles.page, isHidden && styles.hidden]}>
      <ListPage
        variant="tab"
        maxWidth={SIZES.gridMaxWidth}
        leading={!hasSidebar && <StudentModeButton />}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
