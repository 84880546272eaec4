import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SelectionMark } from '@/components/ui/SelectionMark';
import { StoredImage } from '@/components/ui/StoredImage';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import type { Card } from '@/lib/library/schemas';

const LABEL_MAX_TEXT_SCALE = 1.5;

interface CardTileProps {
  card: Card;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  onPress: (card: Card) => void;
  onLongPress?: (card: Card) => void;
}

export const CardTile = memo(function CardTile({
  card,
  isSelected,
  onPress,
  onLongPress,
}: CardTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={card.label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress(card)}
      // Always set, so that releasing a tile after a hold, as a drag does, is not a press.
      onLongPress={() => onLongPress?.(card)}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <StoredImage imageHash={card.imageHash} style={styles.image} />
      <Text
        variant="captionStrong"
        isCentered
        numberOfLines={3}
        maxScale={LABEL_MAX_TEXT_SCALE}
        style={styles.label}
      >
        {card.label}
      </Text>
      {isSelected !== undefined && (
        <View style={styles.mark}>
          <SelectionMark role="checkbox" isSelected={isSelected} isOnImage />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  tile: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    boxShadow: SHADOWS.resting,
    flexGrow: 1,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 2px ${colors.primary}` },
  image: { aspectRatio: 1, borderBottomColor: colors.divider, borderBottomWidth: SIZES.border },
  label: { marginHorizontal: SPACING.xs, marginVertical: SPACING.sm },
  mark: { position: 'absolute', right: SPACING.sm, top: SPACING.sm },
}));
