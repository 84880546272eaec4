import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useImageUri } from '@/hooks/useImageUri';

import { FileImage } from './FileImage';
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
export function StoredImage({ imageHash, fit, onLoad, style }: StoredImageProps): ReactNode {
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
  fit = 'cover',
  onLoad,
}: StoredImageProps & { imageHash: string }): ReactNode {
  const { uri, reportFailure } = useImageUri(imageHash);
  if (uri === undefined) return null;
  if (uri === null) return <Placeholder fit={fit} />;
  return <FileImage uri={uri} fit={fit} onLoad={onLoad} onError={reportFailure} />;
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
