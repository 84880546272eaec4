import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { formatStudentName } from '@/components/students/formatStudentName';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { formatDate } from '@/locales/formatDate';
import { deleteSessions } from '@/store/sessionThunks';

export function DeleteSessionButton({ summary }: { summary: SessionSummary }): ReactNode {
  const { t, i18n } = useTranslation();
  const navigateBack = useNavigateBack();
  const { runWrite, errorMessage } = useWriteAction();
  const [isOpen, setIsOpen] = useState(false);

  function deleteSession(): void {
    runWrite(deleteSessions([summary.id], { undoMessage: t('results.session.deleted') }), () => {
      setIsOpen(false);
      navigateBack();
    });
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('results.session.delete')}
        color="error"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmDialog
          title={t('results.session.deleteTitle')}
          message={t('results.session.deleteMessage', {
            lesson: summary.lessonTitle,
            name: formatStudentName(summary.studentName, t),
            time: formatDate(summary.startedAt, 'dateAndTime', i18n.language),
          })}
          confirmLabel={t('common.delete')}
          isDestructive
          errorMessage={errorMessage}
          onConfirm={deleteSession}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
