import { SESSION_DIRECTORY } from '@/lib/storage/filePaths';
import type { Services } from '@/services/services';

/** Replaces a service call. A pending promise holds a loading or progress state on screen. */
type Fault = () => Promise<never>;

const SESSION_INDEX_KEY_PREFIX = 'sessions:';
const COMPLETED_MEDIA_WRITE_COUNT = 2;

export const stallCall: Fault = () => new Promise(() => undefined);
export const rejectCall: Fault = () => Promise.reject(new Error('Injected service failure'));

export function injectExportFault({ fileExporter, printer }: Services, fault: Fault): void {
  fileExporter.createFile = fault;
  printer.printDocument = fault;
  printer.sharePdf = fault;
}

export function injectInputFault(services: Services, fault: Fault): void {
  services.audioRecorder.startRecording = fault;
  services.filePicker.pickFiles = fault;
  services.imagePicker.pickImages = fault;
}

export function injectImageFault({ imageProcessor }: Services, fault: Fault): void {
  imageProcessor.convertToJpeg = fault;
  imageProcessor.editImage = fault;
}

export function injectSessionIndexFault({ keyValueStore }: Services, fault: Fault): void {
  const getItem = keyValueStore.getItem.bind(keyValueStore);
  keyValueStore.getItem = (key) =>
    key.startsWith(SESSION_INDEX_KEY_PREFIX) ? fault() : getItem(key);
}

export function injectSessionFileFault({ fileStore }: Services, fault: Fault): void {
  const readText = fileStore.readText.bind(fileStore);
  fileStore.readText = (path) => (path.startsWith(SESSION_DIRECTORY) ? fault() : readText(path));
}

/** Lets COMPLETED_MEDIA_WRITE_COUNT writes finish first, so that a task shows partial progress. */
export function stallMediaWrites({ fileStore }: Services): void {
  const writeBytes = fileStore.writeBytes.bind(fileStore);
  let writeCount = 0;
  fileStore.writeBytes = (path, bytes) => {
    writeCount += 1;
    return writeCount > COMPLETED_MEDIA_WRITE_COUNT ? stallCall() : writeBytes(path, bytes);
  };
}
