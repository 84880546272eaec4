import type { TFunction } from 'i18next';

import type { MediaField, MissingMedia } from '@/lib/packages/packageMedia';
import type { ImportPreview } from '@/lib/packages/previewImport';
import type { StagedPackage } from '@/lib/packages/stagedPackage';
import { formatList } from '@/locales/formatList';
import type { PackageDelivery } from '@/store/exportPackage';

const MAX_LISTED_NAME_COUNT = 10;

type WarningKey =
  | `share.omissions.${MediaField | 'cards' | 'categories' | 'lessons'}`
  | `share.omissions.${'invalidRecords' | 'duplicates' | 'scores'}`
  | `share.import.${'newerHere' | 'newDrafts' | 'alreadyCopied'}`
  | 'share.export.unreadableSessions';

/** A message, with the number or the names of the items that it is about. */
type Warning = [key: WarningKey, items: number | string[]];

/** Omits each warning that is about no item. */
function formatWarnings(warnings: Warning[], t: TFunction): string[] {
  return warnings.flatMap(([key, items]) => {
    const count = Array.isArray(items) ? items.length : items;
    const names = Array.isArray(items) ? formatList(items, t, MAX_LISTED_NAME_COUNT) : '';
    return count > 0 ? [t(key, { count, names })] : [];
  });
}

function listMediaWarnings({ images, audioClips }: MissingMedia): Warning[] {
  return [
    ['share.omissions.images', images],
    ['share.omissions.audioClips', audioClips],
  ];
}

export function listImportOmissions(
  { repairs, missingMedia, invalidRecordCount }: StagedPackage,
  t: TFunction,
): string[] {
  const warnings: Warning[] = [
    ...listMediaWarnings(missingMedia),
    ['share.omissions.cards', repairs.missingCardIds.size],
    ['share.omissions.categories', repairs.missingCategoryIds.size],
    ['share.omissions.lessons', repairs.omittedLessonTitles],
    ['share.omissions.invalidRecords', invalidRecordCount],
    ['share.omissions.duplicates', repairs.duplicateCount],
    ['share.omissions.scores', repairs.rescoredSessionCount],
  ];
  return formatWarnings(warnings, t);
}

export function listExportOmissions(delivery: PackageDelivery, t: TFunction): string[] {
  const warnings: Warning[] = [
    ...listMediaWarnings(delivery.missingMedia),
    ['share.export.unreadableSessions', delivery.unreadableSessionCount],
  ];
  return formatWarnings(warnings, t);
}

export function listImportWarnings(preview: ImportPreview, t: TFunction): string[] {
  const warnings: Warning[] = [
    ['share.import.newerHere', preview.newerStoredCount],
    ['share.import.newDrafts', preview.newDraftLessons.map(({ title }) => title)],
    ['share.import.alreadyCopied', preview.copiedLessons.map(({ title }) => title)],
  ];
  return formatWarnings(warnings, t);
}
