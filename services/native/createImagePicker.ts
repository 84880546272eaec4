import * as ExpoImagePicker from 'expo-image-picker';

import type { InputFile } from '../fileTransfer';
import type { ImagePicker, ImagePickResult } from '../images';
import { hasErrorCode } from './hasErrorCode';
import { openPickedFile } from './openInputFile';
import { consumePendingPick } from './pendingImagePick';
import { pickDocuments } from './pickDocuments';
import { waitForDismissal } from './waitForDismissal';

/** At quality 1 the picker copies the file instead of decoding it at full size. */
const PICKER_OPTIONS: ExpoImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function openAssets({ assets }: ExpoImagePicker.ImagePickerResult): Promise<InputFile[]> {
  return Promise.all(
    (assets ?? []).map(({ uri, fileName }) => openPickedFile(uri, fileName ?? '')),
  );
}

function createPickResult(files: InputFile[]): ImagePickResult {
  return files.length > 0 ? { status: 'picked', files } : { status: 'canceled' };
}

async function pickFromLibrary(isMultiple: boolean): Promise<ImagePickResult> {
  const { granted } = await ExpoImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) return { status: 'denied' };
  const result = await ExpoImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: isMultiple,
    orderedSelection: isMultiple,
  }).finally(waitForDismissal);
  return createPickResult(await openAssets(result));
}

async function takePhoto(): Promise<ImagePickResult> {
  const { granted } = await ExpoImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    const result =
      await ExpoImagePicker.launchCameraAsync(PICKER_OPTIONS).finally(waitForDismissal);
    return createPickResult(await openAssets(result));
  } catch (error) {
    // On Android 7 to 9, launching the camera also prompts for the storage permission.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
    throw error;
  }
}

export function createImagePicker(): ImagePicker {
  return {
    sources: ['photoLibrary', 'camera', 'files'],
    async isPermissionDenied(source) {
      if (source === 'files') return false;
      const { status } = await (source === 'camera'
        ? ExpoImagePicker.getCameraPermissionsAsync()
        : ExpoImagePicker.getMediaLibraryPermissionsAsync());
      return status === 'denied';
    },
    async pickImages(source, { isMultiple }) {
      switch (source) {
        case 'photoLibrary':
          return pickFromLibrary(isMultiple);
        case 'camera':
          return takePhoto();
        case 'files':
          return createPickResult(await pickDocuments({ isMultiple }));
      }
    },
    async getPendingImages() {
      const result = await consumePendingPick();
      if (!result) return [];
      if ('code' in result) {
        throw new Error(`Pending image pick failed with ${result.code}: ${result.message}`);
      }
      return openAssets(result);
    },
  };
}
