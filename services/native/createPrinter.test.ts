import '@/test/expo/mockExpoModules';

import { printDialog } from '@/test/expo/print';
import { shareSheet } from '@/test/expo/sharing';

import { createPrinter } from './createPrinter';

jest.mock('./waitForDismissal');

const printer = createPrinter();
const DOCUMENT = { html: '<p>Fruit</p>', paperSize: 'a4' };

it.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
])('prints on %s paper', async (paperSize, width, height) => {
  await printer.printDocument({ ...DOCUMENT, paperSize });

  expect(printDialog.jobs).toMatchObject([{ html: DOCUMENT.html, width, height }]);
});

it('sets page margins, which iOS otherwise omits', async () => {
  await printer.printDocument(DOCUMENT);

  expect(printDialog.jobs[0].margins).toEqual({ top: 28, right: 28, bottom: 28, left: 28 });
});

it('sets the text zoom, which on Android otherwise follows the system font size', async () => {
  await printer.printDocument(DOCUMENT);

  expect(printDialog.jobs).toMatchObject([{ textZoom: 100 }]);
});

it('resolves when the print dialog is canceled', async () => {
  printDialog.errorCode = 'ERR_PRINT_INCOMPLETE';

  await expect(printer.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  printDialog.errorCode = 'ERR_PRINTING_JOB_FAILED';

  await expect(printer.printDocument(DOCUMENT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

it('shares a PDF under the given name', async () => {
  await printer.sharePdf(DOCUMENT, 'Maya report.pdf');

  expect(shareSheet.sharedFiles).toMatchObject([
    { name: 'Maya report.pdf', mimeType: 'application/pdf', text: 'PDF 595x842 <p>Fruit</p>' },
  ]);
});
