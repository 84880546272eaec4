import { detectImageFormat, SIGNATURE_LENGTH_BYTES } from '@/lib/images/detectImageFormat';
import type { InputFile } from '@/services/fileTransfer';

const JSON_OBJECT_START = /^(\xef\xbb\xbf)?\s*\{/;

/** Returns the kind of the first recognized file. An unreadable file counts as unrecognized. */
export async function classifyFiles(
  files: readonly InputFile[],
): Promise<'images' | 'packages' | undefined> {
  for (const file of files) {
    const header = await file.readBytes(0, SIGNATURE_LENGTH_BYTES).catch(() => new Uint8Array());
    if (detectImageFormat(header)) return 'images';
    if (JSON_OBJECT_START.test(String.fromCharCode(...header))) return 'packages';
  }
  return undefined;
}
