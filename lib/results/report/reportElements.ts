import escape from 'lodash/escape';

/** Escapes `text`, and isolates its direction from that of its surroundings. */
export function buildTextElement(tag: string, text: string, className = ''): string {
  return `<${tag} class="${className}"><bdi>${escape(text)}</bdi></${tag}>`;
}

export function buildRow(cells: string[], cellTag = 'td'): string {
  return `<tr>${cells.map((cell) => buildTextElement(cellTag, cell)).join('')}</tr>`;
}

export function buildTable(className: string, headings: string[], rowsHtml: string[]): string {
  return `<table class="${className}">${buildRow(headings, 'th')}${rowsHtml.join('')}</table>`;
}

export function buildSection(
  title: string,
  parts: (string | false | undefined)[],
  className = '',
): string {
  const content = parts.filter(Boolean).join('');
  return `<section class="${className}">${buildTextElement('h2', title)}${content}</section>`;
}
