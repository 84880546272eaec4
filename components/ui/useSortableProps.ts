import type { SortableGridProps } from 'react-native-sortables';

import { DURATION_MS } from '@/constants/motion';

import { useTheme } from './theme';

type MotionProps = Pick<
  SortableGridProps<unknown>,
  | 'activationAnimationDuration'
  | 'activeItemScale'
  | 'dropAnimationDuration'
  | 'itemEntering'
  | 'itemExiting'
>;

/** The motion of every drag-to-reorder list. */
export function useSortableProps(): MotionProps {
  const durationMs = useTheme().isMotionReduced ? 0 : DURATION_MS.fade;
  return {
    activationAnimationDuration: durationMs,
    activeItemScale: 1.03,
    dropAnimationDuration: durationMs,
    itemEntering: null,
    itemExiting: null,
  };
}
