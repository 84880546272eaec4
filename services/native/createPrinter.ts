import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';

import type { PaperSize, PrintDocument, Printer } from '../printer';
import { hasErrorCode } from './hasErrorCode';
import { shareFile } from './shareFile';
import { allocateTemporaryFile } from './temporaryFiles';
import { waitForDismissal } from './waitForDismissal';

const PAGE_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** About 10 mm. The default on iOS is 0; Android takes its margins from the `@page` rule. */
const IOS_MARGINS_PT = { top: 28, right: 28, bottom: 28, left: 28 };

/** Without it, Android scales the text by the system's font size, and the pages overflow. */
const ANDROID_TEXT_ZOOM_PERCENT = 100;

/** Only `printToFileAsync` declares `textZoom`, but both calls take the same native record. */
function buildPrintOptions({ html, paperSize }: PrintDocument): FilePrintOptions {
  return {
    html,
    ...PAGE_SIZES_PT[paperSize],
    margins: IOS_MARGINS_PT,
    textZoom: ANDROID_TEXT_ZOOM_PERCENT,
  };
}

export function createPrinter(): Printer {
  return {
    async printDocument(document) {
      try {
        await printAsync(buildPrintOptions(document)).finally(waitForDismissal);
      } catch (error) {
        // iOS reports a canceled dialog as an error.
        if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
      }
    },
    async sharePdf(document, fileName) {
      const { uri } = await printToFileAsync(buildPrintOptions(document));
      const namedFile = allocateTemporaryFile(fileName);
      await new File(uri).move(namedFile);
      await shareFile(namedFile, 'application/pdf');
    },
  };
}
