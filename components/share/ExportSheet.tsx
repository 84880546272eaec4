import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { ExportContent } from '@/lib/packages/exportContent';
import { findSizeError, MAX_EMAIL_ATTACHMENT_BYTES } from '@/lib/packages/packageLimits';
import { formatList } from '@/locales/formatList';
import type { ExportDestination } from '@/services/fileTransfer';
import { exportPackage } from '@/store/exportPackage';

import { getExportErrorMessage } from './errorMessages';
import { ExportActions } from './ExportActions';
import { ExportImageGrid } from './ExportImageGrid';
import { formatFileSize } from './formatFileSize';
import { listExportOmissions } from './listWarnings';
import { PackageSummary } from './PackageSummary';
import type { ExportRunner } from './useExportTask';
import { usePackageSize } from './usePackageSize';

interface ExportSheetProps {
  title: string;
  /** Must keep its identity between renders, because each new value is measured again. */
  content: ExportContent;
  /** A new value clears the outcome of the previous export. */
  selectionKey?: string;
  /** Shown below the outcome of an export. */
  outcomeAction?: ReactNode;
  onDelivered?: (destination: ExportDestination, hasOmissions: boolean) => void;
  onClose: () => void;
  /** Options or an explanation, shown above the counts. */
  children?: ReactNode;
}

function getFileSubject(content: ExportContent, t: TFunction): string {
  switch (content.packageType) {
    case 'lessons': {
      const titles = content.lessons.map(({ title }) => title);
      return formatList(titles, t, 1) || t('navigation.cards');
    }
    case 'results':
      return content.studentName
        ? t('share.results.studentFileSubject', { name: content.studentName })
        : t('share.results.fileSubject');
    case 'backup':
      return t('share.backup.fileSubject');
  }
}

/** Shows what a package will hold and how large it will be, then writes it. */
export function ExportSheet({
  title,
  content,
  selectionKey,
  outcomeAction,
  onDelivered,
  onClose,
  children,
}: ExportSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const sizeBytes = usePackageSize(content);
  const sizeError = findSizeError(sizeBytes ?? 0, content.packageType);
  const isTooLargeToEmail =
    content.packageType !== 'backup' && (sizeBytes ?? 0) > MAX_EMAIL_ATTACHMENT_BYTES;

  const runExport: ExportRunner = async (destination, reportProgress) => {
    const subject = getFileSubject(content, t);
    const delivery = await dispatch(
      exportPackage(content, { subject, destination, reportProgress }),
    );
    const omissions = listExportOmissions(delivery, t);
    if (delivery.status === 'delivered') onDelivered?.(destination, omissions.length > 0);
    return { ...delivery, omissions };
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ExportActions
          key={selectionKey}
          outcomeAction={outcomeAction}
          runExport={runExport}
          isDisabled={Boolean(sizeError)}
          onClose={onClose}
        />
      }
    >
      {children}
      <PackageSummary content={content}>
        {content.packageType === 'lessons' && <ExportImageGrid content={content} />}
      </PackageSummary>
      <Text color="secondaryText" isCentered>
        {sizeBytes === undefined
          ? t('share.export.sizePending')
          : t('share.export.size', { size: formatFileSize(sizeBytes, i18n) })}
      </Text>
      {sizeError && <Notice tone="error" title={getExportErrorMessage(sizeError, i18n)} />}
      {!sizeError && isTooLargeToEmail && (
        <Notice
          tone="info"
          title={t('share.export.tooLargeToEmail')}
          message={t('share.export.tooLargeToEmailAdvice')}
        />
      )}
    </Sheet>
  );
}
