import { memo, type ReactNode } from 'react';

import { Monogram } from '@/components/ui/Monogram';
import { StoredImage } from '@/components/ui/StoredImage';
import { RADIUS } from '@/constants/theme';
import type { Target } from '@/lib/player/buildDeck';

/** The category's own image or its initial. A card's image would reveal the answer. */
export const TargetImage = memo(function TargetImage({
  target,
  size,
}: {
  target: Target;
  size: number;
}): ReactNode {
  const { imageHash, name, color } = target;
  return imageHash === undefined ? (
    <Monogram name={name} color={color} size={size} />
  ) : (
    <StoredImage
      imageHash={imageHash}
      fit="contain"
      style={{ borderRadius: RADIUS.control, height: size, width: size }}
    />
  );
});
