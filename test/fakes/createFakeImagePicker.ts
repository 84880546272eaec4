import type { InputFile } from '@/services/fileTransfer';
import type { ImagePicker, ImageSource } from '@/services/images';

/** `deniedOnPrompt` is an undetermined permission that the user denies when asked. */
type Permission = 'granted' | 'denied' | 'deniedOnPrompt';

export interface FakeImagePicker extends ImagePicker {
  requests: { source: ImageSource; isMultiple: boolean }[];
  /** Returned once by `getPendingImages`. */
  pendingImages: InputFile[];
  setPermission(source: ImageSource, permission: Permission): void;
  /** Queues the result of one pick. A pick is canceled when the queue is empty. */
  queueImages(files: InputFile[]): void;
}

export function createFakeImagePicker(): FakeImagePicker {
  const permissions = new Map<ImageSource, Permission>();
  const queuedPicks: InputFile[][] = [];

  const imagePicker: FakeImagePicker = {
    sources: ['photoLibrary', 'camera', 'files'],
    requests: [],
    pendingImages: [],
    setPermission: (source, permission) => permissions.set(source, permission),
    queueImages: (files) => queuedPicks.push(files),
    isPermissionDenied: async (source) => permissions.get(source) === 'denied',
    async pickImages(source, { isMultiple }) {
      imagePicker.requests.push({ source, isMultiple });
      if ((permissions.get(source) ?? 'granted') !== 'granted') {
        permissions.set(source, 'denied');
        return { status: 'denied' };
      }
      const files = queuedPicks.shift() ?? [];
      if (files.length === 0) return { status: 'canceled' };
      const canPickMultiple = isMultiple && source !== 'camera';
      return { status: 'picked', files: canPickMultiple ? files : files.slice(0, 1) };
    },
    getPendingImages: async () => imagePicker.pendingImages.splice(0),
  };
  return imagePicker;
}
