import type { ReactNode } from 'react';

import { RADIUS, SIZES } from '@/constants/theme';

import { StoredImage } from './StoredImage';
import { createStyles } from './theme';

interface ThumbnailProps {
  imageHash: string | undefined;
  size?: number;
}

export function Thumbnail({ imageHash, size = SIZES.thumbnail }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <StoredImage imageHash={imageHash} style={[styles.frame, { height: size, width: size }]} />
  );
}

const useStyles = createStyles((colors) => ({
  frame: { borderColor: colors.divider, borderRadius: RADIUS.control, borderWidth: SIZES.border },
}));
