import { LIGHT_COLORS } from '@/constants/theme';

const { divider, primary, secondaryText, success, text, warning } = LIGHT_COLORS;

export const REPORT_CSS = `
body { color: ${text}; font-size: 12px; line-height: 16px; }
h1, h2, p, figure { margin: 0; }
h1 { font-size: 22px; line-height: 28px; }
h2 { font-size: 15px; line-height: 20px; margin-bottom: 4px; }
header { border-bottom: 2px solid ${primary}; padding-bottom: 8px; }
section { break-inside: avoid; margin-top: 12px; }
footer { margin-top: 12px; }
.muted, .legend, footer, th { color: ${secondaryText}; font-size: 10px; }
.lesson { border: 1px solid ${divider}; border-radius: 12px; padding: 10px 14px; }
.met { color: ${success}; }
.metEarlier, .warning { color: ${warning}; }
.figures { align-items: center; display: flex; gap: 28px; margin-bottom: 4px; }
.figures > b { flex: 1; }
.figures strong { display: block; font-size: 18px; line-height: 22px; }
.chart { display: block; fill: ${secondaryText}; width: 100%; }
.legend { align-items: center; display: flex; gap: 4px; margin-bottom: 4px; }
.legend span { margin-right: 10px; }
.cards { display: flex; text-align: center; }
.cards figure { padding: 0 4px; width: 16.6%; }
.cards img, .placeholder { display: block; height: 64px; margin: 0 auto 4px; object-fit: contain; width: 64px; }
.placeholder { border: 1px dashed ${divider}; border-radius: 12px; }
.cards b { -webkit-box-orient: vertical; -webkit-line-clamp: 2; display: -webkit-box; overflow: hidden; }
table { border-collapse: collapse; table-layout: fixed; width: 100%; }
th, td {
  border-bottom: 1px solid ${divider};
  overflow: hidden;
  padding: 2px 8px 2px 0;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.note { overflow-wrap: anywhere; padding-left: 12px; white-space: normal; }
tr:has(+ tr .note) td { border-bottom: 0; }
.sessions th:nth-child(1) { width: 20%; }
.sessions th:nth-child(2) { width: 38%; }
.sessions th:nth-child(3) { width: 10%; }
`;
