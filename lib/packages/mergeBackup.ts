import pickBy from 'lodash/pickBy';

import type { Session } from '@/lib/results/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { DEFAULT_SETTINGS, type Preferences } from '@/lib/settings/settings';
import type { AppData } from '@/lib/storage/appData';

import { classifyRecords, type ImportPlan } from './importPlan';
import type { BackupContent } from './packageContent';

type SessionTimes = Pick<Session, 'startedAt' | 'endedAt' | 'updatedAt'>;

function isOlderRecord(stored: { updatedAt: string }, incoming: { updatedAt: string }): boolean {
  return Date.parse(stored.updatedAt) < Date.parse(incoming.updatedAt);
}

function getSessionUpdateTime({ startedAt, endedAt, updatedAt }: SessionTimes): number {
  return Date.parse(updatedAt ?? endedAt ?? startedAt);
}

function isOlderSession(stored: SessionTimes, incoming: SessionTimes): boolean {
  return getSessionUpdateTime(stored) < getSessionUpdateTime(incoming);
}

/** Merges by id and deletes nothing. Of two versions of a record, the later `updatedAt` wins. */
export function planBackupRestore(
  data: AppData,
  summaries: readonly SessionSummary[],
  backup: BackupContent,
): ImportPlan {
  // Settings have no `updatedAt`, so one that was changed on this device counts as the newer.
  const hasDefaultValue = (name: keyof Preferences): boolean =>
    data.settings[name] === DEFAULT_SETTINGS[name];
  return {
    cards: classifyRecords(data.cards, backup.cards, isOlderRecord),
    categories: classifyRecords(data.categories, backup.categories, isOlderRecord),
    lessons: classifyRecords(data.lessons, backup.lessons, isOlderRecord),
    students: classifyRecords(data.students, backup.students, isOlderRecord),
    sessions: classifyRecords(summaries, backup.sessions, isOlderSession),
    settings: pickBy(backup.settings, (_value, name) => hasDefaultValue(name as keyof Preferences)),
  };
}
