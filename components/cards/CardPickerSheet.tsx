import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetGrid } from '@/components/ui/SheetGrid';

import { CardSearchControls } from './CardSearchControls';
import { CardTile } from './CardTile';
import { SelectionSummary } from './SelectionSummary';
import { useCardSearch } from './useCardSearch';
import { useCardSelection } from './useCardSelection';
import { useMinCardTileWidth } from './useMinCardTileWidth';

interface CardPickerSheetProps {
  initialIds: readonly string[];
  /** Receives the selection however the sheet is closed, so that a stray tap loses nothing. */
  onClose: (selectedIds: string[]) => void;
}

export function CardPickerSheet({ initialIds, onClose }: CardPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const search = useCardSearch();
  const selection = useCardSelection(initialIds);
  const minTileWidth = useMinCardTileWidth();
  const closeSheet = (): void => onClose([...selection.selectedIds]);

  return (
    <Sheet
      title={t('cards.choose')}
      isFullHeight
      onClose={closeSheet}
      footer={
        <SelectionSummary selection={selection} matchingCards={search.cards}>
          <Button label={t('common.done')} onPress={closeSheet} />
        </SelectionSummary>
      }
    >
      <SheetGrid
        items={search.cards}
        getItemKey={(card) => card.id}
        renderItem={(card) => (
          <CardTile
            card={card}
            isSelected={selection.selectedIds.has(card.id)}
            onPress={selection.toggleCard}
            onLongPress={selection.toggleCard}
          />
        )}
        minItemWidth={minTileWidth}
        header={<CardSearchControls search={search} />}
      />
    </Sheet>
  );
}
