import range from 'lodash/range';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { BAR_MAX_TEXT_SCALE, RADIUS, SHADOWS, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { PIN_LENGTH } from '@/lib/pin/pinLock';

import { usePinInput } from './usePinInput';

const DIGITS = [...'1234567890'];
const KEY_SIZE_PT = 76;
const COLUMN_COUNTS = { portrait: 3, landscape: 6 };
const ROUND_KEYS_MIN_WINDOW_HEIGHT_PT = 700;

interface PinKeypadProps {
  /** Shown under the dots. The caller announces it. */
  errorMessage?: string;
  isDisabled?: boolean;
  onComplete: (pin: string) => void;
}

export function PinKeypad({
  errorMessage,
  isDisabled = false,
  onComplete,
}: PinKeypadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { digitCount, appendDigit, deleteDigit } = usePinInput(onComplete, isDisabled);
  const isShort = useWindowDimensions().height < ROUND_KEYS_MIN_WINDOW_HEIGHT_PT;
  const columnCount = useLayout().isShort ? COLUMN_COUNTS.landscape : COLUMN_COUNTS.portrait;
  const maxWidth = columnCount * KEY_SIZE_PT + (columnCount - 1) * SPACING.xl;
  const keyStyle = [styles.key, isShort && styles.shortKey];
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('pin.digitsEntered', { count: digitCount })}
        style={styles.dots}
      >
        {range(PIN_LENGTH).map((index) => (
          <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
        ))}
      </View>
      <Text variant="bodyStrong" color="error" isCentered style={styles.message}>
        {errorMessage}
      </Text>
      <View style={[styles.keys, isShort && styles.shortKeys, { maxWidth }]}>
        {DIGITS.map((digit) => (
          <Touchable
            key={digit}
            label={digit}
            isDisabled={isDisabled}
            onPress={() => appendDigit(digit)}
            style={[keyStyle, styles.digitKey]}
          >
            <Text variant="largeTitle" maxScale={BAR_MAX_TEXT_SCALE}>
              {digit}
            </Text>
          </Touchable>
        ))}
        <Touchable
          label={t('pin.deleteDigit')}
          feedback="highlight"
          isDisabled={isDisabled}
          onPress={deleteDigit}
          style={keyStyle}
        >
          <Icon icon={Delete} size={SIZES.iconLarge} />
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  dots: { flexDirection: 'row', gap: SPACING.lg, paddingTop: SPACING.md },
  dot: {
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.pill,
    borderWidth: 2 * SIZES.border,
    height: SIZES.icon,
    width: SIZES.icon,
  },
  filledDot: { backgroundColor: colors.primary, borderColor: colors.primary },
  message: { minHeight: TYPOGRAPHY.bodyStrong.lineHeight },
  keys: {
    columnGap: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: SPACING.lg,
  },
  key: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: KEY_SIZE_PT,
    justifyContent: 'center',
    width: KEY_SIZE_PT,
  },
  shortKeys: { rowGap: SPACING.sm },
  shortKey: { height: SIZES.control },
  digitKey: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: SIZES.border,
    boxShadow: SHADOWS.resting,
  },
}));
