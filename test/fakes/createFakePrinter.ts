import type { PrintDocument, Printer } from '@/services/printer';

export interface FakePrinter extends Printer {
  printedDocuments: PrintDocument[];
  sharedPdfs: (PrintDocument & { fileName: string })[];
}

export function createFakePrinter(): FakePrinter {
  const printer: FakePrinter = {
    printedDocuments: [],
    sharedPdfs: [],
    async printDocument(document) {
      printer.printedDocuments.push(document);
    },
    async sharePdf(document, fileName) {
      printer.sharedPdfs.push({ ...document, fileName });
    },
  };
  return printer;
}
