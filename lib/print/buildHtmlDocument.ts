import escape from 'lodash/escape';

import type { PaperSize } from '@/services/printer';

interface HtmlDocumentParts {
  title: string;
  language: string;
  paperSize: PaperSize;
  css: string;
  /** HTML in which all user text is already escaped. */
  bodyHtml: string;
}

export function buildHtmlDocument({
  title,
  language,
  paperSize,
  css,
  bodyHtml,
}: HtmlDocumentParts): string {
  return `<!DOCTYPE html>
<html lang="${escape(language)}">
<head>
<meta charset="utf-8">
<title>${escape(title)}</title>
<style>
@page { size: ${paperSize}; margin: 12mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; font-family: system-ui, sans-serif; overflow-wrap: anywhere; }
${css}
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
