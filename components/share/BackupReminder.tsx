import { useRouter } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { isBackupReminderDue } from '@/lib/packages/backupReminder';
import { selectSettings } from '@/store/selectors';
import { updateSettings } from '@/store/settingsThunks';

/** Renders nothing until a backup is overdue. */
export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { runWrite, errorMessage } = useWriteAction();
  const [mountTimeMs] = useState(Date.now);
  const isDue = useAppSelector((state) => isBackupReminderDue(selectSettings(state), mountTimeMs));
  if (!isDue) return null;

  function dismissReminder(): void {
    runWrite(updateSettings({ backupReminderDismissedAt: new Date().toISOString() }));
  }

  return (
    <Notice
      tone="info"
      icon={CloudUpload}
      title={t('share.backup.reminderTitle')}
      message={t('share.backup.reminderMessage')}
      onDismiss={dismissReminder}
    >
      <Button
        label={t('share.backup.reminderAction')}
        variant="secondary"
        size="compact"
        onPress={() => router.push('/share?sheet=backup')}
      />
      <FieldError message={errorMessage} />
    </Notice>
  );
}
