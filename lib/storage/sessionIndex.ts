import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { MAX_VALUE_BYTES } from '@/constants/limits';
import { indexById } from '@/lib/library/indexById';
import type { Session } from '@/lib/results/schemas';
import { summarizeSession, type SessionSummary } from '@/lib/results/summarizeSession';

import { getSessionPath, SESSION_DIRECTORY } from './filePaths';
import { partitionSessionFiles, readSessionFiles } from './sessionFiles';
import { countBytes, decodeValue, encodeValue, isRecordArray } from './storedValue';
import { listJsonFileNames, type Stores } from './stores';
import type { Write } from './transaction';

const MONTH_KEY_PREFIX = 'sessions:';

export interface SessionChanges {
  saved: readonly Session[];
  /** The stored summaries of the sessions that are deleted or that `saved` replaces. */
  removed: readonly SessionSummary[];
}

interface SessionIndex {
  summaries: SessionSummary[];
  /** Session files that have no summary and cannot be read. */
  unreadableIds: string[];
  /** The writes that make the stored index equal `summaries`. Empty when it is intact. */
  repairWrites: Write[];
}

interface StoredSummaries {
  keys: string[];
  summaries: SessionSummary[];
  hasInvalidValue: boolean;
}

function getMonthKey(session: { startedAt: string }): string {
  return MONTH_KEY_PREFIX + session.startedAt.slice(0, 'YYYY-MM'.length);
}

async function readSummaries(stores: Stores, keyPrefixes: string[]): Promise<StoredSummaries> {
  const allKeys = await stores.keyValueStore.listKeys();
  const keys = allKeys.filter((key) => keyPrefixes.some((prefix) => key.startsWith(prefix)));
  const texts = await Promise.all(keys.map((key) => stores.keyValueStore.getItem(key)));
  const values = texts.map((text) => decodeValue<SessionSummary[]>(text, isRecordArray));
  return {
    keys,
    summaries: values.flatMap((value) => (value.status === 'valid' ? value.data : [])),
    hasInvalidValue: values.some((value) => value.status !== 'valid'),
  };
}

function splitByValueLimit(summaries: SessionSummary[]): SessionSummary[][] {
  if (summaries.length === 1 || countBytes(encodeValue(summaries)) <= MAX_VALUE_BYTES) {
    return [summaries];
  }
  const middleIndex = Math.floor(summaries.length / 2);
  return [summaries.slice(0, middleIndex), summaries.slice(middleIndex)].flatMap(splitByValueLimit);
}

/** Replaces the values of `storedKeys`. A month over the value limit continues in `<key>:1`. */
function planIndexWrites(storedKeys: string[], summaries: SessionSummary[]): Write[] {
  const dataByKey = new Map<string, SessionSummary[] | null>(storedKeys.map((key) => [key, null]));
  for (const [monthKey, monthSummaries] of Object.entries(groupBy(summaries, getMonthKey))) {
    splitByValueLimit(monthSummaries).forEach((shard, index) => {
      dataByKey.set(index === 0 ? monthKey : `${monthKey}:${index}`, shard);
    });
  }
  return [...dataByKey].map(([key, data]) => ({ key, data }));
}

export function sortNewestFirst<Item extends Pick<Session, 'id' | 'startedAt'>>(
  sessions: readonly Item[],
): Item[] {
  return sortBy(sessions, ({ startedAt }) => -Date.parse(startedAt), 'id');
}

export function applySessionChanges(
  summaries: readonly SessionSummary[],
  { saved, removed }: SessionChanges,
): SessionSummary[] {
  const summariesById = indexById(summaries);
  for (const { id } of removed) summariesById.delete(id);
  for (const session of saved) summariesById.set(session.id, summarizeSession(session));
  return [...summariesById.values()];
}

/** Resolves to the file and index writes for `changes`. Reads only the months that they touch. */
export async function planSessionWrites(stores: Stores, changes: SessionChanges): Promise<Write[]> {
  const { saved, removed } = changes;
  const monthKeys = new Set([...saved, ...removed].map(getMonthKey));
  const stored = await readSummaries(stores, [...monthKeys]);

  const dataById = new Map<string, Session | null>(removed.map(({ id }) => [id, null]));
  for (const session of saved) dataById.set(session.id, session);
  return [
    ...[...dataById].map(([id, data]) => ({ path: getSessionPath(id), data })),
    ...planIndexWrites(stored.keys, applySessionChanges(stored.summaries, changes)),
  ];
}

/**
 * Reads all summaries, in no particular order, and adds one for each session file that has none.
 * The files are always listed, because iOS drops a key without a trace after one failed read.
 */
export async function readSessionIndex(stores: Stores): Promise<SessionIndex> {
  const [stored, fileIds] = await Promise.all([
    readSummaries(stores, [MONTH_KEY_PREFIX]),
    listJsonFileNames(stores, SESSION_DIRECTORY),
  ]);
  const indexedIds = new Set(stored.summaries.map((summary) => summary.id));
  const unindexedIds = fileIds.filter((id) => !indexedIds.has(id));
  const files = await readSessionFiles(stores, unindexedIds);
  const { sessions, unreadableIds } = partitionSessionFiles(files);

  const summaries = [...stored.summaries, ...sessions.map(summarizeSession)];
  const isIntact = sessions.length === 0 && !stored.hasInvalidValue;
  const repairWrites = isIntact ? [] : planIndexWrites(stored.keys, summaries);
  return { summaries, unreadableIds, repairWrites };
}
