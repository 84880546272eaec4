import isEmpty from 'lodash/isEmpty';

import { indexById } from '@/lib/library/indexById';
import type { Card, Category, Lesson } from '@/lib/library/schemas';
import type { Session } from '@/lib/results/schemas';
import type { Preferences } from '@/lib/settings/settings';
import type { AppData } from '@/lib/storage/appData';
import type { Student } from '@/lib/students/schemas';

/** The incoming records of one collection, by their effect on the stored ones. */
export interface RecordChanges<Item> {
  added: Item[];
  updated: Item[];
  skipped: Item[];
}

/** Everything that an import writes. The preview, the commit and the report all read it. */
export interface ImportPlan {
  lessons?: RecordChanges<Lesson>;
  categories?: RecordChanges<Category>;
  cards?: RecordChanges<Card>;
  students?: RecordChanges<Student>;
  sessions?: RecordChanges<Session>;
  /** Only the settings that change. */
  settings?: Partial<Preferences>;
}

export const RECORD_TYPES = ['lessons', 'categories', 'cards', 'students', 'sessions'] as const;

export type RecordCounts = Partial<Record<(typeof RECORD_TYPES)[number], number>>;

export interface VersionedRecord {
  id: string;
  updatedAt: string;
}

export function isOlderRecord(record: VersionedRecord, other: VersionedRecord): boolean {
  return Date.parse(record.updatedAt) < Date.parse(other.updatedAt);
}

export function classifyRecords<Stored extends { id: string }, Item extends { id: string }>(
  storedRecords: readonly Stored[],
  incomingRecords: readonly Item[],
  canReplace: (stored: Stored, incoming: Item) => boolean,
): RecordChanges<Item> {
  const storedById = indexById(storedRecords);
  const changes: RecordChanges<Item> = { added: [], updated: [], skipped: [] };
  for (const incoming of incomingRecords) {
    const stored = storedById.get(incoming.id);
    if (!stored) changes.added.push(incoming);
    else if (canReplace(stored, incoming)) changes.updated.push(incoming);
    else changes.skipped.push(incoming);
  }
  return changes;
}

export function countChanges(plan: ImportPlan, change: keyof RecordChanges<unknown>): RecordCounts {
  return Object.fromEntries(RECORD_TYPES.map((type) => [type, plan[type]?.[change].length ?? 0]));
}

export function listWrittenRecords<Item>(changes: RecordChanges<Item> | undefined): Item[] {
  return changes ? [...changes.updated, ...changes.added] : [];
}

export function hasSettingsChanges(plan: ImportPlan): boolean {
  return !isEmpty(plan.settings);
}

export function hasChanges(plan: ImportPlan): boolean {
  return (
    hasSettingsChanges(plan) ||
    RECORD_TYPES.some((type) => listWrittenRecords<unknown>(plan[type]).length > 0)
  );
}

/** An updated record keeps its index. Returns `records` itself when nothing is written. */
function applyChanges<Item extends { id: string }>(
  records: Item[],
  changes: RecordChanges<Item> | undefined,
): Item[] {
  const writtenRecords = listWrittenRecords(changes);
  if (writtenRecords.length === 0) return records;
  return [...indexById([...records, ...writtenRecords]).values()];
}

/** Applies everything but `plan.sessions`, which are not part of `AppData`. */
export function applyImportPlan(data: AppData, plan: ImportPlan): AppData {
  return {
    cards: applyChanges(data.cards, plan.cards),
    categories: applyChanges(data.categories, plan.categories),
    lessons: applyChanges(data.lessons, plan.lessons),
    students: applyChanges(data.students, plan.students),
    settings: hasSettingsChanges(plan) ? { ...data.settings, ...plan.settings } : data.settings,
  };
}
