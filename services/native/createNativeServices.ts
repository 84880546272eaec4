import type { Services } from '../services';
import { createCrypto } from '../shared/createCrypto';
import { createFailureLogger } from '../shared/createFailureLogger';
import { createAudioPlayer } from './createAudioPlayer';
import { createAudioRecorder } from './createAudioRecorder';
import { createAudioSession } from './createAudioSession';
import { createDevice } from './createDevice';
import { createFileExporter } from './createFileExporter';
import { createFileStore } from './createFileStore';
import { createImagePicker } from './createImagePicker';
import { createImageProcessor } from './createImageProcessor';
import { createIncomingFiles } from './createIncomingFiles';
import { createKeyboard } from './createKeyboard';
import { createKeyValueStore } from './createKeyValueStore';
import { createPrinter } from './createPrinter';
import { createScreenReader } from './createScreenReader';
import { createSpeech } from './createSpeech';
import { pickDocuments } from './pickDocuments';
import { deleteStaleTemporaryFiles } from './temporaryFiles';

export function createNativeServices(): Services {
  deleteStaleTemporaryFiles().catch(createFailureLogger('deleteStaleTemporaryFiles'));
  const audioSession = createAudioSession();

  return {
    audioPlayer: createAudioPlayer(audioSession),
    audioRecorder: createAudioRecorder(audioSession),
    crypto: createCrypto(),
    device: createDevice(),
    fileExporter: createFileExporter(),
    filePicker: { pickFiles: () => pickDocuments({ isMultiple: true }) },
    fileStore: createFileStore(),
    imagePicker: createImagePicker(),
    imageProcessor: createImageProcessor(),
    incomingFiles: createIncomingFiles(),
    keyboard: createKeyboard(),
    keyValueStore: createKeyValueStore(),
    printer: createPrinter(),
    screenReader: createScreenReader(),
    speech: createSpeech(audioSession),
    writerLock: { acquireLock: async () => true, takeOverLock: async () => {} },
  };
}
