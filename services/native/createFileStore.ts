import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import uniqueId from 'lodash/uniqueId';

import type { FileStore } from '../storage';
import { deleteIfExists } from './fileOperations';

const STAGING_DIRECTORY = 'staging';
/** Replaces `/` in the name of a complete staged file, which is the path of its target. */
const STAGED_PATH_SEPARATOR = '~';

/** Moves complete staged files to their targets and deletes partial ones. */
function recoverInterruptedWrites(): void {
  const stagingDirectory = new Directory(Paths.document, STAGING_DIRECTORY);
  stagingDirectory.create({ idempotent: true });
  for (const file of stagingDirectory.list()) {
    if (file.name.includes(STAGED_PATH_SEPARATOR)) {
      const target = new File(Paths.document, ...file.name.split(STAGED_PATH_SEPARATOR));
      file.moveSync(target, { overwrite: true });
    } else {
      file.delete();
    }
  }
}

export function createFileStore(): FileStore {
  // Valid for this launch only: iOS moves the document directory when the app is updated.
  const documentUri = Paths.document.uri;
  let isRecovered = false;

  function resolveUri(path: string): string {
    if (!isRecovered) recoverInterruptedWrites();
    isRecovered = true;
    return documentUri + path;
  }

  function getFile(path: string): File {
    return new File(resolveUri(path));
  }

  async function readFile<T>(
    path: string,
    readContent: (file: File) => T | Promise<T>,
  ): Promise<T | null> {
    const file = getFile(path);
    return file.exists ? readContent(file) : null;
  }

  async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
    const target = getFile(path);
    const partialPath = `${STAGING_DIRECTORY}/${uniqueId('partial-')}`;
    const stagedPath = `${STAGING_DIRECTORY}/${path.replace('/', STAGED_PATH_SEPARATOR)}`;
    const file = getFile(partialPath);
    try {
      file.write(content);
      if (target.exists) {
        // An overwriting move deletes its target first. Naming the file after the target lets the
        // next launch finish a move that stopped there. No read can run between synchronous moves.
        file.moveSync(getFile(stagedPath), { overwrite: true });
        file.moveSync(target, { overwrite: true });
      } else {
        target.parentDirectory.create({ idempotent: true });
        await file.move(target, { overwrite: true });
      }
    } catch (error) {
      deleteIfExists(getFile(partialPath));
      // Once the target has been deleted, the staged file is the only copy and must stay.
      if (target.exists) deleteIfExists(getFile(stagedPath));
      throw error;
    }
  }

  return {
    readText: (path) => readFile(path, (file) => file.text()),
    readBase64: (path) => readFile(path, (file) => file.base64()),
    getSizeBytes: (path) => readFile(path, (file) => file.size),
    loadUri: (path) => readFile(path, () => documentUri + path),
    getCachedUri: (path) => documentUri + path,
    writeText: writeFile,
    writeBytes: writeFile,
    deleteFile: async (path) => deleteIfExists(getFile(path)),
    async listFiles(directory) {
      const uri = resolveUri(directory);
      // `Directory.list` and `Directory.info` block the JavaScript thread to inspect every file.
      const names = new Directory(uri).exists ? await readDirectoryAsync(uri) : [];
      return names.map((name) => `${directory}/${name}`);
    },
  };
}
