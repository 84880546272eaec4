import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { BAR_MAX_TEXT_SCALE, RADIUS, SIZES, SPACING } from '@/constants/theme';

import { getActiveItemProps, type NavigationItemProps } from './BarItem';
import { StudentModeButton } from './StudentModeButton';
import { LINKS, TABS, type TabBarProps } from './tabs';

const LOGO_SIZE_PT = 40;
const ITEM_MAX_TEXT_SCALE = 1.6;

export function Sidebar({ activeTab, onSelectTab }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const safeAreaStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingTop: insets.top,
    width: SIZES.sidebarWidth + insets.left,
  };

  return (
    <View
      role="navigation"
      aria-label={t('navigation.sections')}
      style={[styles.sidebar, safeAreaStyle]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Image aria-hidden source={require('@/assets/icons/favicon.png')} style={styles.logo} />
          <Text variant="tileTitle" maxScale={BAR_MAX_TEXT_SCALE}>
            {t('common.appName')}
          </Text>
        </View>
        {TABS.map((tab) => (
          <SidebarItem
            key={tab.routeName}
            icon={tab.icon}
            label={t(tab.labelKey)}
            isActive={tab === activeTab}
            onPress={() => onSelectTab(tab)}
          />
        ))}
        {LINKS.map(({ href, icon, labelKey }) => (
          <SidebarItem
            key={href}
            icon={icon}
            label={t(labelKey)}
            onPress={() => router.navigate(href)}
          />
        ))}
        <View style={styles.footer}>
          <StudentModeButton />
        </View>
      </ScrollView>
    </View>
  );
}

function SidebarItem({ icon, label, isActive = false, onPress }: NavigationItemProps): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'primary' : 'secondaryText';
  return (
    <Touchable
      label={label}
      feedback={isActive ? 'scale' : 'highlight'}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
      {...getActiveItemProps(isActive)}
    >
      <Icon icon={icon} color={color} size={SIZES.iconLarge} />
      <Text variant="bodyStrong" color={color} maxScale={ITEM_MAX_TEXT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: {
    backgroundColor: colors.surface,
    borderRightColor: colors.divider,
    borderRightWidth: SIZES.border,
  },
  content: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.md, paddingVertical: SPACING.xl },
  brand: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingBottom: SPACING.xl,
    paddingHorizontal: SPACING.md,
  },
  logo: { borderRadius: RADIUS.small, height: LOGO_SIZE_PT, width: LOGO_SIZE_PT },
  item: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
  },
  activeItem: { backgroundColor: colors.primaryContainer },
  footer: { marginTop: 'auto', paddingTop: SPACING.lg },
}));
