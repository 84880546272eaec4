import union from 'lodash/union';
import xor from 'lodash/xor';
import { useCallback, useMemo, useState } from 'react';

import type { Card } from '@/lib/library/schemas';

export interface CardSelection {
  /** In the order of selection. */
  selectedIds: ReadonlySet<string>;
  toggleCard: (card: Card) => void;
  selectCards: (cards: readonly Card[]) => void;
  clearSelection: () => void;
}

export function useCardSelection(initialIds: readonly string[] = []): CardSelection {
  const [ids, setIds] = useState(initialIds);
  return {
    selectedIds: useMemo(() => new Set(ids), [ids]),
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
