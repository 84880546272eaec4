import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDialog } from '@/components/forms/DeleteDialog';
import { formatStudentName } from '@/components/students/formatStudentName';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { formatDate } from '@/locales/formatDate';
import { deleteSessions } from '@/store/sessionThunks';

export function DeleteSessionButton({ summary }: { summary: SessionSummary }): ReactNode {
  const { t, i18n } = useTranslation();
  const navigateBack = useNavigateBack();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('results.session.delete')}
        color="error"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DeleteDialog
          title={t('results.session.deleteTitle')}
          message={t('results.session.deleteMessage', {
            lesson: summary.lessonTitle,
            name: formatStudentName(summary.studentName, t),
            time: formatDate(summary.startedAt, 'dateAndTime', i18n.language),
          })}
          createThunk={() =>
            deleteSessions([summary.id], { undoMessage: t('results.session.deleted') })
          }
          onDeleted={() => {
            setIsOpen(false);
            navigateBack();
          }}
          onCancel={() => setIsOpen(false)}
        >
          {summary.source === 'imported' && (
            <Notice
              tone="info"
              title={t('results.session.deleteImportedTitle')}
              message={t('results.session.deleteImportedMessage')}
            />
          )}
        </DeleteDialog>
      )}
    </>
  );
}
