import type { Library } from '@/lib/library/schemas';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';
import type { Student } from '@/lib/students/schemas';

import { isObject, isRecordArray } from './storedValue';

/** The collections that are read at start-up. Each field is stored under a key of its name. */
export interface AppData extends Library {
  students: Student[];
  settings: Settings;
}

export const EMPTY_APP_DATA: AppData = {
  cards: [],
  categories: [],
  lessons: [],
  students: [],
  settings: DEFAULT_SETTINGS,
};

export type CollectionKey = keyof AppData;

/** In dependency order: a collection refers only to records of the collections before it. */
export const COLLECTION_KEYS: readonly CollectionKey[] = [
  'cards',
  'categories',
  'lessons',
  'students',
  'settings',
];

/** Compares by reference, so an update must reuse the collections that it does not change. */
export function findChangedKeys(previous: AppData, next: AppData): CollectionKey[] {
  return COLLECTION_KEYS.filter((key) => previous[key] !== next[key]);
}

export function hasCollectionShape(key: CollectionKey, data: unknown): boolean {
  return key === 'settings' ? isObject(data) && typeof data.mode === 'string' : isRecordArray(data);
}

/** Records `changedAt` as the time of the oldest change that is in no backup, unless one is set. */
export function markBackupOutdated(data: AppData, changedAt: Date): AppData {
  if (data.settings.backupOutdatedAt) return data;
  return { ...data, settings: { ...data.settings, backupOutdatedAt: changedAt.toISOString() } };
}
