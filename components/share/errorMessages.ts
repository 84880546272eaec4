import type { i18n } from 'i18next';

import { getStorageErrorMessage } from '@/components/recovery/getStorageErrorMessage';
import { MAX_BACKUP_BYTES, MAX_PACKAGE_BYTES } from '@/constants/limits';
import { PackageError } from '@/lib/packages/PackageError';
import { MAX_ENTRY_LENGTH, MAX_RECORD_COUNT } from '@/lib/packages/packageLimits';
import { StorageError } from '@/lib/storage/StorageError';

import { formatFileSize } from './formatFileSize';

type LimitName = 'packageLimit' | 'backupLimit' | 'entryLimit' | 'recordLimit';

function formatLimits(i18n: i18n): Record<LimitName, string> {
  return {
    packageLimit: formatFileSize(MAX_PACKAGE_BYTES, i18n),
    backupLimit: formatFileSize(MAX_BACKUP_BYTES, i18n),
    entryLimit: formatFileSize(MAX_ENTRY_LENGTH, i18n),
    recordLimit: MAX_RECORD_COUNT.toLocaleString(i18n.language),
  };
}

export function getExportErrorMessage(error: unknown, i18n: i18n): string {
  const reason = error instanceof PackageError ? error.reason : undefined;
  return reason === 'packageTooLarge' || reason === 'backupTooLarge' || reason === 'tooManyRecords'
    ? i18n.t(`share.export.errors.${reason}`, formatLimits(i18n))
    : i18n.t('share.export.errors.failed');
}

export function describeImportError(
  error: unknown,
  i18n: i18n,
): { cause: string; advice?: string } {
  const { t } = i18n;
  if (error instanceof StorageError) return { cause: getStorageErrorMessage(error, t) };
  if (!(error instanceof PackageError)) {
    return {
      cause: t('share.import.errors.unreadable'),
      advice: t('share.import.advice.unreadable'),
    };
  }
  const { reason } = error;
  if (reason === 'invalid' || reason === 'newerVersion') {
    return { cause: t('share.import.errors.invalid'), advice: t(`share.import.advice.${reason}`) };
  }
  return {
    cause: t(`share.import.errors.${reason}`, formatLimits(i18n)),
    advice: t('share.import.advice.tooLarge'),
  };
}
