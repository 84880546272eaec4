import type { TFunction } from 'i18next';
import chunk from 'lodash/chunk';

import { createFileName } from '@/lib/packages/createFileName';
import type { ProgressReporter } from '@/lib/packages/packageContent';
import { readImageDataUris } from '@/lib/print/readImageDataUris';
import { isCountedInProgress } from '@/lib/results/accuracy';
import type { Translator } from '@/lib/results/describeResults';
import { buildReport, type ReportRequest } from '@/lib/results/report/buildReport';
import { buildReportHtml } from '@/lib/results/report/buildReportHtml';
import {
  formatAttemptRows,
  formatCsvHeader,
  formatSessionRows,
  type CsvType,
} from '@/lib/results/resultsCsv';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import type { ExportDestination } from '@/services/fileTransfer';
import type { PaperSize } from '@/services/printer';

import { exportFile, type FileDelivery } from './exportFile';
import {
  selectCardsByOrigin,
  selectCategoriesByOrigin,
  selectLessonsByOrigin,
} from './resultSelectors';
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
    let unreadableCount = 0;

    async function formatBatch(batch: SessionSummary[]): Promise<string> {
      if (type === 'sessions') return formatSessionRows(batch, t);
      const { sessions, unreadableIds } = await dispatch(readSessions(batch.map(({ id }) => id)));
      unreadableCount += unreadableIds.length;
      return formatAttemptRows(sessions, categories, t);
    }

    async function writeContent(appendText: (text: string) => Promise<void>): Promise<void> {
      await appendText(formatCsvHeader(type, t));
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

/** Shares the report as a PDF on a phone, and opens the print dialog on desktop. */
export function exportReport(
  request: ReportRequest,
  paperSize: PaperSize,
  translator: Translator,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStore, printer }) => {
    const countedIds = request.periodSummaries.filter(isCountedInProgress).map(({ id }) => id);
    const { sessions } = await dispatch(readSessions(countedIds));
    const report = buildReport(request, {
      sessions,
      cardsByKey: selectCardsByOrigin(getState()),
      categoriesByKey: selectCategoriesByOrigin(getState()),
      lessonsByKey: selectLessonsByOrigin(getState()),
    });
    const imageUris = await readImageDataUris(fileStore, report.hardestCards);
    const html = buildReportHtml(
      report,
      { imageUris, paperSize, createdAtMs: Date.now() },
      translator,
    );
    if (!printer.sharePdf) return printer.printDocument({ html, paperSize });
    const subject = translator.t('progress.report.heading', { name: request.studentName });
    return printer.sharePdf({ html, paperSize }, createFileName(subject, new Date(), 'pdf'));
  };
}
