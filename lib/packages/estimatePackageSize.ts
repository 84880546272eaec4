import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { mapInBatches } from '@/lib/storage/mapInBatches';

import type { ExportContent } from './exportContent';
import { listMediaPaths } from './packageMedia';

const BASE64_EXPANSION = 4 / 3;
const TYPICAL_SESSION_BYTES = 800;
const TYPICAL_ATTEMPT_BYTES = 400;

function estimateRecordBytes(content: ExportContent): number {
  const { sessions = [], ...otherFields } = { sessions: undefined, ...content };
  const attemptCount = sumBy(sessions, (session) => session.answeredCount);
  const sessionBytes =
    sessions.length * TYPICAL_SESSION_BYTES + attemptCount * TYPICAL_ATTEMPT_BYTES;
  return JSON.stringify(otherFields).length + sessionBytes;
}

/** Resolves to the approximate size in bytes, without reading any media or session file. */
export async function estimatePackageSize(
  content: ExportContent,
  getSizeBytes: (path: string) => Promise<number | null>,
): Promise<number> {
  const mediaSizes = await mapInBatches(listMediaPaths(content), getSizeBytes);
  return Math.round(estimateRecordBytes(content) + sum(mediaSizes) * BASE64_EXPANSION);
}
