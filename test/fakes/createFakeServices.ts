import {
  createIncomingFileQueue,
  type IncomingFileQueue,
} from '@/services/shared/createIncomingFileQueue';
import type { Services } from '@/services/services';

import { createFakeAudioPlayer, type FakeAudioPlayer } from './createFakeAudioPlayer';
import { createFakeAudioRecorder, type FakeAudioRecorder } from './createFakeAudioRecorder';
import { createFakeCrypto } from './createFakeCrypto';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';
import { createFakeDisk, type FakeDisk } from './createFakeDisk';
import { createFakeFileExporter, type FakeFileExporter } from './createFakeFileExporter';
import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import { createFakeFileStore, type FakeFileStore } from './createFakeFileStore';
import { createFakeImagePicker, type FakeImagePicker } from './createFakeImagePicker';
import { createFakeImageProcessor, type FakeImageProcessor } from './createFakeImageProcessor';
import { createFakeKeyboard, type FakeKeyboard } from './createFakeKeyboard';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakePrinter, type FakePrinter } from './createFakePrinter';
import { createFakeScreenReader, type FakeScreenReader } from './createFakeScreenReader';
import { createFakeSpeech, type FakeSpeech } from './createFakeSpeech';
import { createFakeWriterLock, type FakeWriterLock } from './createFakeWriterLock';

export interface FakeServices extends Services {
  audioPlayer: FakeAudioPlayer;
  audioRecorder: FakeAudioRecorder;
  device: FakeDevice;
  disk: FakeDisk;
  fileExporter: FakeFileExporter;
  filePicker: FakeFilePicker;
  fileStore: FakeFileStore;
  imagePicker: FakeImagePicker;
  imageProcessor: FakeImageProcessor;
  incomingFiles: IncomingFileQueue;
  keyboard: FakeKeyboard;
  keyValueStore: FakeKeyValueStore;
  printer: FakePrinter;
  screenReader: FakeScreenReader;
  speech: FakeSpeech;
  writerLock: FakeWriterLock;
}

/** Creates one fake device. To simulate a restart, start the app again with the same object. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const disk = overrides.disk ?? createFakeDisk();
  return {
    audioPlayer: createFakeAudioPlayer(),
    audioRecorder: createFakeAudioRecorder(),
    crypto: createFakeCrypto(),
    device: createFakeDevice(),
    disk,
    fileExporter: createFakeFileExporter(),
    filePicker: createFakeFilePicker(),
    fileStore: createFakeFileStore(disk),
    imagePicker: createFakeImagePicker(),
    imageProcessor: createFakeImageProcessor(),
    incomingFiles: createIncomingFileQueue(),
    keyboard: createFakeKeyboard(),
    keyValueStore: createFakeKeyValueStore(disk),
    printer: createFakePrinter(),
    screenReader: createFakeScreenReader(),
    speech: createFakeSpeech(),
    writerLock: createFakeWriterLock(),
    ...overrides,
  };
}
