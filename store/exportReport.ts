import { createFileName } from '@/lib/packages/createFileName';
import { readImageDataUris } from '@/lib/print/readImageDataUris';
import { isCountedInProgress } from '@/lib/results/accuracy';
import type { Translator } from '@/lib/results/describeResults';
import { buildReport, type ReportRequest } from '@/lib/results/report/buildReport';
import { buildReportHtml } from '@/lib/results/report/buildReportHtml';
import type { PaperSize } from '@/services/printer';

import {
  selectCardsByOrigin,
  selectCategoriesByOrigin,
  selectLessonsByOrigin,
} from './resultSelectors';
import { readSessions } from './sessionThunks';
import type { AppThunk } from './types';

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
