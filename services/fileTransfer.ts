export interface DecodedFile {
  bytes: Uint8Array;
  /** The SHA-256 digest of `bytes`, if the decoder has calculated it. */
  hash?: string;
}

/** A file from outside the app: picked, dropped, pasted or opened from another app. */
export interface InputFile {
  /** Empty when the platform reports no name. */
  name: string;
  /** The name of the enclosing directory, for a file that arrived inside a dropped directory. */
  directoryName?: string;
  sizeBytes: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Decodes the file as UTF-8, possibly with a byte order mark. iOS may reject invalid UTF-8. */
  readText(): Promise<string>;
  /**
   * Runs `JSON.parse` off the main thread, which phones cannot. Members of the top-level
   * `base64Fields` may arrive as a `DecodedFile`.
   */
  parseJson?: (base64Fields: readonly string[]) => Promise<unknown>;
  /** Frees the app's temporary copy or handle. The user's own file is never changed. */
  releaseFile(): Promise<void>;
}

export interface FilePicker {
  /** Picks any number of files of any type. Resolves to an empty array on cancel. */
  pickFiles(): Promise<InputFile[]>;
}

export interface IncomingFiles {
  /**
   * Reports files that were opened with the app, dropped on its window or pasted, to the newest
   * listener only. Files that arrive while there is no listener go to the next one. Returns the
   * unsubscribe function.
   */
  addFilesListener(
    onFiles: (files: InputFile[]) => void,
    onError: (error: unknown) => void,
  ): () => void;
}

export type ExportDestination = 'shareSheet' | 'directory' | 'download';

/** Text, or its UTF-8 bytes. A Blob keeps a large part out of the JavaScript heap. */
export type TextPart = string | Blob;

/** A temporary file that is written in parts and then handed to the user. */
export interface OutputFile {
  appendText(text: TextPart): Promise<void>;
  /** A share sheet resolves to `delivered` whether or not the user sent the file. */
  deliverFile(destination: ExportDestination): Promise<'delivered' | 'canceled'>;
  /** Deletes a file that will not be delivered. */
  discardFile(): Promise<void>;
}

export interface FileExporter {
  destinations: readonly ExportDestination[];
  createFile(fileName: string, mimeType: string): Promise<OutputFile>;
}
