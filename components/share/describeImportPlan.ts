import type { TFunction } from 'i18next';

import { countChanges, type ImportPlan } from '@/lib/packages/importPlan';

import { formatRecordCounts } from './formatRecordCounts';

/** Returns the sentences that say what `plan` will overwrite and add. */
export function describeImportPlan(plan: ImportPlan, t: TFunction): string {
  const added = formatRecordCounts(countChanges(plan, 'added'), t);
  const updated = formatRecordCounts(countChanges(plan, 'updated'), t);
  if (added && updated) return t('share.import.effects.both', { added, updated });
  if (added) return t('share.import.effects.added', { added });
  if (updated) return t('share.import.effects.updated', { updated });
  return t('share.import.effects.none');
}
