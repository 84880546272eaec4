import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text, type TextProps } from './Text';

interface HeadingProps extends Omit<TextProps, 'style'> {
  children: string;
  level?: 1 | 2 | 3;
  /** A target for `screenReader.focusView`. */
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

export function Heading({ level = 2, ref, style, ...textProps }: HeadingProps): ReactNode {
  return (
    <View ref={ref} accessible role="heading" aria-level={level} style={[styles.heading, style]}>
      <Text variant="heading" {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { maxWidth: '100%', outlineWidth: 0 },
});
