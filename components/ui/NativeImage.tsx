import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FileImageProps } from './FileImage';

export function NativeImage({ uri, fit, onLoad, onError }: FileImageProps): ReactNode {
  return (
    <Image
      testID="stored-image"
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      source={{ uri }}
      recyclingKey={uri}
      contentFit={fit}
      // The file is already on disk, so a disk cache would only store a second copy.
      cachePolicy="memory"
      onLoad={(event) => onLoad?.(event.source)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
