import { Button as GluestackButton } from '@gluestack-ui/themed/build/components/Button';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, ReactNode, Ref } from 'react';
import { View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZES, SPACING, type ColorRole } from '@/constants/theme';

import { Icon } from './Icon';
import { getInteractionStyle } from './interactionStyle';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { useLayout } from './useLayout';

// gluestack forwards the ref to a Pressable, but declares it as a ref to the props.
const BaseButton = GluestackButton as unknown as ComponentType<
  PressableProps & { isDisabled: boolean; ref?: Ref<View> }
>;

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  plain: 'primary',
  destructive: 'onPrimary',
  plainDestructive: 'error',
} satisfies Record<string, ColorRole>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  onPressIn?: () => void;
  onPressOut?: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'compact' | 'regular' | 'large';
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Ignores presses and shows a spinner. The label stays legible, because it names the work. */
  isBusy?: boolean;
  maxTextScale?: number;
  ref?: Ref<View>;
  /** Positions the button in its parent. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  maxTextScale,
  style,
  ...pressProps
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { isStacked } = useLayout();
  const color = CONTENT_COLORS[variant];
  // A very large label needs the icon's width. A student, who may not read, keeps the icon.
  const canFitIcon = !isStacked || maxTextScale !== undefined || size === 'large';
  return (
    <BaseButton
      aria-label={label}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...pressProps}
    >
      {(state) => (
        <View
          style={[
            styles.content,
            styles[size],
            styles[variant],
            getInteractionStyle(state, { feedback: 'scale', isDisabled, theme }),
          ]}
        >
          {isBusy && <Spinner variant="icon" color={color} />}
          {!isBusy && canFitIcon && icon && <Icon icon={icon} color={color} />}
          <Text
            variant={size === 'compact' ? 'bodyStrong' : 'button'}
            color={color}
            isCentered
            maxScale={maxTextScale}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      )}
    </BaseButton>
  );
}

const useStyles = createStyles((colors) => ({
  button: { borderRadius: RADIUS.control, maxWidth: '100%' },
  content: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, minWidth: 0 },
  compact: { minHeight: SIZES.touchTarget },
  regular: { minHeight: SIZES.control },
  large: { minHeight: SIZES.studentTouchTarget },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    paddingHorizontal: SPACING.md,
  },
  plain: { paddingHorizontal: SPACING.sm },
  destructive: { backgroundColor: colors.error },
  plainDestructive: { paddingHorizontal: SPACING.sm },
}));
