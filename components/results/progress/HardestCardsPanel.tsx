import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { usePageColumn } from '@/components/ui/usePageColumn';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { countGridColumns } from '@/lib/layout/countGridColumns';
import { describeCardDifficulty } from '@/lib/results/describeResults';
import type { CardDifficulty } from '@/lib/results/findHardestCards';
import { selectCardsByOrigin } from '@/store/resultSelectors';

const MIN_TILE_WIDTH_PT = 108;
const IMAGE_SIZE_PT = 80;

export function HardestCardsPanel({ cards }: { cards: CardDifficulty[] }): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const cardsByKey = useAppSelector(selectCardsByOrigin);
  const columnCount = countGridColumns(usePageColumn().width, MIN_TILE_WIDTH_PT * textScale, 0);
  if (cards.length === 0) return null;
  return (
    <Surface isPadded>
      <Heading>{t('progress.hardestCards.title')}</Heading>
      <View style={styles.grid}>
        {cards.map((card) => (
          <View
            key={card.key}
            accessible
            style={[
              styles.tile,
              { width: `${Math.floor(100 / Math.min(columnCount, cards.length))}%` },
            ]}
          >
            <Thumbnail imageHash={cardsByKey.get(card.key)?.imageHash} size={IMAGE_SIZE_PT} />
            <Text variant="captionStrong" isCentered style={styles.label}>
              {card.label}
            </Text>
            <Text variant="micro" color="secondaryText" isCentered>
              {describeCardDifficulty(card, t)}
            </Text>
          </View>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  tile: { alignItems: 'center', paddingHorizontal: SPACING.xs },
  label: { paddingTop: SPACING.xs },
});
