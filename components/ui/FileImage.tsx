import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { ImageSize } from '@/lib/images/imageGeometry';

export interface FileImageProps {
  uri: string;
  fit: 'contain' | 'cover';
  onLoad?: (size: ImageSize) => void;
  onError: () => void;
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
export const FileImage: (props: FileImageProps) => ReactNode =
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- With `import`, desktop would download expo-image.
  Platform.OS === 'web' ? DesktopImage : require('./NativeImage').NativeImage;
