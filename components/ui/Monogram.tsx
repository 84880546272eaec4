import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZES } from '@/constants/theme';

import { Text } from './Text';

interface MonogramProps {
  name: string;
  color: string;
  size?: number;
}

/** The initial of `name` on a colored square, for a record without an image. */
export function Monogram({ name, color, size = SIZES.thumbnail }: MonogramProps): ReactNode {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.square, { backgroundColor: color, height: size, width: size }]}
    >
      <Text
        variant="title"
        color="imageBackground"
        style={{ fontSize: size / 2, lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', borderRadius: RADIUS.control, justifyContent: 'center' },
});
