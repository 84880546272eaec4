import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import { indexById } from '@/lib/library/indexById';
import type { Session } from '@/lib/results/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import { getImagePath } from '@/lib/storage/filePaths';
import { countBytes } from '@/lib/storage/storedValue';
import type { TextPart } from '@/services/fileTransfer';

import type { ExportContent } from './exportContent';
import { assertRecordCount } from './packageLimits';
import { listMediaFiles, MEDIA_BATCH_SIZE, MEDIA_FIELDS, type MediaField } from './packageMedia';

/** Members per write. Each size keeps a typical write near 1 MB. */
const RECORD_BATCH_SIZE = 2000;
const SESSION_BATCH_SIZE = 100;

export interface PackageSources {
  /** Resolves to null for a file that is missing or unreadable. */
  readBase64: (path: string) => Promise<TextPart | null>;
  /** Resolves to the sessions that can be read. */
  readSessions: (ids: string[]) => Promise<Session[]>;
}

/** The JSON text of one array item or object property. */
interface Member {
  parts: TextPart[];
  sizeBytes: number;
}

/** A top-level array or object, whose members are loaded one batch at a time. */
interface PackageSection {
  field: string;
  brackets: '[]' | '{}';
  batchLoaders: (() => Promise<Member[]>)[];
}

export function getAsciiSizeBytes(part: TextPart): number {
  return typeof part === 'string' ? part.length : part.size;
}

function createSection<Item>(
  field: string,
  brackets: PackageSection['brackets'],
  items: readonly Item[],
  batchSize: number,
  loadMembers: (batch: Item[]) => Promise<Member[]>,
): PackageSection {
  assertRecordCount(items.length, field);
  const batchLoaders = chunk(items, batchSize).map((batch) => () => loadMembers(batch));
  return { field, brackets, batchLoaders };
}

function serializeRecord<Item extends { id: string; imageHash?: string }>(record: Item): Member {
  const imagePath = record.imageHash && getImagePath(record.imageHash);
  const text = JSON.stringify({ ...record, imagePath });
  return { parts: [text], sizeBytes: countBytes(text) };
}

function createRecordSection(field: string, records: readonly { id: string }[]): PackageSection {
  return createSection(field, '[]', records, RECORD_BATCH_SIZE, async (batch) =>
    batch.map(serializeRecord),
  );
}

function createSessionSection(
  summaries: SessionSummary[],
  sources: PackageSources,
): PackageSection {
  return createSection('sessions', '[]', summaries, SESSION_BATCH_SIZE, async (batch) => {
    const sessionsById = indexById(await sources.readSessions(batch.map(({ id }) => id)));
    return batch.flatMap(({ id, studentName, note }) => {
      const session = sessionsById.get(id);
      return session ? [serializeRecord({ ...session, studentName, note })] : [];
    });
  });
}

function createMediaSection(
  field: MediaField,
  content: ExportContent,
  sources: PackageSources,
): PackageSection {
  const files = listMediaFiles(content, field);
  return createSection(field, '{}', files, MEDIA_BATCH_SIZE, async (batch) => {
    const members = batch.map(async ({ hash, path }) => {
      const base64 = await sources.readBase64(path);
      if (!base64) return [];
      // Hashes and base64 are ASCII and need no escaping, so the text is not scanned.
      const parts = [`"${hash}":"`, base64, '"'];
      return [{ parts, sizeBytes: sumBy(parts, getAsciiSizeBytes) }];
    });
    return (await Promise.all(members)).flat();
  });
}

export function listPackageSections(
  content: ExportContent,
  sources: PackageSources,
): PackageSection[] {
  if (content.packageType === 'results') return [createSessionSection(content.sessions, sources)];
  const sections = [
    createRecordSection('cards', content.cards),
    createRecordSection('categories', content.categories),
    createRecordSection('lessons', content.lessons),
  ];
  if (content.packageType === 'backup') {
    sections.push(createRecordSection('students', content.students));
    sections.push(createSessionSection(content.sessions, sources));
  }
  return [...sections, ...MEDIA_FIELDS.map((field) => createMediaSection(field, content, sources))];
}
