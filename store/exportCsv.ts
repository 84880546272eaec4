import type { TFunction } from 'i18next';
import chunk from 'lodash/chunk';

import type { ProgressReporter } from '@/lib/packages/packageContent';
import { createCsvFormatter, type CsvType } from '@/lib/results/resultsCsv';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import type { ExportDestination } from '@/services/fileTransfer';

import { exportFile, type FileDelivery } from './exportFile';
import { selectCategoriesByOrigin } from './resultSelectors';
import { readSessions } from './sessionThunks';
import type { AppThunk } from './types';

/** Only this many whole sessions are in memory at once. */
const CSV_BATCH_SIZE = 100;

interface CsvExport {
  type: CsvType;
  subject: string;
  destination: ExportDestination;
  reportProgress: ProgressReporter;
}

/** Writes `summaries`, which are newest first, as a CSV file in chronological order. */
export function exportCsv(
  summaries: readonly SessionSummary[],
  { type, reportProgress, ...file }: CsvExport,
  t: TFunction,
): AppThunk<Promise<FileDelivery & { unreadableCount: number }>> {
  return async (dispatch, getState) => {
    const categories = selectCategoriesByOrigin(getState());
    const batches = chunk([...summaries].reverse(), CSV_BATCH_SIZE);
    const formatter = createCsvFormatter(t);
    let unreadableCount = 0;

    async function formatBatch(batch: SessionSummary[]): Promise<string> {
      if (type === 'sessions') return formatter.formatSessionRows(batch);
      const { sessions, unreadableIds } = await dispatch(readSessions(batch.map(({ id }) => id)));
      unreadableCount += unreadableIds.length;
      return formatter.formatAttemptRows(sessions, categories);
    }

    async function writeContent(appendText: (text: string) => Promise<void>): Promise<void> {
      await appendText(formatter.formatHeader(type));
      for (const [index, batch] of batches.entries()) {
        await appendText(await formatBatch(batch));
        await reportProgress((index + 1) / batches.length);
      }
    }

    const delivery = await dispatch(
      exportFile({ ...file, extension: 'csv', mimeType: 'text/csv', writeContent }),
    );
    return { ...delivery, unreadableCount };
  };
}
