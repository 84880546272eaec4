import type * as ExpoFileSystem from 'expo-file-system';
import { Platform } from 'react-native';

import { createCodedError } from './createCodedError';
import { CACHE_URI, disk, getDiskKey, mutateDisk } from './disk';

const { FileMode, Paths } = jest.requireActual<typeof ExpoFileSystem>('expo-file-system');

function appendBytes(key: string, bytes: Uint8Array): void {
  if (disk.isFull) throw new Error('ENOSPC (No space left on device)');
  mutateDisk(() => disk.files.set(key, Buffer.concat([disk.files.get(key) ?? Buffer.of(), bytes])));
}

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = Paths.join(...segments.map((part) => (typeof part === 'string' ? part : part.uri)));
  }

  get key(): string {
    if (Platform.OS === 'android' && /[[\]|^ ]/.test(this.uri)) {
      throw new Error(`java.net.URISyntaxException: Illegal character in path: ${this.uri}`);
    }
    return getDiskKey(this.uri);
  }

  get name(): string {
    return Paths.basename(this.uri);
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.replace(/[^/]+\/?$/, ''));
  }

  get exists(): boolean {
    return [disk.files, disk.directories, disk.providerFiles].some((keys) => keys.has(this.key));
  }

  assertExists(): void {
    if (!this.exists) throw new Error(`"${this.uri}" does not exist`);
  }

  delete(): void {
    this.assertExists();
    if (disk.lockedUris.has(this.uri)) throw new Error(`"${this.uri}" is locked`);
    for (const entries of [disk.files, disk.directories, disk.providerFiles]) {
      for (const key of [...entries.keys()]) {
        if (`${key}/`.startsWith(`${this.key}/`)) mutateDisk(() => entries.delete(key));
      }
    }
  }
}

class Directory extends Entry {
  constructor(...segments: (string | Entry)[]) {
    super(...segments);
    this.uri = this.uri.replace(/\/?$/, '/');
  }

  static async pickDirectoryAsync(): Promise<Directory> {
    if (disk.pickedDirectoryUri) return new Directory(disk.pickedDirectoryUri);
    const isIos = Platform.OS === 'ios';
    throw createCodedError(isIos ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED');
  }

  create({ idempotent = false, intermediates = false } = {}): void {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`"${this.uri}" already exists`);
    if (intermediates) this.parentDirectory.create({ idempotent: true, intermediates });
    this.parentDirectory.assertExists();
    mutateDisk(() => disk.directories.add(this.key));
  }

  list(): Entry[] {
    this.assertExists();
    const prefix = `${this.key}/`;
    return [...disk.directories, ...disk.files.keys()]
      .filter((key) => key.startsWith(prefix) && !key.includes('/', prefix.length))
      .map((key) => new (disk.files.has(key) ? File : Directory)(this, key.slice(prefix.length)));
  }
}

class FileHandle {
  offset = 0;
  private isOpen = true;

  constructor(
    private file: File,
    private mode: ExpoFileSystem.FileMode,
  ) {
    disk.openHandleCount += 1;
  }

  private assertOpen(mode = this.mode): void {
    if (!this.isOpen || this.mode !== mode) throw new Error(`Handle is not open in mode "${mode}"`);
  }

  readBytes(length: number): Uint8Array {
    this.assertOpen(FileMode.ReadOnly);
    return this.file.bytesSync().slice(this.offset, this.offset + length);
  }

  writeBytes(bytes: Uint8Array): void {
    this.assertOpen(FileMode.WriteOnly);
    appendBytes(this.file.key, bytes);
  }

  close(): void {
    this.assertOpen();
    this.isOpen = false;
    disk.openHandleCount -= 1;
  }
}

export class File extends Entry {
  get size(): number | null {
    return (
      disk.providerFiles.get(this.key)?.reportedSize ?? disk.files.get(this.key)?.length ?? null
    );
  }

  bytesSync(): Uint8Array {
    this.assertExists();
    return new Uint8Array(
      disk.providerFiles.get(this.key)?.bytes ?? disk.files.get(this.key) ?? [],
    );
  }

  bytes = async (): Promise<Uint8Array> => this.bytesSync();
  text = async (): Promise<string> => Buffer.from(this.bytesSync()).toString();
  base64 = async (): Promise<string> => Buffer.from(this.bytesSync()).toString('base64');

  create(): void {
    if (this.exists) throw new Error(`"${this.uri}" already exists`);
    this.write('');
  }

  /** Truncates and then writes, so it is not atomic. */
  write(content: string | Uint8Array): void {
    this.parentDirectory.assertExists();
    mutateDisk(() => disk.files.set(this.key, Buffer.of()));
    appendBytes(this.key, Buffer.from(content));
  }

  open(mode: ExpoFileSystem.FileMode): FileHandle {
    this.assertExists();
    const kind = disk.providerFiles.get(this.key)?.kind ?? 'document';
    if (kind !== 'document') throw new Error(`File handle is not supported for ${this.uri}`);
    return new FileHandle(this, mode);
  }

  /** Overwriting deletes the target in a separate step, so it is not atomic. */
  private prepareTarget(destination: Entry, overwrite = false): File {
    const target = destination instanceof File ? destination : new File(destination, this.name);
    target.parentDirectory.assertExists();
    if (target.exists && !overwrite) {
      const isIos = Platform.OS === 'ios';
      throw createCodedError(isIos ? 'ERR_UNEXPECTED' : 'ERR_DESTINATION_ALREADY_EXISTS');
    }
    if (target.exists) target.delete();
    return target;
  }

  async copy(destination: Entry): Promise<void> {
    const isPipe = disk.providerFiles.get(this.key)?.kind === 'pipe';
    this.prepareTarget(destination).write(isPipe ? '' : this.bytesSync());
  }

  moveSync(destination: Entry, options?: { overwrite: boolean }): void {
    const bytes = this.bytesSync();
    const target = this.prepareTarget(destination, options?.overwrite);
    mutateDisk(() => disk.files.set(target.key, bytes).delete(this.key));
    this.uri = target.uri;
  }

  async move(destination: Entry, options?: { overwrite: boolean }): Promise<void> {
    await Promise.resolve();
    this.moveSync(destination, options);
  }

  rename(name: string): void {
    this.moveSync(new File(this.parentDirectory.uri + encodeURIComponent(name)));
  }
}

export const fileSystemModule = {
  Directory,
  File,
  FileMode,
  Paths: {
    basename: Paths.basename,
    get cache(): Directory {
      return new Directory(CACHE_URI);
    },
    get document(): Directory {
      return new Directory(disk.documentUri);
    },
  },
};

export const legacyFileSystemModule: object = {
  readDirectoryAsync: async (uri: string) => new Directory(uri).list().map(({ name }) => name),
};
