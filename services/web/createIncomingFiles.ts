import type { IncomingFiles, InputFile } from '../fileTransfer';
import { createIncomingFileQueue } from '../shared/createIncomingFileQueue';
import { createInputFile } from './createInputFile';
import { isTextField } from './isTextField';
import { readDroppedFiles } from './readDroppedFiles';

declare global {
  interface Window {
    /** The File Handling API, which Chromium provides to an installed app. */
    launchQueue?: {
      setConsumer(consumer: (launch: { files: FileSystemFileHandle[] }) => void): void;
    };
  }
}

type FilesReceiver = (files: Promise<InputFile[]>) => void;

function listenForDrops(receiveFiles: FilesReceiver): void {
  // The browser would present a dragged card image as a dropped file.
  window.addEventListener('dragstart', (event) => {
    if (event.target instanceof HTMLImageElement) event.preventDefault();
  });
  window.addEventListener('dragover', (event) => {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  });
  window.addEventListener('drop', (event) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    receiveFiles(readDroppedFiles(event.dataTransfer));
  });
}

function listenForPastes(receiveFiles: FilesReceiver): void {
  window.addEventListener('paste', (event) => {
    const { clipboardData, target } = event;
    if (!clipboardData?.files.length) return;
    // Office applications put an image of the selection beside copied text.
    if (isTextField(target) && clipboardData.types.includes('text/plain')) return;
    event.preventDefault();
    receiveFiles(Promise.resolve(Array.from(clipboardData.files, createInputFile)));
  });
}

function listenForLaunches(receiveFiles: FilesReceiver): void {
  window.launchQueue?.setConsumer(({ files: handles }) => {
    receiveFiles(Promise.all(handles.map((handle) => handle.getFile().then(createInputFile))));
  });
}

export function createIncomingFiles(): IncomingFiles {
  const queue = createIncomingFileQueue();

  function receiveFiles(pendingFiles: Promise<InputFile[]>): void {
    pendingFiles.then((files) => {
      if (files.length > 0) queue.emitFiles(files);
    }, queue.emitError);
  }

  listenForDrops(receiveFiles);
  listenForPastes(receiveFiles);
  listenForLaunches(receiveFiles);
  return queue;
}
