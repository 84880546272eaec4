import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { AddImagesButton } from '@/components/cards/AddImagesButton';
import { CardPickerSheet } from '@/components/cards/CardPickerSheet';
import { CardTile } from '@/components/cards/CardTile';
import { useMinCardTileWidth } from '@/components/cards/useMinCardTileWidth';
import { ReorderMenu } from '@/components/forms/ReorderMenu';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Section } from '@/components/ui/Section';
import { useTheme } from '@/components/ui/theme';
import { usePageColumn } from '@/components/ui/usePageColumn';
import { useSortableProps } from '@/components/ui/useSortableProps';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { countGridColumns } from '@/lib/layout/countGridColumns';
import { findByIds } from '@/lib/library/indexById';
import type { Card } from '@/lib/library/schemas';
import { selectLibraryIndex } from '@/store/librarySelectors';

/** The sortable grid is not virtualized, so a large category is shown in batches. */
const INITIAL_CARD_COUNT = 12;
const ADDITIONAL_CARD_COUNT = 48;
const DRAGGED_CARD_SCALE = 1.12;

interface CategoryCardsFieldProps {
  cardIds: readonly string[];
  scrollRef: AnimatedRef<ScrollView>;
  onChange: (cardIds: string[]) => void;
}

export function CategoryCardsField({
  cardIds,
  scrollRef,
  onChange,
}: CategoryCardsFieldProps): ReactNode {
  const { t } = useTranslation();
  const sortableProps = useSortableProps();
  const { cardsById } = useAppSelector(selectLibraryIndex);
  const minTileWidth = useMinCardTileWidth() * useTheme().textScale;
  const columnCount = countGridColumns(usePageColumn().width, minTileWidth, SPACING.md);
  const [visibleCount, setVisibleCount] = useState(INITIAL_CARD_COUNT);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [menuCard, setMenuCard] = useState<Card>();
  const visibleCards = useMemo(
    () => findByIds(cardIds.slice(0, visibleCount), cardsById),
    [cardIds, cardsById, visibleCount],
  );
  const hiddenIds = cardIds.slice(visibleCount);
  const renderCard = useCallback(
    ({ item }: { item: Card }) => <CardTile card={item} onPress={setMenuCard} />,
    [],
  );

  function closePicker(selectedIds: string[]): void {
    setIsPickerOpen(false);
    onChange(selectedIds);
  }

  return (
    <Section
      title={t(cardIds.length > 1 ? 'categories.sortableCards' : 'common.cardCount', {
        count: cardIds.length,
      })}
      footnote={cardIds.length === 0 ? t('categories.noCardsHint') : undefined}
    >
      <ButtonRow>
        <AddImagesButton />
        {cardsById.size > 0 && (
          <Button
            label={t('cards.choose')}
            variant="secondary"
            icon={ListChecks}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ButtonRow>

      <Sortable.Grid
        {...sortableProps}
        activeItemScale={DRAGGED_CARD_SCALE}
        data={visibleCards}
        columns={columnCount}
        columnGap={SPACING.md}
        rowGap={SPACING.md}
        scrollableRef={scrollRef}
        renderItem={renderCard}
        onDragEnd={({ data }) => onChange([...data.map((card) => card.id), ...hiddenIds])}
      />

      {hiddenIds.length > 0 && (
        <Button
          label={t('categories.showMore', { count: hiddenIds.length })}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + ADDITIONAL_CARD_COUNT)}
        />
      )}
      {isPickerOpen && <CardPickerSheet initialIds={cardIds} onClose={closePicker} />}
      {menuCard && (
        <ReorderMenu
          name={menuCard.label}
          id={menuCard.id}
          ids={cardIds}
          removeLabel={t('categories.removeCard')}
          onChange={onChange}
          onClose={() => setMenuCard(undefined)}
        />
      )}
    </Section>
  );
}
