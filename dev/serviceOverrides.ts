import type { Services } from '@/services/services';

/** Makes the desktop services offer a phone's choices, backed by the file chooser and downloads. */
export function createPhoneOverrides(desktopServices: Services): Partial<Services> {
  const { device, fileExporter, imagePicker, printer } = desktopServices;
  return {
    device: {
      ...device,
      openSystemSettings: async () => console.info('device.openSystemSettings was called'),
    },
    imagePicker: {
      ...imagePicker,
      sources: ['photoLibrary', 'camera', 'files'],
      pickImages: (source, { isMultiple }) =>
        imagePicker.pickImages('files', { isMultiple: isMultiple && source !== 'camera' }),
    },
    fileExporter: {
      destinations: ['shareSheet', 'directory'],
      async createFile(fileName, mimeType) {
        const file = await fileExporter.createFile(fileName, mimeType);
        return { ...file, deliverFile: () => file.deliverFile('download') };
      },
    },
    printer: { ...printer, sharePdf: (document) => printer.printDocument(document) },
  };
}

/** Denies the photo library, the camera and the microphone. Files need no permission. */
export function createDeniedPermissionOverrides({ imagePicker }: Services): Partial<Services> {
  return {
    audioRecorder: { startRecording: async () => ({ status: 'denied' }) },
    imagePicker: {
      ...imagePicker,
      isPermissionDenied: async (source) => source !== 'files',
      pickImages: async (source, options) =>
        source === 'files' ? imagePicker.pickImages(source, options) : { status: 'denied' },
    },
  };
}
