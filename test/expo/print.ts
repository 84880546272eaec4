import type { PrintOptions } from 'expo-print';

import { createCodedError } from './createCodedError';
import { createTestState } from './createTestState';
import { addFile, CACHE_URI } from './disk';

export const printDialog = createTestState(() => ({
  jobs: [] as PrintOptions[],
  errorCode: undefined as string | undefined,
}));

export const printModule = {
  async printAsync(options: PrintOptions): Promise<void> {
    if (printDialog.errorCode) throw createCodedError(printDialog.errorCode);
    printDialog.jobs.push(options);
  },
  async printToFileAsync({ html, width, height }: PrintOptions): Promise<{ uri: string }> {
    return { uri: addFile(`${CACHE_URI}Print/random.pdf`, `PDF ${width}x${height} ${html}`) };
  },
};
