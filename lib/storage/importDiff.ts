import { findByIds, indexById } from '@/lib/library/indexById';

import type { AppData } from './appData';

type Collections = Omit<AppData, 'settings'>;

interface CollectionDiff<Item> {
  addedIds: string[];
  /** The versions from before the import. */
  replacedRecords: Item[];
}

/** What an import changed in each collection. It never deletes or reorders a record. */
export type ImportDiff = { [Key in keyof Collections]: CollectionDiff<Collections[Key][number]> };

function diffCollection<Item extends { id: string }>(
  before: Item[],
  after: Item[],
): CollectionDiff<Item> {
  const beforeById = indexById(before);
  const changedIds = after
    .filter((record) => record !== beforeById.get(record.id))
    .map(({ id }) => id);
  return {
    addedIds: changedIds.filter((id) => !beforeById.has(id)),
    replacedRecords: findByIds(changedIds, beforeById),
  };
}

function revertCollection<Item extends { id: string }>(
  records: Item[],
  diff: CollectionDiff<Item>,
): Item[] {
  const addedIds = new Set(diff.addedIds);
  const replacedById = indexById(diff.replacedRecords);
  return records
    .filter(({ id }) => !addedIds.has(id))
    .map((record) => replacedById.get(record.id) ?? record);
}

export function createImportDiff(before: Collections, after: Collections): ImportDiff {
  return {
    cards: diffCollection(before.cards, after.cards),
    categories: diffCollection(before.categories, after.categories),
    lessons: diffCollection(before.lessons, after.lessons),
    students: diffCollection(before.students, after.students),
  };
}

export function revertImportDiff(after: Collections, diff: ImportDiff): Collections {
  return {
    cards: revertCollection(after.cards, diff.cards),
    categories: revertCollection(after.categories, diff.categories),
    lessons: revertCollection(after.lessons, diff.lessons),
    students: revertCollection(after.students, diff.students),
  };
}
