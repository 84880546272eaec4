import type { Library } from '@/lib/library/schemas';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings';
import type { Student } from '@/lib/students/schemas';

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
