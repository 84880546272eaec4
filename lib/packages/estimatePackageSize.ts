import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { mapInBatches } from '@/lib/storage/mapInBatches';

import type { ExportContent } from './exportContent';
import { BASE64_CHARACTERS_PER_BYTE, listMediaPaths } from './packageMedia';

const TYPICAL_SESSION_BYTES = 800;
const TYPICAL_ATTEMPT_BYTES = 400;

function estimateRecordBytes(content: ExportContent): number {
  if (content.packageType === 'lessons') return JSON.stringify(content).length;
  const { sessions, ...otherFields } = content;
  const sessionBytes = sumBy(
    sessions,
    ({ answeredCount }) => TYPICAL_SESSION_BYTES + answeredCount * TYPICAL_ATTEMPT_BYTES,
  );
  return JSON.stringify(otherFields).length + sessionBytes;
}

/** Resolves to the approximate size in bytes, without reading any media or session file. */
export async function estimatePackageSize(
  content: ExportContent,
  getSizeBytes: (path: string) => Promise<number | null>,
): Promise<number> {
  const mediaSizesBytes = await mapInBatches(listMediaPaths(content), getSizeBytes);
  return Math.round(
    estimateRecordBytes(content) + sum(mediaSizesBytes) * BASE64_CHARACTERS_PER_BYTE,
  );
}
