import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { getCurrentTrial, type PlayerState } from '@/lib/player/playerState';

import type { StageGeometry } from './useStageGeometry';

/** When large text makes the stage scroll, shows each new card and each scanned or prompted target. */
export function useStageScroll(
  state: PlayerState,
  highlightedId: string | undefined,
  { measureStage }: StageGeometry,
  visibleHeight: number,
): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const { phase, trialIndex } = state;
  const { targets, correctTarget } = getCurrentTrial(state);
  const promptedTargetId =
    phase.type === 'question' && phase.isPrompted ? correctTarget.id : undefined;
  const visibleItemId = highlightedId ?? promptedTargetId;

  useEffect(() => {
    if (trialIndex > 0) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [trialIndex]);

  useEffect(() => {
    if (visibleItemId === undefined) return;
    // The only other scanned item is the Next button, directly above the first target.
    const targetIndex = Math.max(
      0,
      targets.findIndex(({ id }) => id === visibleItemId),
    );
    void measureStage().then((rects) => {
      const { y, height } = rects.targets[targetIndex] ?? rects.slot;
      scrollRef.current?.scrollTo({ y: Math.max(0, y + height - visibleHeight), animated: false });
    });
  }, [measureStage, targets, visibleHeight, visibleItemId]);

  return scrollRef;
}
