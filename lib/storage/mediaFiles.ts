import type { AppData } from './appData';
import { AUDIO_DIRECTORY, getAudioPath, getImagePath, IMAGE_DIRECTORY } from './filePaths';
import { listMediaOwners } from './listMediaOwners';
import { mapInBatches } from './mapInBatches';
import { listCollectionRecoveryKeys } from './recoveryKeys';
import { readSnapshots } from './snapshots';
import type { Stores } from './stores';

export function collectReferencedPaths(datasets: AppData[]): Set<string> {
  const paths = new Set<string>();
  for (const { imageHash, audioHash } of datasets.flatMap(listMediaOwners)) {
    if (imageHash) paths.add(getImagePath(imageHash));
    if (audioHash) paths.add(getAudioPath(audioHash));
  }
  return paths;
}

/** Returns the members of `paths` that no record in `datasets` refers to. */
export function findUnreferencedPaths(paths: Iterable<string>, datasets: AppData[]): string[] {
  const referencedPaths = collectReferencedPaths(datasets);
  return [...paths].filter((path) => !referencedPaths.has(path));
}

/** `path` contains the hash of `bytes`, so an existing file of the same size is not rewritten. */
export async function writeMediaFile(
  stores: Stores,
  path: string,
  bytes: Uint8Array,
): Promise<{ isNewFile: boolean }> {
  const storedSizeBytes = await stores.fileStore.getSizeBytes(path);
  if (storedSizeBytes !== bytes.length) await stores.fileStore.writeBytes(path, bytes);
  return { isNewFile: storedSizeBytes === null };
}

export async function deleteFiles(stores: Stores, paths: readonly string[]): Promise<void> {
  await mapInBatches(paths, (path) => stores.fileStore.deleteFile(path));
}

/**
 * Deletes the images and clips that neither `datasets` nor a snapshot refers to. Deletes nothing
 * while a collection has a recovery key, because the references in its text are unknown.
 */
export async function deleteUnreferencedMedia(
  stores: Stores,
  datasets: AppData[],
  isPathRetained: (path: string) => boolean,
): Promise<void> {
  if ((await listCollectionRecoveryKeys(stores)).length > 0) return;
  const paths = [
    ...(await stores.fileStore.listFiles(IMAGE_DIRECTORY)),
    ...(await stores.fileStore.listFiles(AUDIO_DIRECTORY)),
  ];
  const candidates = findUnreferencedPaths(paths, datasets).filter((path) => !isPathRetained(path));
  if (candidates.length === 0) return;
  await deleteFiles(stores, findUnreferencedPaths(candidates, await readSnapshots(stores)));
}
