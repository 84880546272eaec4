import type { KeyboardService, ScreenReaderService } from './accessibility';
import type { CryptoService } from './crypto';
import type { DeviceService } from './device';
import type { FileExporter, FilePicker, IncomingFiles } from './fileTransfer';
import type { ImagePicker, ImageProcessor } from './images';
import type { Printer } from './printer';
import type { AudioPlayer, AudioRecorder, SpeechService } from './sound';
import type { FileStore, KeyValueStore, WriterLock } from './storage';

/** Every device capability that the app uses. An entry point passes one to `registerApp`. */
export interface Services {
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  crypto: CryptoService;
  device: DeviceService;
  fileExporter: FileExporter;
  filePicker: FilePicker;
  fileStore: FileStore;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  incomingFiles: IncomingFiles;
  keyboard: KeyboardService;
  keyValueStore: KeyValueStore;
  printer: Printer;
  screenReader: ScreenReaderService;
  speech: SpeechService;
  writerLock: WriterLock;
}
