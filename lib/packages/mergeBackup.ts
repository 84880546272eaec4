import pickBy from 'lodash/pickBy';

import type { Session } from '@/lib/results/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { DEFAULT_SETTINGS, type Preferences } from '@/lib/settings/settings';
import type { AppData } from '@/lib/storage/appData';

import { classifyRecords, isOlderRecord, type ImportPlan } from './importPlan';
import type { BackupContent } from './packageContent';

type SessionTimes = Pick<Session, 'startedAt' | 'endedAt' | 'updatedAt'>;

function getSessionUpdateTime({ startedAt, endedAt, updatedAt }: SessionTimes): number {
  return Date.parse(updatedAt ?? endedAt ?? startedAt);
}

function isOlderSession(stored: SessionTimes, incoming: SessionTimes): boolean {
  return getSessionUpdateTime(stored) < getSessionUpdateTime(incoming);
}

/** Settings have no `updatedAt`, so one that was changed on this device counts as the newer. */
function selectRestoredSettings(
  { settings, students }: AppData,
  incoming: Partial<Preferences>,
): Partial<Preferences> {
  return pickBy(incoming, (value, key) => {
    const name = key as keyof Preferences;
    // Without an `activeStudentId`, a device that has students plays as its first one.
    if (name === 'activeStudentId') return students.length === 0;
    return settings[name] === DEFAULT_SETTINGS[name] && settings[name] !== value;
  });
}

/** Merges by id and deletes nothing. Of two versions of a record, the later `updatedAt` wins. */
export function planBackupRestore(
  data: AppData,
  summaries: readonly SessionSummary[],
  backup: BackupContent,
): ImportPlan {
  return {
    cards: classifyRecords(data.cards, backup.cards, isOlderRecord),
    categories: classifyRecords(data.categories, backup.categories, isOlderRecord),
    lessons: classifyRecords(data.lessons, backup.lessons, isOlderRecord),
    students: classifyRecords(data.students, backup.students, isOlderRecord),
    sessions: classifyRecords(summaries, backup.sessions, isOlderSession),
    settings: selectRestoredSettings(data, backup.settings),
  };
}
