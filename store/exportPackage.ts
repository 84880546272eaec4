import type { ExportContent } from '@/lib/packages/exportContent';
import type { ProgressReporter } from '@/lib/packages/packageContent';
import { findMissingMedia, type MissingMedia } from '@/lib/packages/packageMedia';
import { getAsciiSizeBytes, type PackageSources } from '@/lib/packages/packageSections';
import { serializePackage } from '@/lib/packages/serializePackage';
import type { ExportDestination } from '@/services/fileTransfer';
import { createFailureLogger } from '@/services/shared/createFailureLogger';

import { exportFile, type FileDelivery } from './exportFile';
import { readSessions } from './sessionThunks';
import { updateSettings } from './settingsThunks';
import type { AppThunk } from './types';

/** With `application/json`, some Android apps append `.json` to the file name. */
const PACKAGE_FILE_TYPE = { extension: 'cubbysort', mimeType: 'application/octet-stream' };

interface PackageExportOptions {
  /** The start of the file name. */
  subject: string;
  destination: ExportDestination;
  reportProgress: ProgressReporter;
}

export interface PackageDelivery extends FileDelivery {
  missingMedia: MissingMedia;
  unreadableSessionCount: number;
}

export function recordBackup(): AppThunk<Promise<void>> {
  return updateSettings({
    lastBackupAt: new Date().toISOString(),
    backupOutdatedAt: undefined,
    backupReminderDismissedAt: undefined,
  });
}

/** An image, clip or session that cannot be read is left out and reported in the result. */
export function exportPackage(
  content: ExportContent,
  { subject, destination, reportProgress }: PackageExportOptions,
): AppThunk<Promise<PackageDelivery>> {
  return async (dispatch, _getState, { fileStore }) => {
    const exportedAt = new Date();
    const exportedPaths = new Set<string>();
    let unreadableSessionCount = 0;

    const sources: PackageSources = {
      async readBase64(path) {
        const readFile = fileStore.readBase64Blob ?? fileStore.readBase64;
        const base64 = await readFile(path).catch(createFailureLogger(`Reading ${path}`));
        if (!base64 || getAsciiSizeBytes(base64) === 0) return null;
        exportedPaths.add(path);
        return base64;
      },
      async readSessions(ids) {
        const { sessions, unreadableIds } = await dispatch(readSessions(ids));
        unreadableSessionCount += unreadableIds.length;
        return sessions;
      },
    };
    const delivery = await dispatch(
      exportFile({
        ...PACKAGE_FILE_TYPE,
        subject,
        destination,
        writeContent: (appendText) =>
          serializePackage(content, { ...sources, exportedAt, appendText, reportProgress }),
      }),
    );

    return {
      ...delivery,
      missingMedia: findMissingMedia(content, exportedPaths),
      unreadableSessionCount,
    };
  };
}
