import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SIZES, type ColorRole } from '@/constants/theme';

import { Icon } from './Icon';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  isOutlined?: boolean;
  isDisabled?: boolean;
  /** Positions the button in its parent. */
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  color = 'primary',
  isOutlined,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      feedback="highlight"
      style={[styles.button, isOutlined && styles.outlined, style]}
      {...props}
    >
      <Icon icon={icon} color={color} size={SIZES.iconLarge} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: SIZES.touchTarget,
    justifyContent: 'center',
    width: SIZES.touchTarget,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: SIZES.border,
    boxShadow: SHADOWS.resting,
  },
}));
