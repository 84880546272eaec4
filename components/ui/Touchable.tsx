import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { getInteractionStyle, type PressFeedback } from './interactionStyle';
import { useTheme } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  /** The accessible name. It must contain the control's visible text. */
  label: string;
  onPress: () => void;
  feedback?: PressFeedback;
  isDisabled?: boolean;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** The base of every pressable part other than Button. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  feedback = 'scale',
  isDisabled = false,
  style,
  ...props
}: TouchableProps): ReactNode {
  const theme = useTheme();

  // react-native-web activates only the button role on Space.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || isDisabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }
  const keyProps = Platform.OS === 'web' && role !== 'button' ? { onKeyDown: pressOnSpace } : {};

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={(state) => [style, getInteractionStyle(state, { feedback, isDisabled, theme })]}
      {...keyProps}
      {...props}
    />
  );
}
