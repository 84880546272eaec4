import { type Directory, type File, FileMode } from 'expo-file-system';

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Uses a handle, because `File.slice` loads the whole file. */
export function readByteRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
