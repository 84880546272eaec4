import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorInput } from '@/components/forms/editorInput';
import { useEditorRegistration, useEnclosingEditor } from '@/components/forms/openEditors';
import { useImageDrop } from '@/components/images/useImageDrop';
import { useLibraryEdit, type DraftWarning } from '@/components/lessons/useLibraryEdit';
import { useExitGuard, type ExitGuard } from '@/hooks/useExitGuard';
import { useServices } from '@/hooks/useServices';
import { addCardBatch, listCardIds, mergeEqualEntries } from '@/lib/library/addCardBatch';
import { cardSchema, categorySchema } from '@/lib/library/schemas';
import type { ImageSource } from '@/services/images';

import { useBatchItems, type BatchItem } from './useBatchItems';
import { useImageQueue, type ImageQueue } from './useImageQueue';

const labelSchema = cardSchema.pick(['label']);
const nameSchema = categorySchema.pick(['name']);

interface BatchValues {
  items: readonly BatchItem[];
  categoryName: string;
}

export interface BatchForm
  extends BatchValues, Pick<ReturnType<typeof useBatchItems>, 'updateItem' | 'removeItem'> {
  queue: ImageQueue;
  initialSource: ImageSource | undefined;
  /** True when the cards go to the category editor that opened this screen. */
  isNested: boolean;
  isCategoryNameValid: boolean;
  cardCount: number;
  exitGuard: ExitGuard;
  errorMessage: string | undefined;
  draftWarning: DraftWarning | undefined;
  setCategoryName: (name: string) => void;
  saveBatch: () => void;
}

export function hasInvalidLabel({ existingCard, label }: BatchItem): boolean {
  return !existingCard && !labelSchema.isValidSync({ label });
}

export function useBatchForm(): BatchForm {
  const { t } = useTranslation();
  const { crypto, screenReader } = useServices();
  const input = useEditorInput<BatchValues>();
  const { items, addItem, ...itemActions } = useBatchItems(input.restoredValues?.items ?? []);
  const [categoryName, setCategoryName] = useState(input.restoredValues?.categoryName ?? '');
  const queue = useImageQueue(addItem);
  const { requestEdit, ...editState } = useLibraryEdit();
  const exitGuard = useExitGuard(items.length > 0);
  const categoryEditorRef = useEnclosingEditor('onCardsSaved');
  const isNested = categoryEditorRef !== undefined;
  useEditorRegistration({
    getCheckpoint: () => ({
      pathname: '/add-pictures',
      restoredValues: { items, categoryName },
      source: input.source,
    }),
  });

  const enqueueInitialFiles = useEffectEvent(() => queue.enqueueFiles(input.files ?? []));
  useEffect(() => enqueueInitialFiles(), []);
  useImageDrop(queue.enqueueFiles);

  const entries = mergeEqualEntries(
    items.map((item) => ({
      cardId: item.existingCard?.id ?? item.cardId,
      imageHash: item.imageHash,
      label: item.existingCard?.label ?? item.label,
      categoryName: isNested ? '' : item.categoryName || categoryName,
    })),
  );
  const cardIds = listCardIds(entries);

  function saveBatch(): void {
    const context = { createId: () => crypto.createId(), updatedAt: new Date().toISOString() };
    requestEdit(
      (library) => addCardBatch(library, entries, context),
      () => {
        categoryEditorRef?.current.onCardsSaved?.(cardIds);
        void screenReader.announceText(t('batch.saved', { count: cardIds.length }));
        exitGuard.exitWithoutConfirmation();
      },
    );
  }

  return {
    ...itemActions,
    ...editState,
    items,
    categoryName,
    queue,
    initialSource: input.source,
    isNested,
    isCategoryNameValid:
      categoryName.trim() === '' || nameSchema.isValidSync({ name: categoryName }),
    cardCount: cardIds.length,
    exitGuard,
    setCategoryName,
    saveBatch,
  };
}
