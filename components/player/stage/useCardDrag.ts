import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/components/ui/theme';
import { DURATION_MS } from '@/constants/motion';
import { useServices } from '@/hooks/useServices';
import { findRectIndex, type Point } from '@/lib/player/hitTest';
import type { Press } from '@/lib/player/press';

import { useAccess } from '../useAccess';
import { animateValue } from './animateValue';
import type { StageGeometry } from './useStageGeometry';

interface CardDragOptions {
  geometry: StageGeometry;
  isEnabled: boolean;
  /** True while the card is in a target. It then does not return to its slot. */
  isPlaced: boolean;
  onDrop: (targetIndex: number, press: Press) => void;
}

export interface CardDrag {
  gesture: PanGesture;
  pointer: SharedValue<Point>;
  /** 0 with the card in its slot, 1 with the card centered on `pointer`. */
  liftProgress: SharedValue<number>;
  /** The index of the target under the pointer, or -1. */
  hoveredIndex: SharedValue<number>;
}

/** Tracks a drag on the UI thread. React renders only when the card is dropped on a target. */
export function useCardDrag({
  geometry: { rects, measureStage },
  isEnabled,
  isPlaced,
  onDrop,
}: CardDragOptions): CardDrag {
  const { device } = useServices();
  const { isMotionReduced } = useTheme();
  const { isDragEnabled, holdDurationMs } = useAccess();
  const { width, height } = useWindowDimensions();
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const liftProgress = useSharedValue(0);
  const hoveredIndex = useSharedValue(-1);
  /** Null once the drag has been cancelled. */
  const dragStartedAtMs = useSharedValue<number | null>(null);
  const [dropCount, setDropCount] = useState(0);

  // Returns the card after a drop that did not place it, and cancels a drag on rotation or pause.
  useEffect(() => {
    dragStartedAtMs.set(null);
    hoveredIndex.set(-1);
    if (!isPlaced) liftProgress.set(animateValue(0, DURATION_MS.fade, isMotionReduced));
  }, [
    dragStartedAtMs,
    dropCount,
    height,
    hoveredIndex,
    isEnabled,
    isMotionReduced,
    isPlaced,
    liftProgress,
    width,
  ]);

  function dropCard(targetIndex: number, startedAtMs: number): void {
    setDropCount((count) => count + 1);
    if (Date.now() - startedAtMs >= holdDurationMs)
      onDrop(targetIndex, { startedAtMs, inputMethod: 'touch' });
  }

  function playHoverHaptic(): void {
    device.playHaptic('selection');
  }

  const gesture = Gesture.Pan()
    .withTestId('card-drag')
    .enabled(isEnabled && isDragEnabled)
    .onBegin(() => {
      dragStartedAtMs.set(Date.now());
      scheduleOnRN(measureStage);
    })
    .onStart(({ x, y }) => {
      pointer.set({ x, y });
      liftProgress.set(animateValue(1, DURATION_MS.press, isMotionReduced));
    })
    .onUpdate(({ x, y }) => {
      if (dragStartedAtMs.get() === null) return;
      pointer.set({ x, y });
      const targetIndex = findRectIndex(rects.get().targets, { x, y });
      if (targetIndex >= 0 && targetIndex !== hoveredIndex.get()) scheduleOnRN(playHoverHaptic);
      hoveredIndex.set(targetIndex);
    })
    .onEnd(({ x, y }, isReleased) => {
      const startedAtMs = dragStartedAtMs.get();
      const targetIndex = findRectIndex(rects.get().targets, { x, y });
      hoveredIndex.set(-1);
      if (isReleased && startedAtMs !== null && targetIndex >= 0)
        scheduleOnRN(dropCard, targetIndex, startedAtMs);
      else liftProgress.set(animateValue(0, DURATION_MS.fade, isMotionReduced));
    });

  return { gesture, pointer, liftProgress, hoveredIndex };
}
