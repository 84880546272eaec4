import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from '@/components/ui/StoredImage';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { RADIUS, SHADOWS, SIZES, SPACING, TYPOGRAPHY, type TextVariant } from '@/constants/theme';
import type { Card } from '@/lib/library/schemas';
import { calculateLabelScale } from '@/lib/player/calculateLabelScale';
import type { TeachingOptions } from '@/lib/player/teachingOptions';

import { useAccess } from '../useAccess';
import { useViewFocus } from '../useViewFocus';
import { getCardAccessibleName } from './messages';
import { useIsImageMissing } from './useIsImageMissing';

const MAX_SHORT_LABEL_LENGTH = 10;
const MAX_MEDIUM_LABEL_LENGTH = 24;
/** The large variants are already twice the body size. Scaled further, they would break words. */
const LABEL_MAX_TEXT_SCALE = 1.4;

interface CardFaceProps {
  card: Card;
  width: number;
  content: TeachingOptions['cardContent'];
  /** A preloading card is invisible. It is mounted early so that its image is decoded in time. */
  isPreloading: boolean;
  isFocused: boolean;
}

function getLabelVariant({ length }: string, hasImage: boolean): TextVariant {
  if (length <= MAX_SHORT_LABEL_LENGTH && !hasImage) return 'display';
  if (length <= MAX_MEDIUM_LABEL_LENGTH) return 'largeTitle';
  return hasImage ? 'tileTitle' : 'title';
}

export const CardFace = memo(function CardFace({
  card,
  width,
  content,
  isPreloading,
  isFocused,
}: CardFaceProps): ReactNode {
  const styles = useStyles();
  const { background } = useAccess();
  const viewRef = useViewFocus(isFocused);
  const isImageMissing = useIsImageMissing(content === 'image' ? card.imageHash : undefined);
  const hasImage = content !== 'label';
  const labelVariant = getLabelVariant(card.label, hasImage);
  const labelMaxScale = Math.min(
    labelVariant === 'display' ? 1 : LABEL_MAX_TEXT_SCALE,
    calculateLabelScale(card.label, TYPOGRAPHY[labelVariant].fontSize, width - 2 * SPACING.md),
  );
  return (
    <View
      ref={viewRef}
      testID={isPreloading ? undefined : 'player-card'}
      accessible={!isPreloading}
      role="heading"
      aria-level={1}
      aria-label={getCardAccessibleName(card)}
      aria-hidden={isPreloading}
      style={[styles.card, isPreloading && [StyleSheet.absoluteFill, styles.invisible]]}
    >
      {(content !== 'image' || isImageMissing) && (
        <Text variant={labelVariant} maxScale={labelMaxScale} isCentered>
          {card.label}
        </Text>
      )}
      {hasImage && (
        <StoredImage
          imageHash={card.imageHash}
          fit="contain"
          style={[styles.image, background === 'black' && styles.unframed]}
        />
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: RADIUS.playerCard,
    borderWidth: SIZES.border,
    boxShadow: SHADOWS.floating,
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    outlineWidth: 0,
    padding: SPACING.md,
  },
  invisible: { opacity: 0, pointerEvents: 'none' },
  image: {
    borderRadius: RADIUS.card,
    flexGrow: 1,
    minHeight: SIZES.studentTouchTarget,
  },
  // A stored image is an opaque JPEG. A white frame around it would glare on plain black.
  unframed: { backgroundColor: 'transparent' },
}));
