import groupBy from 'lodash/groupBy';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImageSourceSheet } from '@/components/images/ImageSourceSheet';
import { useImagePicker } from '@/components/images/useImagePicker';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatList } from '@/locales/formatList';

import { BatchCategoryField } from './BatchCategoryField';
import type { BatchForm } from './useBatchForm';

const MAX_NAMED_FILE_COUNT = 20;

/** What precedes the review list: failed files, more images, and the cards' category. */
export function BatchHeader({
  batch,
  isPreparing,
}: {
  batch: BatchForm;
  isPreparing: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [lastSource, setLastSource] = useState(batch.initialSource);
  const picker = useImagePicker({
    isMultiple: true,
    onPick: (files, source) => {
      setLastSource(source);
      batch.queue.enqueueFiles(files);
    },
  });
  const isEmpty = batch.items.length === 0 && !isPreparing;
  useAnnouncement(
    isEmpty || isPreparing ? undefined : t('batch.ready', { count: batch.items.length }),
  );

  return (
    <>
      {Object.entries(groupBy(batch.queue.failures, 'message')).map(([message, failures]) => {
        const fileNames = failures.map(({ fileName }) => fileName || t('batch.unnamedFile'));
        const title = t('batch.failed', {
          fileNames: formatList(fileNames, t, MAX_NAMED_FILE_COUNT),
        });
        return (
          <Notice
            key={message}
            tone="error"
            isAnnounced={!isPreparing}
            title={title}
            message={message}
          />
        );
      })}
      {isEmpty ? (
        <EmptyState
          illustration="cards"
          title={t('batch.empty.title')}
          message={t('batch.empty.message')}
        >
          <Button label={t('batch.empty.action')} icon={ImagePlus} onPress={picker.openPicker} />
        </EmptyState>
      ) : (
        <>
          <ButtonRow>
            {lastSource === 'camera' && (
              <Button
                label={t('batch.takeAnother')}
                variant="secondary"
                icon={Camera}
                onPress={() => picker.pickFromSource('camera')}
              />
            )}
            <Button
              label={t('batch.addMore')}
              variant="secondary"
              icon={ImagePlus}
              onPress={picker.openPicker}
            />
          </ButtonRow>
          {!batch.isNested && <BatchCategoryField batch={batch} />}
          <Section title={t('batch.checkLabels')} />
        </>
      )}
      <ImageSourceSheet title={t('batch.title')} picker={picker} />
    </>
  );
}
