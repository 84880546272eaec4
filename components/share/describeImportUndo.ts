import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import mapValues from 'lodash/mapValues';

import type { AppData } from '@/lib/storage/appData';
import { createImportDiff } from '@/lib/storage/importDiff';
import type { UndoEntry } from '@/lib/storage/undoEntry';

import { formatRecordCounts } from './formatRecordCounts';

/** Returns the sentences that say what undoing the import of `entry` will remove and restore. */
export function describeImportUndo(entry: UndoEntry, data: AppData, t: TFunction): string {
  const diff = createImportDiff(entry.data, data);
  const addedCounts = {
    ...mapValues(diff, ({ addedIds }) => addedIds.length),
    sessions: entry.savedSessionIds.length - entry.sessions.length,
  };
  const replacedCounts = {
    ...mapValues(diff, ({ replacedRecords }) => replacedRecords.length),
    sessions: entry.sessions.length,
  };
  const added = formatRecordCounts(addedCounts, t);
  const replaced = formatRecordCounts(replacedCounts, t);
  return compact([
    added && t('share.undoImport.removes', { added }),
    replaced && t('share.undoImport.restores', { replaced }),
    entry.settingChanges.length > 0 && t('share.undoImport.revertsSettings'),
    t('share.undoImport.keepsResults'),
  ]).join(' ');
}
