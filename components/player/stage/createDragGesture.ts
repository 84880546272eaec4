import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '@/constants/motion';
import { findRectIndex, type Point } from '@/lib/player/hitTest';
import type { Press } from '@/lib/player/press';

import { createPress } from '../input/createPress';
import { animateValue } from './animateValue';
import type { StageGeometry } from './useStageGeometry';

export interface DragValues {
  pointer: SharedValue<Point>;
  /** 0 with the card in its slot, 1 with the card centered on `pointer`. */
  liftProgress: SharedValue<number>;
  /** The index of the target under the pointer, or -1. */
  hoveredIndex: SharedValue<number>;
  /** Setting it to null cancels the drag. */
  activePress: SharedValue<Press | null>;
}

interface DragGestureOptions {
  geometry: StageGeometry;
  /** The card cannot be dropped on these targets. */
  disabledIndices: number[];
  holdDurationMs: number;
  isMotionReduced: boolean;
  onHover: () => void;
  onDrop: (targetIndex: number, press: Press) => void;
}

/** The handlers run on the UI thread. They call `onHover` and `onDrop` on the JavaScript thread. */
export function createDragGesture(
  { pointer, liftProgress, hoveredIndex, activePress }: DragValues,
  {
    geometry,
    disabledIndices,
    holdDurationMs,
    isMotionReduced,
    onHover,
    onDrop,
  }: DragGestureOptions,
): PanGesture {
  const { rects, measureStage } = geometry;

  function findTargetIndex(point: Point): number {
    'worklet';
    const targetIndex = findRectIndex(rects.get().targets, point);
    return disabledIndices.includes(targetIndex) ? -1 : targetIndex;
  }

  // Takes a duration, because on iOS `performance.now()` has another origin on the UI thread.
  function reportDrop(targetIndex: number, durationMs: number): void {
    onDrop(targetIndex, { startedAtMs: performance.now() - durationMs, inputMethod: 'touch' });
  }

  return Gesture.Pan()
    .withTestId('card-drag')
    .onBegin(() => {
      activePress.set(createPress('touch'));
      scheduleOnRN(measureStage);
    })
    .onStart(({ x, y }) => {
      pointer.set({ x, y });
      liftProgress.set(animateValue(1, DURATION_MS.press, isMotionReduced));
    })
    .onUpdate(({ x, y }) => {
      if (!activePress.get()) return;
      pointer.set({ x, y });
      const targetIndex = findTargetIndex({ x, y });
      if (targetIndex >= 0 && targetIndex !== hoveredIndex.get()) scheduleOnRN(onHover);
      hoveredIndex.set(targetIndex);
    })
    .onEnd(({ x, y }, isReleased) => {
      const press = activePress.get();
      const targetIndex = findTargetIndex({ x, y });
      hoveredIndex.set(-1);
      const durationMs = press ? performance.now() - press.startedAtMs : 0;
      const isValidDrop = isReleased && press && durationMs >= holdDurationMs;
      if (isValidDrop && targetIndex >= 0) scheduleOnRN(reportDrop, targetIndex, durationMs);
      else liftProgress.set(animateValue(0, DURATION_MS.fade, isMotionReduced));
    });
}
