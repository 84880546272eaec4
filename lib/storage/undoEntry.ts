import type { Session } from '@/lib/results/schemas';

import type { AppData } from './appData';

/** What the last edit replaced. */
export interface UndoEntry {
  /** Translated text that names the edit in the Undo bar. Without it, the bar is hidden. */
  message?: string;
  /** Present only for an import, whose entry is stored and outlasts the bar. */
  importedAt?: string;
  data: AppData;
  settingsAfterEdit: AppData['settings'];
  /** The previous versions of the sessions that the edit replaced or deleted. */
  sessions: Session[];
  savedSessionIds: string[];
}
