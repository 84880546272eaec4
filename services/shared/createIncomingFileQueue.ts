import type { IncomingFiles, InputFile } from '../fileTransfer';

interface FilesListener {
  onFiles: (files: InputFile[]) => void;
  onError: (error: unknown) => void;
}

type Notification = (listener: FilesListener) => void;

export interface IncomingFileQueue extends IncomingFiles {
  emitFiles(files: InputFile[]): void;
  emitError(error: unknown): void;
}

/** Delivers each event to the newest listener only, because a file has one owner who releases it. */
export function createIncomingFileQueue(): IncomingFileQueue {
  let listeners: FilesListener[] = [];
  const pendingNotifications: Notification[] = [];

  function dispatchNotification(notifyListener: Notification): void {
    const listener = listeners.at(-1);
    if (listener) notifyListener(listener);
    else pendingNotifications.push(notifyListener);
  }

  return {
    emitFiles: (files) => dispatchNotification(({ onFiles }) => onFiles(files)),
    emitError: (error) => dispatchNotification(({ onError }) => onError(error)),
    addFilesListener(onFiles, onError) {
      const listener = { onFiles, onError };
      listeners.push(listener);
      pendingNotifications.splice(0).forEach(dispatchNotification);
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
  };
}
