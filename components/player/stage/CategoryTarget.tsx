import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { DURATION_MS } from '@/constants/motion';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import type { Press } from '@/lib/player/press';

import { useStudentPress } from '../input/useStudentPress';
import { animateValue } from './animateValue';
import { TargetFace, type TargetFaceProps } from './TargetFace';

interface CategoryTargetProps extends TargetFaceProps {
  targetIndex: number;
  hoveredIndex: SharedValue<number>;
  onChoose: (targetIndex: number, press: Press) => void;
  ref: Ref<View>;
}

export function CategoryTarget({
  targetIndex,
  hoveredIndex,
  onChoose,
  ref,
  ...face
}: CategoryTargetProps): ReactNode {
  const { isMotionReduced } = useTheme();
  const pressHandlers = useStudentPress((press) => onChoose(targetIndex, press));
  const hoverStyle = useAnimatedStyle(() => ({
    opacity: animateValue(
      hoveredIndex.get() === targetIndex ? 1 : 0,
      DURATION_MS.press,
      isMotionReduced,
    ),
  }));

  return (
    <View ref={ref} testID={`target-${targetIndex}`} collapsable={false}>
      <Animated.View style={[styles.hoverRing, { borderColor: face.target.color }, hoverStyle]} />
      <Touchable
        label={face.target.name}
        isDisabled={face.status === 'dimmed'}
        style={styles.button}
        {...pressHandlers}
      >
        <TargetFace {...face} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.sheet, flexGrow: 1 },
  hoverRing: {
    borderRadius: RADIUS.sheet + SPACING.xs,
    borderWidth: SPACING.xs + SIZES.thickBorder,
    inset: -SPACING.xs,
    pointerEvents: 'none',
    position: 'absolute',
  },
});
