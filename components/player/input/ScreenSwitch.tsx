import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import noop from 'lodash/noop';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePageColumn } from '@/components/ui/usePageColumn';
import { SIZES, SPACING } from '@/constants/theme';
import { SWITCH_NAMES } from '@/lib/scanning/scanner';

import { useAccess } from '../useAccess';
import { useHold } from './useHold';
import type { Scanner } from './useScanner';

const UNLOCK_HOLD_MS = 2000;

/** Reports every new contact. The responder system would ignore it beside a resting hand. */
function createContactHandlers(onStart: () => void, onEnd: () => void): ViewProps {
  return Platform.OS === 'web'
    ? { onPointerDown: onStart, onPointerUp: onEnd, onPointerCancel: onEnd }
    : { onTouchStart: onStart, onTouchEnd: onEnd, onTouchCancel: onEnd };
}

/**
 * Covers its parent with the switch: with two switches, the left half moves and the right half
 * selects. Holding the lock uncovers the screen for an adult.
 */
export function ScreenSwitch({ scanner }: { scanner: Scanner }): ReactNode {
  const { t } = useTranslation();
  const { paddingLeft, paddingRight } = usePageColumn(Infinity);
  const { startHold, cancelHold } = useHold(UNLOCK_HOLD_MS);
  const [isLocked, setIsLocked] = useState(true);
  const { scanMode } = useAccess();

  return (
    <>
      {isLocked && (
        <View style={[StyleSheet.absoluteFill, styles.switches]}>
          {SWITCH_NAMES[scanMode].map((name) => (
            <View
              key={name}
              testID={`screen-switch-${name}`}
              {...createContactHandlers(() => scanner.pressSwitch(name), scanner.releaseSwitch)}
              style={styles.switch}
            />
          ))}
        </View>
      )}
      <View style={[styles.bar, { paddingLeft, paddingRight }]}>
        <View style={styles.hint}>
          <Text variant="caption" color="secondaryText" maxScale={1}>
            {t(isLocked ? 'player.scanning.screenSwitchOn' : 'player.scanning.screenSwitchOff')}
          </Text>
        </View>
        <Touchable
          label={t(isLocked ? 'player.scanning.unlockScreen' : 'player.scanning.lockScreen')}
          onPressIn={() => (isLocked ? startHold(() => setIsLocked(false)) : setIsLocked(true))}
          onPressOut={cancelHold}
          onPress={noop}
          style={styles.lock}
        >
          <Icon icon={isLocked ? Lock : LockOpen} color="secondaryText" size={SIZES.iconLarge} />
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  switches: { flexDirection: 'row' },
  // A browser would otherwise cancel a contact that moves, in order to scroll.
  switch: { flex: 1, touchAction: 'none' },
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  hint: { flex: 1, pointerEvents: 'none' },
  lock: {
    alignItems: 'center',
    height: SIZES.touchTarget,
    justifyContent: 'center',
    width: SIZES.touchTarget,
  },
});
