import sumBy from 'lodash/sumBy';

import { countBytes } from '@/lib/storage/storedValue';
import type { TextPart } from '@/services/fileTransfer';

import type { ExportContent } from './exportContent';
import { FORMAT_VERSION, type ProgressReporter } from './packageContent';
import { assertEntryLength, assertPackageSize } from './packageLimits';
import { listPackageSections, type PackageSources } from './packageSections';

interface SerializeOptions extends PackageSources {
  exportedAt: Date;
  appendText: (text: TextPart) => Promise<void>;
  reportProgress: ProgressReporter;
}

/** Returns the start of the root object. `packageType` is first, so a large backup is recognized. */
function serializeHeader(content: ExportContent, exportedAt: Date): string {
  const header = {
    packageType: content.packageType,
    formatVersion: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    studentName: content.packageType === 'results' ? content.studentName : undefined,
    settings: content.packageType === 'backup' ? content.settings : undefined,
  };
  return JSON.stringify(header).slice(0, -'}'.length);
}

/** Each part costs a write, so adjacent strings become one. */
function joinAdjacentStrings(parts: readonly TextPart[]): TextPart[] {
  const joinedParts: TextPart[] = [];
  let text = '';
  for (const part of parts) {
    if (typeof part === 'string') {
      text += part;
    } else {
      joinedParts.push(text, part);
      text = '';
    }
  }
  return [...joinedParts, text];
}

/** Writes `content` in parts. Rejects with a `PackageError` at any limit that import enforces. */
export async function serializePackage(
  content: ExportContent,
  options: SerializeOptions,
): Promise<void> {
  const sections = listPackageSections(content, options);
  const batchCount = sumBy(sections, (section) => section.batchLoaders.length);
  let writtenBatchCount = 0;
  let writtenBytes = 0;

  async function writeParts(parts: readonly TextPart[], sizeBytes: number): Promise<void> {
    writtenBytes += sizeBytes;
    assertPackageSize(writtenBytes, content.packageType);
    for (const part of joinAdjacentStrings(parts)) await options.appendText(part);
  }

  function writeText(text: string): Promise<void> {
    return writeParts([text], countBytes(text));
  }

  await writeText(serializeHeader(content, options.exportedAt));
  for (const { field, brackets, batchLoaders } of sections) {
    await writeText(`,"${field}":${brackets.charAt(0)}`);
    let separator = '';
    for (const loadMembers of batchLoaders) {
      const batchParts: TextPart[] = [];
      let batchBytes = 0;
      for (const { parts, sizeBytes } of await loadMembers()) {
        assertEntryLength(sizeBytes);
        batchParts.push(separator, ...parts);
        batchBytes += separator.length + sizeBytes;
        separator = ',';
      }
      await writeParts(batchParts, batchBytes);
      writtenBatchCount += 1;
      await options.reportProgress(writtenBatchCount / batchCount);
    }
    await writeText(brackets.charAt(1));
  }
  await writeText('}');
}
