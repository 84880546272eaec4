import { getImagePath } from '@/lib/storage/filePaths';
import type { FileStore } from '@/services/storage';

/** Reads the records' images as data URIs, by `imageHash`. A missing file has no entry. */
export async function readImageDataUris(
  fileStore: FileStore,
  records: readonly { imageHash?: string }[],
): Promise<Map<string, string>> {
  const urisByHash = new Map<string, string>();
  for (const { imageHash } of records) {
    if (imageHash === undefined || urisByHash.has(imageHash)) continue;
    const base64 = await fileStore.readBase64(getImagePath(imageHash));
    if (base64 !== null) urisByHash.set(imageHash, `data:image/jpeg;base64,${base64}`);
  }
  return urisByHash;
}
