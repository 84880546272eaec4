import { Tabs } from 'expo-router/js-tabs';
import { useMemo, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { UndoBar } from '@/components/recovery/UndoBar';
import { useTheme } from '@/components/ui/theme';
import { useLayout } from '@/components/ui/useLayout';
import { NavigationBarSizeContext } from '@/components/ui/usePageColumn';
import { SIZES, SPACING } from '@/constants/theme';

import { Dock } from './Dock';
import { renderScreenLayout } from './renderScreenLayout';
import { Sidebar } from './Sidebar';
import { TABS, type Tab } from './tabs';
import { usePreloadedTabCount } from './usePreloadedTabCount';

const SIDEBAR_SIZE = { sidebarWidth: SIZES.sidebarWidth, bottomInset: 0 };
const DOCK_SIZE = { sidebarWidth: 0, bottomInset: SIZES.dockHeight + SIZES.dockInset + SPACING.lg };

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const { hasSidebar } = useLayout();
  const TabBar = hasSidebar ? Sidebar : Dock;
  const barSize = hasSidebar ? SIDEBAR_SIZE : DOCK_SIZE;
  const preloadedTabCount = usePreloadedTabCount();
  const [undoBarHeight, setUndoBarHeight] = useState(0);
  const coveredSize = useMemo(
    () => ({ ...barSize, bottomInset: barSize.bottomInset + undoBarHeight }),
    [barSize, undoBarHeight],
  );

  return (
    <NavigationBarSizeContext value={coveredSize}>
      <Tabs
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          sceneStyle: { backgroundColor: colors.background },
          tabBarPosition: hasSidebar ? 'left' : 'bottom',
        }}
        tabBar={({ state, navigation }) => (
          <TabBar
            activeTab={TABS[state.index] ?? TABS[0]}
            onSelectTab={(tab: Tab) => navigation.navigate(tab.routeName)}
          />
        )}
      >
        {TABS.map(({ routeName }, index) => (
          <Tabs.Screen
            key={routeName}
            name={routeName}
            options={{ lazy: index >= preloadedTabCount }}
          />
        ))}
      </Tabs>
      <NavigationBarSizeContext value={barSize}>
        <UndoBar onHeightChange={setUndoBarHeight} />
      </NavigationBarSizeContext>
    </NavigationBarSizeContext>
  );
}
