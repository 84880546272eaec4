import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import type { PinLock } from '@/lib/settings/settings';
import { formatDate } from '@/locales/formatDate';
import { selectSettings } from '@/store/selectors';
import { updateSettings } from '@/store/settingsThunks';

import { usePinTimeouts } from './usePinTimeouts';

/** Reports a pending PIN reset, and in Author mode a completed one. */
export function PinResetNotice(): ReactNode {
  const { mode, pinLock, pinResetAt } = useAppSelector(selectSettings);
  if (pinLock?.resetRequestedAt) return <PendingResetNotice lock={pinLock} />;
  return mode === 'author' && pinResetAt ? <CompletedResetNotice resetAt={pinResetAt} /> : null;
}

function PendingResetNotice({ lock }: { lock: PinLock }): ReactNode {
  const { t, i18n } = useTranslation();
  const { reset } = usePinTimeouts(lock);
  if (reset.status === 'none') return null;
  const timeMs = reset.status === 'waiting' ? reset.availableAtMs : reset.expiresAtMs;
  const time = formatDate(timeMs, 'dateAndTime', i18n.language);
  return (
    <Notice
      tone="warning"
      title={t('pin.reset.pendingTitle')}
      message={t(`pin.reset.${reset.status}`, { time })}
    />
  );
}

function CompletedResetNotice({ resetAt }: { resetAt: string }): ReactNode {
  const { t, i18n } = useTranslation();
  const { runWrite, errorMessage } = useWriteAction();
  const time = formatDate(resetAt, 'dateAndTime', i18n.language);
  return (
    <Notice
      tone="warning"
      title={t('pin.reset.completedTitle')}
      message={t('pin.reset.completed', { time })}
      onDismiss={() => runWrite(updateSettings({ pinResetAt: undefined }))}
    >
      <FieldError message={errorMessage} />
    </Notice>
  );
}
