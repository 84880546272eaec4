import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { RADIUS, SHADOWS, SIZES, SPACING } from '@/constants/theme';

import { BarItem } from './BarItem';
import { TABS, type Tab, type TabBarProps } from './tabs';

const LEADING_TAB_COUNT = 2;
const ADD_BUTTON_OVERHANG_PT = 20;

export function Dock({ activeTab, onSelectTab }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { isNarrow } = useLayout();

  function renderTab(tab: Tab): ReactNode {
    return (
      <BarItem
        key={tab.routeName}
        icon={tab.icon}
        label={t(tab.labelKey)}
        isActive={tab === activeTab}
        onPress={() => onSelectTab(tab)}
      />
    );
  }

  return (
    <View
      style={[
        styles.container,
        isNarrow && styles.narrowContainer,
        { bottom: Math.max(insets.bottom, SIZES.dockInset) },
      ]}
    >
      <View role="navigation" aria-label={t('navigation.sections')} style={styles.dock}>
        <View style={styles.background} />
        <View style={styles.tabGroup}>{TABS.slice(0, LEADING_TAB_COUNT).map(renderTab)}</View>
        <Touchable
          label={t(activeTab.addAction.labelKey)}
          onPress={() => router.navigate(activeTab.addAction.href)}
          style={styles.addItem}
        >
          <View style={styles.addButton}>
            <Icon icon={Plus} color="onPrimary" size={SIZES.iconLarge} />
          </View>
          <Text variant="micro" color="secondaryText" maxScale={1}>
            {t('navigation.add')}
          </Text>
        </Touchable>
        <View style={styles.tabGroup}>{TABS.slice(LEADING_TAB_COUNT).map(renderTab)}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    alignItems: 'center',
    left: SIZES.dockInset,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SIZES.dockInset,
  },
  narrowContainer: { left: SPACING.xs, right: SPACING.xs },
  // Includes the overhang, because Android delivers no touch outside a parent's bounds.
  dock: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    height: SIZES.dockHeight + ADD_BUTTON_OVERHANG_PT,
    maxWidth: SIZES.dockMaxWidth,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'box-none',
    width: '100%',
  },
  background: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    borderWidth: SIZES.border,
    bottom: 0,
    boxShadow: SHADOWS.floating,
    height: SIZES.dockHeight,
    left: 0,
    position: 'absolute',
    right: 0,
  },
  tabGroup: { flex: 1, flexDirection: 'row', height: SIZES.dockHeight },
  addItem: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: RADIUS.sheet,
    gap: SPACING.xs,
  },
  addButton: {
    alignItems: 'center',
    backgroundColor: colors.primary,
    borderRadius: RADIUS.sheet,
    boxShadow: `0 0 0 ${SPACING.xs}px ${colors.background}`,
    height: SIZES.dockAddButton,
    justifyContent: 'center',
    width: SIZES.dockAddButton,
  },
}));
