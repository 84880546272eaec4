import type { ProgressReporter } from '@/lib/packages/packageContent';
import type { PackageFile } from '@/lib/packages/packageEntry';
import { findMissingMedia, getMediaPath, listMediaPaths } from '@/lib/packages/packageMedia';
import { parsePackage } from '@/lib/packages/parsePackage';
import { releaseFiles } from '@/lib/releaseFiles';
import { repairContent } from '@/lib/packages/repairContent';
import { combineResultsPackages, type StagedPackage } from '@/lib/packages/stagedPackage';
import { mapInBatches } from '@/lib/storage/mapInBatches';
import type { InputFile } from '@/services/fileTransfer';

import type { ImportTransaction } from './importTransaction';
import { loadSessionSummaries } from './sessionThunks';
import type { AppThunk } from './types';

export interface RejectedFile {
  fileName: string;
  error: unknown;
}

export interface StagedImport {
  packages: StagedPackage[];
  rejectedFiles: RejectedFile[];
}

function stagePackage(
  file: PackageFile,
  transaction: ImportTransaction,
  reportProgress: ProgressReporter,
): AppThunk<Promise<StagedPackage>> {
  return async (dispatch, getState, { crypto, persistence }) => {
    const availablePaths = new Set<string>();
    const parsed = await parsePackage(file, {
      reportProgress,
      hashBytes: (bytes) => crypto.hashBytes(bytes),
      writeMedia(field, hash, bytes) {
        availablePaths.add(getMediaPath(field, hash));
        return field === 'images'
          ? transaction.writeImage(hash, bytes)
          : transaction.writeAudioClip(hash, bytes);
      },
    });
    const { content, repairs } = repairContent(parsed.content, getState().data);

    // A file that the package lacks is not missing if this device already has it.
    const absentPaths = listMediaPaths(content).filter((path) => !availablePaths.has(path));
    await mapInBatches(absentPaths, async (path) => {
      if (await persistence.stores.fileStore.getSizeBytes(path)) availablePaths.add(path);
    });
    if (content.packageType !== 'lessons') await dispatch(loadSessionSummaries());
    return {
      ...parsed,
      content,
      repairs,
      missingMedia: findMissingMedia(content, availablePaths),
      restoredMediaCount: transaction.listRestoredPaths().filter((path) => availablePaths.has(path))
        .length,
    };
  };
}

/**
 * Validates `files`, writes their media to `transaction` and releases them. One rejected file does
 * not affect the others. Rejects only when `reportProgress` does.
 */
export function stageImportFiles(
  files: readonly InputFile[],
  transaction: ImportTransaction,
  reportProgress: ProgressReporter,
): AppThunk<Promise<StagedImport>> {
  return async (dispatch) => {
    const packages: StagedPackage[] = [];
    const rejectedFiles: RejectedFile[] = [];
    try {
      for (const [index, file] of files.entries()) {
        const reportFileProgress: ProgressReporter = (fraction) =>
          reportProgress((index + fraction) / files.length);
        try {
          packages.push(await dispatch(stagePackage(file, transaction, reportFileProgress)));
        } catch (error) {
          rejectedFiles.push({ fileName: file.name, error });
        }
        await reportFileProgress(1);
      }
    } finally {
      await releaseFiles(files);
    }
    return { packages: combineResultsPackages(packages), rejectedFiles };
  };
}
