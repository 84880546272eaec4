import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { StorageNotice } from '@/lib/storage/notices';
import { selectSettings } from '@/store/selectors';
import { dismissNotice, loadStoredData } from '@/store/startupThunks';

function getNoticeText(notice: StorageNotice, t: TFunction): { title: string; message: string } {
  if (notice.type === 'unreadableSessions') {
    return {
      title: t('recovery.unreadableSessions.title', { count: notice.count }),
      message: t('recovery.unreadableSessions.message'),
    };
  }
  return {
    title: t(`recovery.${notice.type}.title`),
    message: t(`recovery.${notice.type}.message`),
  };
}

/** Tells the user what start-up had to recover, and that saving is blocked in read-only mode. */
export function StorageNotices(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, notices } = useAppSelector((state) => state.storage);
  const canDismiss = useAppSelector((state) => selectSettings(state).mode === 'author');
  const [isConfirming, setIsConfirming] = useState(false);

  /** Without a snapshot, dismissing the notice deletes the only copy of the damaged data. */
  function requestDismissal(type: StorageNotice['type']): void {
    if (type === 'collectionsReset') setIsConfirming(true);
    else void dispatch(dismissNotice(type));
  }

  function confirmDismissal(): void {
    setIsConfirming(false);
    void dispatch(dismissNotice('collectionsReset'));
  }

  return (
    <>
      {status === 'readOnly' && (
        <Notice
          tone="error"
          title={t('recovery.readOnly.title')}
          message={t('recovery.readOnly.message')}
        >
          <Button
            label={t('recovery.retry')}
            variant="secondary"
            size="compact"
            onPress={() => void dispatch(loadStoredData())}
          />
        </Notice>
      )}
      {notices.map((notice) => (
        <Notice
          key={notice.type}
          tone="warning"
          isAnnounced
          onDismiss={canDismiss ? () => requestDismissal(notice.type) : undefined}
          {...getNoticeText(notice, t)}
        />
      ))}
      {isConfirming && (
        <ConfirmDialog
          title={t('recovery.deleteDamagedData.title')}
          message={t('recovery.deleteDamagedData.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDismissal}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
