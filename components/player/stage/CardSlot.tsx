import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { createStyles, useTheme } from '@/components/ui/theme';
import { OPACITY, RADIUS, SIZES } from '@/constants/theme';
import type { PlayerState } from '@/lib/player/playerState';

import { useAccess } from '../useAccess';
import { CardFace } from './CardFace';

/** At 100% text size. It grows more slowly than the text, to leave height for the targets. */
const MIN_HEIGHT_PT = 120;

interface CardSlotProps {
  state: PlayerState;
  width: number;
  isAnswerable: boolean;
  gesture: PanGesture;
  cardStyle: AnimatedStyle<ViewStyle>;
  ref: Ref<View>;
}

/** The card over the outline that it leaves. The slot stays still, so it receives the gesture. */
export function CardSlot({
  state,
  width,
  isAnswerable,
  gesture,
  cardStyle,
  ref,
}: CardSlotProps): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const { background } = useAccess();
  const { trials, trialIndex, rules } = state;
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.slot, { minHeight: MIN_HEIGHT_PT * Math.sqrt(textScale) }]}
    >
      {background === 'standard' && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, cardStyle]}>
            {trials.slice(trialIndex, trialIndex + 2).map(({ card }, offset) => (
              <CardFace
                key={trialIndex + offset}
                card={card}
                width={width}
                content={rules.teachingOptions.cardContent}
                isPreloading={offset > 0}
                isFocused={offset === 0 && isAnswerable}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  slot: { alignSelf: 'center', flexGrow: 1, maxWidth: SIZES.dialogWidth, width: '100%', zIndex: 1 },
  fill: { flexGrow: 1 },
  outline: {
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.playerCard,
    borderStyle: 'dashed',
    borderWidth: 2 * SIZES.border,
    margin: SIZES.border,
    opacity: OPACITY.disabled,
  },
}));
