import { FileMode } from 'expo-file-system';
import once from 'lodash/once';

import type { FileExporter, OutputFile } from '../fileTransfer';
import { saveToPickedDirectory } from './saveToPickedDirectory';
import { shareFile } from './shareFile';
import {
  allocateTemporaryFile,
  deleteStaleTemporaryFiles,
  deleteTemporaryFile,
} from './temporaryFiles';

async function createFile(fileName: string, mimeType: string): Promise<OutputFile> {
  await deleteStaleTemporaryFiles();
  const file = allocateTemporaryFile(fileName);
  file.create();
  // On iOS, `File.write` with `append` raises an Objective-C exception when the disk is full.
  const handle = file.open(FileMode.WriteOnly);
  const closeHandle = once(() => handle.close());
  const encoder = new TextEncoder();

  return {
    async appendText(text) {
      handle.writeBytes(encoder.encode(typeof text === 'string' ? text : await text.text()));
    },
    async deliverFile(destination) {
      closeHandle();
      // A shared file stays until it is stale, because the receiving app reads it later.
      if (destination === 'shareSheet') return shareFile(file, mimeType);
      return saveToPickedDirectory(file).finally(() => deleteTemporaryFile(file));
    },
    async discardFile() {
      closeHandle();
      deleteTemporaryFile(file);
    },
  };
}

export function createFileExporter(): FileExporter {
  return { destinations: ['shareSheet', 'directory'], createFile };
}
