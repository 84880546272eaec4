import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useImageUri } from '@/hooks/useImageUri';

import { Icon } from './Icon';
import { createStyles } from './theme';

interface StoredImageProps {
  /** Absent when the record that had the image no longer exists. */
  imageHash: string | undefined;
  /** `contain` shows the whole image; `cover` crops it to fill the view. */
  fit?: 'contain' | 'cover';
  onLoad?: (size: { width: number; height: number }) => void;
  style?: StyleProp<ViewStyle>;
}

/** A decorative image on white, or a placeholder when its file is missing. */
export function StoredImage({
  imageHash,
  fit = 'cover',
  onLoad,
  style,
}: StoredImageProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {imageHash === undefined ? (
        <Placeholder fit={fit} />
      ) : (
        <ImageContent imageHash={imageHash} fit={fit} onLoad={onLoad} />
      )}
    </View>
  );
}

function ImageContent({
  imageHash,
  fit,
  onLoad,
}: StoredImageProps & { imageHash: string }): ReactNode {
  const uri = useImageUri(imageHash);
  const [failedUri, setFailedUri] = useState<string>();
  if (uri === undefined) return null;
  if (uri === null || uri === failedUri) return <Placeholder fit={fit} />;
  return (
    <Image
      testID="stored-image"
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      source={{ uri }}
      recyclingKey={imageHash}
      contentFit={fit}
      // The file is already on disk, so a disk cache would only store a second copy.
      cachePolicy="memory"
      // Lists are virtualized, so a browser's lazy loading would only add a frame of delay.
      loading="eager"
      onLoad={(event) => onLoad?.(event.source)}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

function Placeholder({ fit }: Pick<StoredImageProps, 'fit'>): ReactNode {
  const size = fit === 'contain' ? SIZES.iconHero : SIZES.iconLarge;
  return (
    <View testID="image-placeholder">
      <Icon icon={ImageOff} color="onImageBackground" size={size} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.imageBackground,
    justifyContent: 'center',
    overflow: 'hidden',
    // Keeps a browser from starting its own image drag in place of the app's gesture.
    pointerEvents: 'none',
  },
}));
