import maxBy from 'lodash/maxBy';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING, type ColorRole } from '@/constants/theme';
import { getCurrentTrial, type PlayerPhase, type PlayerState } from '@/lib/player/playerState';

import { formatMessage, getCurrentMessage } from './messages';

const MAX_SHORT_MESSAGE_LENGTH = 60;
const SHORT_MESSAGE_PROPS = { variant: 'heading', isCentered: true, maxScale: 1.5 } as const;
/** Smaller, so that a long message does not push every target out of the window. */
const LONG_MESSAGE_PROPS = { variant: 'bodyStrong', isCentered: true, maxScale: 1.2 } as const;
const OUTCOMES = ['correct', 'incorrect', 'tryAgain', 'revealed', 'placed'] as const;

function getMessageColor(phase: PlayerPhase): ColorRole {
  return phase.type === 'feedback' && phase.outcome === 'correct' ? 'success' : 'text';
}

/** The question or the outcome. An invisible copy of the longest message keeps the height fixed. */
export const StatusLine = memo(function StatusLine({ state }: { state: PlayerState }): ReactNode {
  const { t } = useTranslation();
  const { card, targets } = getCurrentTrial(state);
  const message = getCurrentMessage(state, t);
  const longestText = useMemo(() => {
    const texts = targets.flatMap((target) =>
      OUTCOMES.map((outcome) => formatMessage(outcome, card, target, t)),
    );
    return maxBy(texts, (text) => text.length) ?? '';
  }, [card, t, targets]);
  const textProps =
    longestText.length > MAX_SHORT_MESSAGE_LENGTH ? LONG_MESSAGE_PROPS : SHORT_MESSAGE_PROPS;

  return (
    <View style={styles.line}>
      <View aria-hidden style={styles.spacer}>
        <Text {...textProps}>{longestText}</Text>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.message]}>
        <Text
          {...textProps}
          testID="player-status"
          color={message ? getMessageColor(state.phase) : 'secondaryText'}
        >
          {message?.text ?? t('player.question')}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.xs },
  spacer: { opacity: 0 },
  message: { justifyContent: 'center' },
});
