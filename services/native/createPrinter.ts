import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { PaperSize, Printer } from '../printer';
import { hasErrorCode } from './hasErrorCode';
import { shareFile } from './shareFile';
import { allocateTemporaryFile } from './temporaryFiles';

const PAGE_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export function createPrinter(): Printer {
  return {
    async printDocument({ html, paperSize }) {
      try {
        await printAsync({ html, ...PAGE_SIZES_PT[paperSize] });
      } catch (error) {
        // iOS reports a canceled dialog as an error.
        if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
      }
    },
    async sharePdf({ html, paperSize }, fileName) {
      const { uri } = await printToFileAsync({ html, ...PAGE_SIZES_PT[paperSize] });
      const namedFile = allocateTemporaryFile(fileName);
      await new File(uri).move(namedFile);
      await shareFile(namedFile, 'application/pdf');
    },
  };
}
