import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import { countChanges, type ImportPlan } from '@/lib/packages/importPlan';

import { formatRecordCounts } from './formatRecordCounts';

function describeRecordChanges(plan: ImportPlan, t: TFunction): string | undefined {
  const added = formatRecordCounts(countChanges(plan, 'added'), t);
  const updated = formatRecordCounts(countChanges(plan, 'updated'), t);
  if (added && updated) return t('share.import.effects.both', { added, updated });
  if (added) return t('share.import.effects.added', { added });
  return updated ? t('share.import.effects.updated', { updated }) : undefined;
}

/** Returns the sentences that say what an import will overwrite, add and restore. */
export function describeImportPlan(
  plan: ImportPlan,
  restoredMediaCount: number,
  t: TFunction,
): string {
  const sentences = compact([
    describeRecordChanges(plan, t),
    restoredMediaCount > 0 && t('share.import.effects.restored', { count: restoredMediaCount }),
  ]);
  return sentences.join(' ') || t('share.import.effects.none');
}
