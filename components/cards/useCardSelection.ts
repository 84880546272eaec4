import union from 'lodash/union';
import xor from 'lodash/xor';
import { useCallback, useMemo, useState } from 'react';

import { useSelectorWhileFocused } from '@/hooks/useSelectorWhileFocused';
import type { Card } from '@/lib/library/schemas';
import { selectLibraryIndex } from '@/store/librarySelectors';

export interface CardSelection {
  /** In the order of selection, without cards that Undo has since removed. */
  selectedIds: ReadonlySet<string>;
  toggleCard: (card: Card) => void;
  selectCards: (cards: readonly Card[]) => void;
  clearSelection: () => void;
}

export function useCardSelection(initialIds: readonly string[] = []): CardSelection {
  const { cardsById } = useSelectorWhileFocused(selectLibraryIndex);
  const [ids, setIds] = useState(initialIds);
  return {
    selectedIds: useMemo(() => new Set(ids.filter((id) => cardsById.has(id))), [cardsById, ids]),
    toggleCard: useCallback((card) => setIds((current) => xor(current, [card.id])), []),
    selectCards: (cards) =>
      setIds(
        union(
          ids,
          cards.map((card) => card.id),
        ),
      ),
    clearSelection: () => setIds([]),
  };
}
