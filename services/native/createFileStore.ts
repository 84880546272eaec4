import { Directory, File, Paths } from 'expo-file-system';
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
    const file = getFile(partialPath);
    try {
      file.write(content);
      if (target.exists) {
        // An overwriting move deletes its target first. Naming the file after the target lets the
        // next launch finish a move that stopped there. No read can run between synchronous moves.
        const stagedName = path.replace('/', STAGED_PATH_SEPARATOR);
        file.moveSync(getFile(`${STAGING_DIRECTORY}/${stagedName}`), { overwrite: true });
        file.moveSync(target, { overwrite: true });
      } else {
        target.parentDirectory.create({ idempotent: true });
        await file.move(target, { overwrite: true });
      }
    } catch (error) {
      deleteIfExists(getFile(partialPath));
      throw error;
    }
  }

  return {
    readText: (path) => readFile(path, (file) => file.text()),
    readBytes: (path) => readFile(path, (file) => file.bytes()),
    readBase64: (path) => readFile(path, (file) => file.base64()),
    getSizeBytes: (path) => readFile(path, (file) => file.size),
    loadUri: (path) => readFile(path, () => documentUri + path),
    getCachedUri: (path) => documentUri + path,
    writeText: writeFile,
    writeBytes: writeFile,
    deleteFile: async (path) => deleteIfExists(getFile(path)),
    async listFiles(directory) {
      // `list` would create a native object for each of thousands of files.
      const { files: names } = new Directory(resolveUri(directory)).info();
      return (names ?? []).map((name) => `${directory}/${name}`);
    },
  };
}
