import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { useTheme } from '@/components/ui/theme';
import { DURATION_MS } from '@/constants/motion';
import { getCenter } from '@/lib/player/hitTest';

import { animateValue } from './animateValue';
import type { DragValues } from './createDragGesture';
import type { StageGeometry } from './useStageGeometry';

/** The card's long edge while it is dragged, small enough to leave the targets in view. */
const LIFTED_EDGE_PT = 200;
const PLACED_EDGE_PT = 56;
const LIFTED_ROTATION_DEGREES = 5;
const FADE_START_PROGRESS = 0.85;

/** Moves the card with the drag, and into the target at `placedIndex` while that is defined. */
export function useCardStyle(
  { rects, measureStage }: StageGeometry,
  { pointer, liftProgress }: DragValues,
  placedIndex: number | undefined,
): AnimatedStyle<ViewStyle> {
  const { isMotionReduced } = useTheme();
  const destinationIndex = useSharedValue(0);
  const placementProgress = useSharedValue(0);
  const entryOpacity = useSharedValue(1);

  useEffect(() => {
    if (placedIndex === undefined) return;
    destinationIndex.set(placedIndex);
    void measureStage();
    placementProgress.set(animateValue(1, DURATION_MS.cardIntoTarget, isMotionReduced));
    return () => {
      liftProgress.set(0);
      placementProgress.set(0);
      entryOpacity.set(0);
      entryOpacity.set(animateValue(1, DURATION_MS.fade, isMotionReduced));
    };
  }, [
    destinationIndex,
    entryOpacity,
    placementProgress,
    isMotionReduced,
    liftProgress,
    measureStage,
    placedIndex,
  ]);

  return useAnimatedStyle(() => {
    const { slot, targets } = rects.get();
    const origin = getCenter(slot);
    const destination = getCenter(targets[destinationIndex.get()] ?? slot);
    const edge = Math.max(slot.width, slot.height, LIFTED_EDGE_PT);
    const blendValues = (resting: number, lifted: number, placed: number): number => {
      const dragged = interpolate(liftProgress.get(), [0, 1], [resting, lifted]);
      return interpolate(placementProgress.get(), [0, 1], [dragged, placed]);
    };
    return {
      opacity:
        entryOpacity.get() *
        interpolate(placementProgress.get(), [0, FADE_START_PROGRESS, 1], [1, 1, 0]),
      transform: [
        { translateX: blendValues(origin.x, pointer.get().x, destination.x) - origin.x },
        { translateY: blendValues(origin.y, pointer.get().y, destination.y) - origin.y },
        { rotate: `${blendValues(0, isMotionReduced ? 0 : LIFTED_ROTATION_DEGREES, 0)}deg` },
        { scale: blendValues(edge, LIFTED_EDGE_PT, PLACED_EDGE_PT) / edge },
      ],
    };
  });
}
