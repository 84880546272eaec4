import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';

import { getOriginId } from '@/lib/library/getOriginId';
import { findByIds, indexById } from '@/lib/library/indexById';
import type { Lesson, Library } from '@/lib/library/schemas';
import { findNewDraftLessons } from '@/lib/library/validateLesson';
import type { AppData } from '@/lib/storage/appData';

import { applyImportPlan, classifyRecords, type ImportPlan } from './importPlan';

export type MergeChoice = 'replace' | 'copy';

export interface ReplacePreview {
  plan: ImportPlan;
  /** Overwritten records whose stored version was edited later than the incoming one. */
  newerStoredCount: number;
  newDraftLessons: Lesson[];
  /** Incoming lessons that are stored under another id with the same origin. */
  copiedLessons: Lesson[];
}

/** Compares as stored: a field that is undefined equals one that is absent. */
export function isDifferentRecord(stored: object, incoming: object): boolean {
  return !isEqual(JSON.parse(JSON.stringify(stored)), JSON.parse(JSON.stringify(incoming)));
}

/** Gives every record a new id. `library` must have no dangling reference. */
export function copyLibrary(library: Library, createId: () => string): Library {
  function copyRecords<Item extends { id: string }>(records: Item[]): Map<string, Item> {
    return new Map(
      records.map((record) => [
        record.id,
        { ...record, id: createId(), originId: getOriginId(record) },
      ]),
    );
  }
  function mapIds(ids: string[], copies: Map<string, { id: string }>): string[] {
    return findByIds(ids, copies).map(({ id }) => id);
  }

  const cards = copyRecords(library.cards);
  const categories = copyRecords(library.categories);
  const lessons = copyRecords(library.lessons);
  for (const category of categories.values()) category.cardIds = mapIds(category.cardIds, cards);
  for (const lesson of lessons.values()) {
    lesson.categoryIds = mapIds(lesson.categoryIds, categories);
    lesson.excludedCardIds &&= mapIds(lesson.excludedCardIds, cards);
  }
  return {
    cards: [...cards.values()],
    categories: [...categories.values()],
    lessons: [...lessons.values()],
  };
}

/** Adds the records of `incoming`, and overwrites the stored ones that have the same ids. */
export function planLessonsImport(stored: Library, incoming: Library): ImportPlan {
  return {
    cards: classifyRecords(stored.cards, incoming.cards, isDifferentRecord),
    categories: classifyRecords(stored.categories, incoming.categories, isDifferentRecord),
    lessons: classifyRecords(stored.lessons, incoming.lessons, isDifferentRecord),
  };
}

function countNewerStoredRecords(library: Library, plan: ImportPlan): number {
  type Versioned = { id: string; updatedAt: string };
  return sumBy(['cards', 'categories', 'lessons'] as const, (type) => {
    const storedById = indexById<Versioned>(library[type]);
    const updatedRecords: Versioned[] = plan[type]?.updated ?? [];
    return updatedRecords.filter((incoming) => {
      const stored = storedById.get(incoming.id);
      return stored && Date.parse(stored.updatedAt) > Date.parse(incoming.updatedAt);
    }).length;
  });
}

function findCopiedLessons(storedLessons: Lesson[], addedLessons: Lesson[]): Lesson[] {
  const storedOriginIds = new Set(storedLessons.map(getOriginId));
  return addedLessons.filter((lesson) => storedOriginIds.has(getOriginId(lesson)));
}

export function previewReplace(data: AppData, incoming: Library): ReplacePreview {
  const plan = planLessonsImport(data, incoming);
  return {
    plan,
    newerStoredCount: countNewerStoredRecords(data, plan),
    newDraftLessons: findNewDraftLessons(data, applyImportPlan(data, plan)),
    copiedLessons: findCopiedLessons(data.lessons, plan.lessons?.added ?? []),
  };
}
