import type { TFunction } from 'i18next';

import { truncateText } from '@/lib/text/normalizeText';

/** Returns "Fruit (copy)", shortening `name` so that the result fits `maxLength`. */
export function formatCopyName(name: string, maxLength: number, t: TFunction): string {
  const suffixLength = t('common.copyName', { name: '' }).length;
  return t('common.copyName', { name: truncateText(name, maxLength - suffixLength) });
}
