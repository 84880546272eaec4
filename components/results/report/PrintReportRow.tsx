import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { MessageDialog } from '@/components/ui/MessageDialog';
import { Spinner } from '@/components/ui/Spinner';
import { useAppDispatch } from '@/hooks/useAppStore';
import { usePaperSize } from '@/hooks/usePaperSize';
import { useServices } from '@/hooks/useServices';
import type { ReportRequest } from '@/lib/results/report/buildReport';
import { exportReport } from '@/store/exportReport';

/** `request` is absent until one student is chosen. */
export function PrintReportRow({ request }: { request: ReportRequest | undefined }): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const { printer } = useServices();
  const paperSize = usePaperSize();
  const [status, setStatus] = useState<'idle' | 'preparing' | 'failed'>('idle');

  function printReport(): void {
    if (!request || status === 'preparing') return;
    setStatus('preparing');
    dispatch(exportReport(request, paperSize, i18n)).then(
      () => setStatus('idle'),
      (error: unknown) => {
        console.warn('exportReport failed', error);
        setStatus('failed');
      },
    );
  }

  function getDescription(): string {
    if (!request) return t('progress.report.chooseStudent');
    if (status === 'preparing') return t('progress.report.preparing');
    return t(
      printer.sharePdf ? 'progress.report.shareDescription' : 'progress.report.printDescription',
    );
  }

  const title = t('progress.report.printable');
  return (
    <>
      <ListRow
        icon={FileText}
        {...(status === 'preparing' && { leading: <Spinner variant="icon" /> })}
        title={title}
        description={getDescription()}
        hasChevron
        isDisabled={!request?.periodSummaries.length}
        onPress={printReport}
      />
      {status === 'failed' && (
        <MessageDialog
          title={title}
          message={t('progress.report.failed')}
          onClose={() => setStatus('idle')}
        />
      )}
    </>
  );
}
