import sortBy from 'lodash/sortBy';
import { useCallback, useState } from 'react';

import { MAX_CATEGORY_NAME_LENGTH } from '@/constants/limits';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { CardBatchEntry } from '@/lib/library/addCardBatch';
import { formatPathSegment, getLabelFromFileName } from '@/lib/library/getLabelFromFileName';
import type { Card } from '@/lib/library/schemas';
import { truncateText } from '@/lib/text/normalizeText';
import { selectCards } from '@/store/selectors';

import type { QueuedImage } from './useImageQueue';

/** One row of the review list. Its `cardId` is the id that a new card would get. */
export interface BatchItem extends CardBatchEntry {
  fileName: string;
  queueIndex: number;
  /** A card that already has this image, used in place of a new one while it is set. */
  existingCard?: Card;
}

interface BatchItems {
  items: readonly BatchItem[];
  addItem: (image: QueuedImage, imageHash: string) => void;
  updateItem: (cardId: string, changes: Partial<BatchItem>) => void;
  removeItem: (cardId: string) => void;
}

export function useBatchItems(initialItems: readonly BatchItem[]): BatchItems {
  const { crypto } = useServices();
  const cards = useAppSelector(selectCards);
  const [items, setItems] = useState(initialItems);
  const firstQueueIndex = (initialItems.at(-1)?.queueIndex ?? -1) + 1;

  function addItem({ file, queueIndex }: QueuedImage, imageHash: string): void {
    const item: BatchItem = {
      cardId: crypto.createId(),
      imageHash,
      label: getLabelFromFileName(file.name),
      categoryName: truncateText(
        formatPathSegment(file.directoryName ?? ''),
        MAX_CATEGORY_NAME_LENGTH,
      ),
      fileName: file.name,
      queueIndex: firstQueueIndex + queueIndex,
      existingCard: cards.find((card) => card.imageHash === imageHash),
    };
    setItems((current) => sortBy([...current, item], 'queueIndex'));
  }

  const updateItem = useCallback((cardId: string, changes: Partial<BatchItem>) => {
    setItems((current) =>
      current.map((item) => (item.cardId === cardId ? { ...item, ...changes } : item)),
    );
  }, []);

  const removeItem = useCallback((cardId: string) => {
    setItems((current) => current.filter((item) => item.cardId !== cardId));
  }, []);

  return { items, addItem, updateItem, removeItem };
}
