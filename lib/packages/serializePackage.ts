import sumBy from 'lodash/sumBy';

import { countBytes } from '@/lib/storage/storedValue';

import type { ExportContent } from './exportContent';
import { FORMAT_VERSION, type ProgressReporter } from './packageContent';
import { assertEntryLength, assertPackageSize } from './packageLimits';
import { listPackageSections, type PackageSources } from './packageSections';

interface SerializeOptions extends PackageSources {
  exportedAt: Date;
  appendText: (text: string) => Promise<void>;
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

/** Writes `content` in parts. Rejects with a `PackageError` at any limit that import enforces. */
export async function serializePackage(
  content: ExportContent,
  options: SerializeOptions,
): Promise<void> {
  const sections = listPackageSections(content, options);
  const batchCount = sumBy(sections, (section) => section.batchLoaders.length);
  let writtenBatchCount = 0;
  let writtenBytes = 0;

  async function writeText(text: string, sizeBytes = countBytes(text)): Promise<void> {
    writtenBytes += sizeBytes;
    assertPackageSize(writtenBytes, content.packageType);
    await options.appendText(text);
  }

  await writeText(serializeHeader(content, options.exportedAt));
  for (const { field, brackets, batchLoaders } of sections) {
    await writeText(`,"${field}":${brackets.charAt(0)}`);
    let separator = '';
    for (const loadMembers of batchLoaders) {
      let batchText = '';
      let batchBytes = 0;
      for (const { text, sizeBytes } of await loadMembers()) {
        assertEntryLength(sizeBytes);
        batchText += separator + text;
        batchBytes += separator.length + sizeBytes;
        separator = ',';
      }
      await writeText(batchText, batchBytes);
      writtenBatchCount += 1;
      await options.reportProgress(writtenBatchCount / batchCount);
    }
    await writeText(brackets.charAt(1));
  }
  await writeText('}');
}
