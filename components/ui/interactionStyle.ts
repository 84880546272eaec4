import type { PressableStateCallbackType, ViewStyle } from 'react-native';

import { PRESSED_SCALE } from '@/constants/motion';
import { OPACITY } from '@/constants/theme';

import type { Theme } from './theme';

/** `scale` suits a control with its own outline; `highlight` suits a row or a bare icon. */
export type PressFeedback = 'scale' | 'highlight';

interface InteractionOptions {
  feedback: PressFeedback;
  isDisabled: boolean;
  theme: Theme;
}

export function getInteractionStyle(
  { pressed, hovered }: PressableStateCallbackType,
  { feedback, isDisabled, theme }: InteractionOptions,
): ViewStyle | undefined {
  if (isDisabled) return { opacity: OPACITY.disabled };
  if (!pressed && !hovered) return undefined;
  if (feedback === 'highlight') return { backgroundColor: theme.colors.fill };
  if (!pressed) return { opacity: OPACITY.hovered };
  const scale = theme.isMotionReduced ? 1 : PRESSED_SCALE;
  return { opacity: OPACITY.pressed, transform: [{ scale }] };
}
