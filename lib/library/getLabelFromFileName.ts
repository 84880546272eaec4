import upperFirst from 'lodash/upperFirst';

import { MAX_CARD_LABEL_LENGTH } from '@/constants/limits';
import { normalizeText, truncateText } from '@/lib/text/normalizeText';

const EXTENSION = /\.[a-z][a-z0-9]{1,4}$/i;
const COPY_SUFFIX = /(\s*\(\d+\)|(\s+-)?\s+copy(\s+\d+)?)+$/i;
const DECIMAL_OR_SUBTRACTION = /^(0|[1-9]\d?)[.,-]\d{1,3}$/;
const GENERATED_NAME_PATTERNS = [
  /^(img|image|photo|picture|pic|scan|dsc[nf]?|dji|gopr|mvimg|pxl|win|signal|received|fb img)([ -]?e?\d|$)/i,
  /^(screenshot|screen shot|whatsapp image|pasted image|captura de pantalla)\b/i,
  /^(untitled|unnamed|download|images|fullsizerender)( ?\d+)?$/i,
  // A camera counter, a timestamp or a media store id.
  /^[a-z]{0,2}\d[\d .-]{3,}$/i,
  // A UUID or a hash.
  /^[0-9a-f-]{16,}( |$)/i,
];

/** Replaces the separators of a file or directory name with spaces and capitalizes it. */
export function formatPathSegment(name: string): string {
  // Hyphens separate words only in a lowercase slug, so "Yo-yo" and "t-shirt" keep theirs.
  const isSlug = name === name.toLowerCase() && !/[\s_]/.test(name);
  const words = isSlug ? name.replace(/([^-]{2,}|\d)-+/g, '$1 ') : name.replace(/_/g, ' ');
  const text = normalizeText(words.replace(/\s+/g, ' '));
  // The case of a lone letter is its meaning in an alphabet lesson.
  return text.length === 1 ? text : upperFirst(text);
}

/** Returns the label that a file name suggests, or '' for a name that a camera or app generated. */
export function getLabelFromFileName(fileName: string): string {
  const baseName = fileName.replace(EXTENSION, '').replace(COPY_SUFFIX, '');
  if (DECIMAL_OR_SUBTRACTION.test(baseName)) return baseName;
  const label = formatPathSegment(baseName);
  const isGenerated = GENERATED_NAME_PATTERNS.some(
    (pattern) => pattern.test(label) || pattern.test(baseName),
  );
  return isGenerated ? '' : truncateText(label, MAX_CARD_LABEL_LENGTH);
}
