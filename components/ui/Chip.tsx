import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING, type ColorRole } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

const DOT_SIZE_PT = 10;

interface ChipProps {
  label: string;
  /** Replaces `label` as the accessible name, and must contain it. */
  accessibilityLabel?: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  color?: ColorRole;
  dotColor?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  maxTextScale?: number;
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'button',
  isSelected = false,
  color = isSelected ? 'primary' : 'text',
  dotColor,
  icon,
  trailingIcon,
  maxTextScale,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {icon && <Icon icon={icon} color={color} />}
      <Text variant="captionStrong" color={color} maxScale={maxTextScale} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={SIZES.iconSmall} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: SIZES.border,
    flexDirection: 'row',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md + 2 * SIZES.border,
    paddingVertical: SPACING.xs,
  },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  dot: { borderRadius: RADIUS.pill, height: DOT_SIZE_PT, width: DOT_SIZE_PT },
  label: { flexShrink: 1, minWidth: 0 },
}));
