import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { SPINNER_DELAY_MS } from '@/constants/motion';
import { OPACITY, RADIUS, SIZES, SPACING, type ColorRole } from '@/constants/theme';
import { useHasElapsed } from '@/hooks/useHasElapsed';

import { createStyles, useTheme } from './theme';

interface SpinnerProps {
  /** `overlay` covers its parent and blocks presses on it. `icon` replaces a control's icon. */
  variant?: 'block' | 'overlay' | 'icon';
  color?: ColorRole;
}

/** Appears after SPINNER_DELAY_MS, so that quick work does not flash it. */
export function Spinner({ variant = 'block', color = 'primary' }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isVisible = useHasElapsed(SPINNER_DELAY_MS);

  return (
    <View
      style={[
        styles.container,
        styles[variant],
        isVisible && variant === 'overlay' && styles.backdrop,
      ]}
    >
      {isVisible && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors[color]}
          size={variant === 'icon' ? 'small' : 'large'}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  block: { flexGrow: 1, padding: SPACING.xl },
  overlay: { borderRadius: RADIUS.card, inset: 0, position: 'absolute' },
  icon: { width: SIZES.iconLarge },
  backdrop: { backgroundColor: colors.surface, opacity: OPACITY.backdrop },
}));
