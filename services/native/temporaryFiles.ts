import { Directory, File, Paths } from 'expo-file-system';
import uniqueId from 'lodash/uniqueId';

import { DAY_MS } from '@/constants/time';

import { deleteIfExists } from './fileOperations';

/** The app that receives a shared file may read it long after the share sheet has closed. */
const MAX_AGE_MS = DAY_MS;

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Returns a file that does not exist yet, in a new cache directory named by its creation time. */
export function allocateTemporaryFile(fileName: string): File {
  const directory = new Directory(getRootDirectory(), uniqueId(`${Date.now()}-`));
  directory.create({ intermediates: true });
  // Expo leaves characters such as `[` unescaped in a path segment, and java.net.URI rejects them.
  return new File(directory.uri + encodeURIComponent(fileName));
}

export function deleteTemporaryFile(file: File): void {
  deleteIfExists(file.parentDirectory);
}

export async function deleteStaleTemporaryFiles(): Promise<void> {
  const rootDirectory = getRootDirectory();
  if (!rootDirectory.exists) return;
  for (const directory of rootDirectory.list()) {
    const ageMs = Date.now() - Number.parseInt(directory.name, 10);
    if (ageMs > MAX_AGE_MS) directory.delete();
  }
}
