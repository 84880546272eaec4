import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';

export interface NavigationItemProps {
  icon: LucideIcon;
  label: string;
  isActive?: boolean;
  onPress: () => void;
}

/** ARIA forbids aria-selected on a button, and the phones have no aria-current. */
export function getActiveItemProps(isActive: boolean): object {
  return Platform.OS === 'web'
    ? { 'aria-current': isActive && 'page' }
    : { 'aria-selected': isActive };
}

/** An icon above a small label, in the dock or a header. */
export function BarItem({
  icon,
  label,
  isActive = false,
  onPress,
}: NavigationItemProps): ReactNode {
  const color = isActive ? 'primary' : 'secondaryText';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={styles.item}
      {...getActiveItemProps(isActive)}
    >
      <Icon icon={icon} color={color} size={SIZES.iconLarge} />
      <Text variant="micro" color={color} maxScale={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexGrow: 1,
    gap: SPACING.xs / 2,
    justifyContent: 'center',
    minHeight: SIZES.control,
    minWidth: SIZES.touchTarget,
  },
});
