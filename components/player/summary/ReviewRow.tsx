import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/RowContent';
import { Surface } from '@/components/ui/Surface';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useLayout } from '@/components/ui/useLayout';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import type { Trial } from '@/lib/player/buildDeck';

import { TargetImage } from '../TargetImage';

/** A card and the category that it belongs to. */
export function ReviewRow({ trial: { card, correctTarget } }: { trial: Trial }): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const cardImage = <Thumbnail imageHash={card.imageHash} size={SIZES.row} />;
  const destination = (
    <>
      <Icon icon={ArrowRight} color="secondaryText" />
      <View style={[styles.targetFrame, { borderColor: correctTarget.color }]}>
        <TargetImage target={correctTarget} size={SIZES.row - 2 * SIZES.thickBorder} />
      </View>
    </>
  );
  return (
    <Surface accessible style={styles.surface}>
      {isStacked && (
        <View style={styles.stackedImages}>
          {cardImage}
          {destination}
        </View>
      )}
      <RowContent
        title={card.label}
        description={t('player.summary.destination', { category: correctTarget.name })}
        leading={!isStacked && cardImage}
        trailing={!isStacked && destination}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { paddingVertical: SPACING.xs },
  stackedImages: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  targetFrame: { borderRadius: RADIUS.control + SIZES.thickBorder, borderWidth: SIZES.thickBorder },
});
