import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { ImageSize } from '@/lib/images/imageGeometry';

interface FileImageProps {
  uri: string;
  fit: 'contain' | 'cover';
  onLoad?: (size: ImageSize) => void;
  onError: () => void;
}

function NativeImage({ uri, fit, onLoad, onError }: FileImageProps): ReactNode {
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

/** expo-image's web view forces a layout on every update, and decodes images outside the viewport. */
function DesktopImage({ uri, fit, onLoad, onError }: FileImageProps): ReactNode {
  return (
    <img
      // Without a key, a recycled cell would show its previous image until this one has loaded.
      key={uri}
      data-testid="stored-image"
      alt=""
      src={uri}
      decoding="async"
      onLoad={({ currentTarget: image }) =>
        onLoad?.({ width: image.naturalWidth, height: image.naturalHeight })
      }
      onError={onError}
      style={{ position: 'absolute', height: '100%', width: '100%', objectFit: fit }}
    />
  );
}

/** A decorative image that fills its parent. */
export const FileImage = Platform.OS === 'web' ? DesktopImage : NativeImage;
