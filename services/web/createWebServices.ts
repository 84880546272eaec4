import type { Services } from '../services';
import { createCrypto } from '../shared/createCrypto';
import { createAudioPlayer } from './createAudioPlayer';
import { createAudioRecorder } from './createAudioRecorder';
import { createDevice } from './createDevice';
import { createFileExporter } from './createFileExporter';
import { createFileStore } from './createFileStore';
import { createImageProcessor } from './createImageProcessor';
import { createIncomingFiles } from './createIncomingFiles';
import { createKeyboard } from './createKeyboard';
import { createKeyValueStore } from './createKeyValueStore';
import { createPrinter } from './createPrinter';
import { createScreenReader } from './createScreenReader';
import { createSpeech } from './createSpeech';
import { createWriterLock } from './createWriterLock';
import { createFilePicker, createImagePicker } from './pickers';

export function createWebServices(): Services {
  return {
    audioPlayer: createAudioPlayer(),
    audioRecorder: createAudioRecorder(),
    crypto: createCrypto(),
    device: createDevice(),
    fileExporter: createFileExporter(),
    filePicker: createFilePicker(),
    fileStore: createFileStore(),
    imagePicker: createImagePicker(),
    imageProcessor: createImageProcessor(),
    incomingFiles: createIncomingFiles(),
    keyboard: createKeyboard(),
    keyValueStore: createKeyValueStore(),
    printer: createPrinter(),
    screenReader: createScreenReader(),
    speech: createSpeech(),
    writerLock: createWriterLock(),
  };
}
