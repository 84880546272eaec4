import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { PaperSize, Printer } from '../printer';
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

export function createPrinter(): Printer {
  return {
    async printDocument({ html, paperSize }) {
      try {
        await printAsync({ html, margins: IOS_MARGINS_PT, ...PAGE_SIZES_PT[paperSize] }).finally(
          waitForDismissal,
        );
      } catch (error) {
        // iOS reports a canceled dialog as an error.
        if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
      }
    },
    async sharePdf({ html, paperSize }, fileName) {
      const { uri } = await printToFileAsync({
        html,
        margins: IOS_MARGINS_PT,
        ...PAGE_SIZES_PT[paperSize],
      });
      const namedFile = allocateTemporaryFile(fileName);
      await new File(uri).move(namedFile);
      await shareFile(namedFile, 'application/pdf');
    },
  };
}
