import type { Session } from '@/lib/results/schemas';
import type { SettingChange } from '@/lib/settings/settingChanges';

import type { AppData } from './appData';

/** What the last edit replaced. */
export interface UndoEntry {
  /** Translated text that names the edit in the Undo bar. Without it, the bar is hidden. */
  message?: string;
  /** Present only for an import, whose entry is stored and outlasts the bar. */
  importedAt?: string;
  /** Undo restores its records. It reverts only `settingChanges`, so never the PIN or the mode. */
  data: AppData;
  settingChanges: SettingChange[];
  /** The previous versions of the sessions that the edit replaced or deleted. */
  sessions: Session[];
  savedSessionIds: string[];
}
