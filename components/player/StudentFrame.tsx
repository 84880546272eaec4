import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/components/ui/theme';
import { BAR_MAX_TEXT_SCALE, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useWindowTitle } from '@/hooks/useWindowTitle';

import { ScreenSwitch } from './input/ScreenSwitch';
import type { Scanner } from './input/useScanner';
import { useAccess } from './useAccess';

interface StudentFrameProps {
  title: string;
  scanner: Scanner;
  children: ReactNode;
}

/** What the student's screens share: background, vertical safe areas and the scanning controls. */
export function StudentFrame({ title, scanner, children }: StudentFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { background, scanMode, isScreenSwitchEnabled, isScreenReaderOn } = useAccess();
  useWindowTitle(title);
  // VoiceOver activates a control with a simulated touch, which the screen switch would intercept.
  const hasScreenSwitch = scanMode !== 'off' && isScreenSwitchEnabled && !isScreenReaderOn;

  return (
    <View
      role="main"
      style={[
        styles.frame,
        background === 'white' && styles.white,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
      {hasScreenSwitch && <ScreenSwitch scanner={scanner} />}
      {scanner.isPaused && (
        <View style={[styles.pauseHint, { top: insets.top + SPACING.sm }]}>
          <Text variant="bodyStrong" color="onPrimary" isCentered maxScale={BAR_MAX_TEXT_SCALE}>
            {t('player.scanning.paused')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { backgroundColor: colors.background, flex: 1, userSelect: 'none' },
  white: { backgroundColor: colors.surface },
  pauseHint: {
    alignSelf: 'center',
    backgroundColor: colors.primary,
    borderRadius: RADIUS.control,
    // Separates the hint from the progress bar under it, which has the same color.
    boxShadow: `0 0 0 ${SPACING.xs}px ${colors.background}`,
    justifyContent: 'center',
    // Leaves the player's exit button visible.
    marginHorizontal: SPACING.lg + SIZES.touchTarget + SPACING.xs,
    minHeight: SIZES.touchTarget + SPACING.xs,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'none',
    position: 'absolute',
  },
}));
