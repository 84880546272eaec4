import { createFileName } from '@/lib/packages/createFileName';
import type { ExportDestination, TextPart } from '@/services/fileTransfer';

import type { AppThunk } from './types';

interface FileExport {
  /** The start of the file name. The date and the time are appended. */
  subject: string;
  extension: string;
  mimeType: string;
  destination: ExportDestination;
  writeContent: (appendText: (text: TextPart) => Promise<void>) => Promise<void>;
}

export interface FileDelivery {
  status: 'delivered' | 'canceled';
  fileName: string;
}

/** Writes a file and hands it to the user. An incomplete file is deleted, never delivered. */
export function exportFile(fileExport: FileExport): AppThunk<Promise<FileDelivery>> {
  return async (_dispatch, _getState, { fileExporter }) => {
    const { subject, extension, mimeType, destination, writeContent } = fileExport;
    const fileName = createFileName(subject, new Date(), extension);
    const file = await fileExporter.createFile(fileName, mimeType);
    try {
      await writeContent((text) => file.appendText(text));
    } catch (error) {
      await file.discardFile();
      throw error;
    }
    return { status: await file.deliverFile(destination), fileName };
  };
}
