import { useCallback, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Rect } from '@/lib/player/hitTest';

/** The origin is the top left of the card's slot, as it is for the drag gesture's coordinates. */
interface StageRects {
  slot: Rect;
  targets: Rect[];
}

export interface StageGeometry {
  rects: SharedValue<StageRects>;
  /** Refreshes `rects`. Scrolling and shuffling move views without a layout event on every platform. */
  measureStage: () => Promise<StageRects>;
}

interface StageViews {
  geometry: StageGeometry;
  slotRef: RefObject<View | null>;
  setTargetView: (targetIndex: number, view: View | null) => void;
}

const UNMEASURED_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };

function measureView(view: View | null): Promise<Rect> {
  return new Promise((resolve) => {
    if (view) view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
    else resolve(UNMEASURED_RECT);
  });
}

/** Makes the positions of the card's slot and the targets readable on the UI thread. */
export function useStageGeometry(): StageViews {
  const slotRef = useRef<View>(null);
  const targetViewsRef = useRef<(View | null)[]>([]);
  const rects = useSharedValue<StageRects>({ slot: UNMEASURED_RECT, targets: [] });

  const measureStage = useCallback(async () => {
    const [slot, targets] = await Promise.all([
      measureView(slotRef.current),
      Promise.all(targetViewsRef.current.map(measureView)),
    ]);
    const translateRect = (rect: Rect): Rect => ({
      ...rect,
      x: rect.x - slot.x,
      y: rect.y - slot.y,
    });
    const measuredRects = { slot: translateRect(slot), targets: targets.map(translateRect) };
    rects.set(measuredRects);
    return measuredRects;
  }, [rects]);

  function setTargetView(targetIndex: number, view: View | null): void {
    targetViewsRef.current[targetIndex] = view;
  }

  return { geometry: { rects, measureStage }, slotRef, setTargetView };
}
