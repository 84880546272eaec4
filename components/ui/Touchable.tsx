import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { handleChoiceKey } from './handleChoiceKey';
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
  const keyProps = Platform.OS === 'web' && role !== 'button' ? { onKeyDown: handleChoiceKey } : {};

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
