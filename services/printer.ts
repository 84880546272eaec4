export type PaperSize = 'a4' | 'letter';

export interface PrintDocument {
  /** A complete HTML document with an `@page` rule, no scripts, and images as base64 data URIs. */
  html: string;
  paperSize: PaperSize;
}

export interface Printer {
  /** Opens the system print dialog. Resolves on cancel too. */
  printDocument(document: PrintDocument): Promise<void>;
  /** Renders a PDF and opens the share sheet. Absent on desktop, whose print dialog saves PDFs. */
  sharePdf?: (document: PrintDocument, fileName: string) => Promise<void>;
}
