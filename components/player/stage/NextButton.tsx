import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';
import type { Press } from '@/lib/player/press';

import { StudentButton } from '../input/StudentButton';
import { useViewFocus } from '../useViewFocus';

interface NextButtonProps {
  isVisible: boolean;
  /** The button takes the focus only after the outcome has been spoken. */
  isNarrating: boolean;
  isHighlighted: boolean;
  onActivate: (press: Press) => void;
}

/** Keeps its space while hidden, so that nothing moves when it appears. */
export function NextButton({ isVisible, isNarrating, ...buttonProps }: NextButtonProps): ReactNode {
  const { t } = useTranslation();
  const buttonRef = useViewFocus(isVisible && !isNarrating);
  return (
    <View style={styles.slot}>
      {isVisible && (
        <StudentButton
          ref={buttonRef}
          label={t('player.next')}
          icon={ArrowRight}
          {...buttonProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignSelf: 'center',
    height: SIZES.studentTouchTarget,
    maxWidth: SIZES.dialogWidth,
    width: '100%',
  },
});
