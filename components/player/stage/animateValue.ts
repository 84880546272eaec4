import { Easing, withTiming } from 'react-native-reanimated';

/** Returns an ease-out animation to `value`, or `value` itself when motion is reduced. */
export function animateValue(value: number, durationMs: number, isMotionReduced: boolean): number {
  'worklet';
  return isMotionReduced
    ? value
    : withTiming(value, { duration: durationMs, easing: Easing.out(Easing.cubic) });
}
