import sumBy from 'lodash/sumBy';

import { getOriginId } from '@/lib/library/getOriginId';
import { indexById } from '@/lib/library/indexById';
import type { Lesson, Library } from '@/lib/library/schemas';
import { findNewDraftLessons } from '@/lib/library/validateLesson';
import type { AppData } from '@/lib/storage/appData';

import {
  applyImportPlan,
  isOlderRecord,
  RECORD_TYPES,
  type ImportPlan,
  type VersionedRecord,
} from './importPlan';

export interface ImportPreview {
  plan: ImportPlan;
  /** Whether any incoming record has the id of a stored one. */
  hasMatches: boolean;
  /** Overwritten records whose stored version was edited later than the incoming one. */
  newerStoredCount: number;
  newDraftLessons: Lesson[];
  /** Incoming lessons that are stored under another id with the same origin. */
  copiedLessons: Lesson[];
}

function countNewerStoredRecords(library: Library, plan: ImportPlan): number {
  return sumBy(['cards', 'categories', 'lessons'] as const, (type) => {
    const storedById = indexById<VersionedRecord>(library[type]);
    const updatedRecords: VersionedRecord[] = plan[type]?.updated ?? [];
    return updatedRecords.filter((incoming) => {
      const stored = storedById.get(incoming.id);
      return stored && isOlderRecord(incoming, stored);
    }).length;
  });
}

function findCopiedLessons(storedLessons: Lesson[], addedLessons: Lesson[]): Lesson[] {
  const storedOriginIds = new Set(storedLessons.map(getOriginId));
  return addedLessons.filter((lesson) => storedOriginIds.has(getOriginId(lesson)));
}

export function previewImport(data: AppData, plan: ImportPlan): ImportPreview {
  return {
    plan,
    hasMatches: RECORD_TYPES.some(
      (type) => plan[type]?.updated.length || plan[type]?.skipped.length,
    ),
    newerStoredCount: countNewerStoredRecords(data, plan),
    newDraftLessons: findNewDraftLessons(data, applyImportPlan(data, plan)),
    copiedLessons: findCopiedLessons(data.lessons, plan.lessons?.added ?? []),
  };
}
