import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { DiscardDialog } from '@/components/forms/DiscardDialog';
import { DraftWarningDialog } from '@/components/lessons/DraftWarningDialog';
import { Button } from '@/components/ui/Button';
import { ListPage } from '@/components/ui/ListPage';
import { Notice } from '@/components/ui/Notice';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { SPACING } from '@/constants/theme';

import { BatchHeader } from './BatchHeader';
import { BatchRow } from './BatchRow';
import { hasInvalidLabel, useBatchForm } from './useBatchForm';
import type { BatchItem } from './useBatchItems';

/** Keeps a focused row in the upper part of the list, above the keyboard. */
const FOCUSED_ROW_VIEW_POSITION = 0.25;

/** Turns many images into cards, with one list for checking their labels. */
export function AddImagesScreen(): ReactNode {
  const { t } = useTranslation();
  const batch = useBatchForm();
  const listRef = useRef<FlashListRef<BatchItem>>(null);
  const [inputsByCardId] = useState(() => new Map<string, TextInput>());
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { items, queue } = batch;
  const isPreparing = queue.finishedCount < queue.totalCount;

  async function focusItem(item: BatchItem | undefined): Promise<void> {
    if (!item) return Keyboard.dismiss();
    // A nearby field takes focus at once, so that no keystroke goes to the previous one.
    const renderedInput = inputsByCardId.get(item.cardId);
    renderedInput?.focus();
    await listRef.current?.scrollToIndex({
      index: items.indexOf(item),
      viewPosition: FOCUSED_ROW_VIEW_POSITION,
    });
    if (!renderedInput) inputsByCardId.get(item.cardId)?.focus();
  }

  function submitBatch(): void {
    setHasSubmitted(true);
    const invalidItem = items.find(hasInvalidLabel);
    if (invalidItem) void focusItem(invalidItem);
    else if (batch.isCategoryNameValid) batch.saveBatch();
    else listRef.current?.scrollToTop();
  }

  return (
    <>
      <ListPage
        title={t('batch.title')}
        variant="form"
        banner={
          isPreparing && (
            <TaskProgress
              label={t('batch.progress', {
                position: queue.finishedCount + 1,
                total: queue.totalCount,
              })}
              fraction={queue.finishedCount / queue.totalCount}
              onStop={queue.stopQueue}
            />
          )
        }
        footer={
          (isPreparing || items.length > 0) && (
            <>
              {batch.errorMessage && <Notice tone="error" title={batch.errorMessage} />}
              <Button
                label={t('batch.save', {
                  count: batch.cardCount + queue.totalCount - queue.finishedCount,
                })}
                isDisabled={isPreparing}
                onPress={submitBatch}
              />
            </>
          )
        }
        list={{
          listRef,
          items,
          gap: SPACING.sm,
          getItemKey: (item) => item.cardId,
          header: <BatchHeader batch={batch} isPreparing={isPreparing} />,
          renderItem: (item, index) => (
            <BatchRow
              item={item}
              position={index + 1}
              hasCategoryHeading={
                !batch.isNested && item.categoryName !== (items[index - 1]?.categoryName ?? '')
              }
              isInvalid={hasSubmitted && hasInvalidLabel(item)}
              inputsByCardId={inputsByCardId}
              onChange={batch.updateItem}
              onRemove={batch.removeItem}
              onNext={() =>
                void focusItem(items.slice(index + 1).find((next) => !next.existingCard))
              }
            />
          ),
        }}
      />
      <DiscardDialog exitGuard={batch.exitGuard} />
      <DraftWarningDialog warning={batch.draftWarning} />
    </>
  );
}
