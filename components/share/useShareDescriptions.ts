import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';
import { countSessionStudents } from '@/lib/packages/countRecords';
import { formatDate } from '@/locales/formatDate';
import { selectSettings } from '@/store/selectors';

export function useResultsDescription(): string {
  const { t } = useTranslation();
  const { status, summaries } = useSessionSummaries();
  if (status === 'loading') return t('common.loading');
  if (status === 'failed') return t('share.results.loadFailed');
  if (summaries.length === 0) return t('share.results.emptyTitle');
  return t('share.results.description', {
    sessions: t('share.counts.sessions', { count: summaries.length }),
    students: t('share.counts.students', { count: countSessionStudents(summaries) }),
  });
}

export function useBackupDescription(): string {
  const { t, i18n } = useTranslation();
  const lastBackupAt = useAppSelector((state) => selectSettings(state).lastBackupAt);
  if (!lastBackupAt) return t('share.backup.noBackup');
  return t('share.backup.lastBackup', { date: formatDate(lastBackupAt, 'date', i18n.language) });
}
