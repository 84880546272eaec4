import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useTheme } from '@/components/ui/theme';
import { DURATION_MS } from '@/constants/motion';
import { useServices } from '@/hooks/useServices';
import type { Press } from '@/lib/player/press';

import { useAccess } from '../useAccess';
import { animateValue } from './animateValue';
import { createDragGesture, type DragValues } from './createDragGesture';
import type { StageGeometry } from './useStageGeometry';

interface CardDragOptions {
  geometry: StageGeometry;
  disabledIndices: number[];
  isEnabled: boolean;
  /** True while the card is in a target. It then does not return to its slot. */
  isPlaced: boolean;
  onDrop: (targetIndex: number, press: Press) => void;
}

interface CardDrag extends DragValues {
  gesture: PanGesture;
}

/** Tracks a drag in shared values. React renders only when the card is dropped on a target. */
export function useCardDrag({
  geometry,
  disabledIndices,
  isEnabled,
  isPlaced,
  onDrop,
}: CardDragOptions): CardDrag {
  const { device } = useServices();
  const { isMotionReduced } = useTheme();
  const { isDragEnabled, holdDurationMs } = useAccess();
  const { width, height } = useWindowDimensions();
  const pointer = useSharedValue({ x: 0, y: 0 });
  const liftProgress = useSharedValue(0);
  const hoveredIndex = useSharedValue(-1);
  const activePress = useSharedValue<Press | null>(null);
  /** Re-runs the effect below after a drop that the session ignores. */
  const [dropCount, setDropCount] = useState(0);

  // A drop, a pause, an answer by other input or a rotation each end the drag.
  const dragKey = [dropCount, isEnabled, width, height].join();
  useEffect(() => {
    activePress.set(null);
    hoveredIndex.set(-1);
    if (!isPlaced) liftProgress.set(animateValue(0, DURATION_MS.fade, isMotionReduced));
  }, [activePress, dragKey, hoveredIndex, isMotionReduced, isPlaced, liftProgress]);

  const values = { pointer, liftProgress, hoveredIndex, activePress };
  const gesture = createDragGesture(values, {
    geometry,
    disabledIndices,
    holdDurationMs,
    isMotionReduced,
    onHover: () => device.playHaptic('selection'),
    onDrop: (targetIndex, press) => {
      setDropCount((count) => count + 1);
      onDrop(targetIndex, press);
    },
  });
  return { ...values, gesture: gesture.enabled(isEnabled && isDragEnabled) };
}
