import type { DocumentPickerOptions } from 'expo-document-picker';
import type { ImagePickerOptions } from 'expo-image-picker';
import { Platform } from 'react-native';

import { createCodedError } from './createCodedError';
import { createTestState } from './createTestState';
import { addFile, CACHE_URI, disk } from './disk';

type PermissionName = 'camera' | 'mediaLibrary';
type PickerResult = { canceled: boolean; assets: object[] | null };

interface SelectedFile {
  name: string | null;
  /** Undefined for a file that cannot be opened. */
  text?: string;
}

const MISSING_FILE_URI = Platform.OS === 'ios' ? 'file:///missing' : 'content://documents/missing';

export const pickers = createTestState(() => ({
  permissions: { camera: 'undetermined', mediaLibrary: 'undetermined' },
  promptAnswer: 'granted',
  isLegacyStoragePermissionDenied: false,
  /** The files that the user selects. An empty selection is a cancel. */
  selection: [] as SelectedFile[],
  pendingResult: null as object | null,
}));

async function getPermission(name: PermissionName): Promise<object> {
  const status = pickers.permissions[name];
  return { status, granted: status === 'granted' };
}

function requestPermission(name: PermissionName): Promise<object> {
  if (pickers.permissions[name] === 'undetermined')
    pickers.permissions[name] = pickers.promptAnswer;
  return getPermission(name);
}

function pickAssets(
  isMultiple: boolean | undefined,
  createAsset: (file: SelectedFile, index: number) => object,
): PickerResult {
  if (pickers.selection.length === 0) return { canceled: true, assets: null };
  const files = isMultiple ? pickers.selection : pickers.selection.slice(0, 1);
  return { canceled: false, assets: files.map(createAsset) };
}

function createImageAsset({ name, text }: SelectedFile, index: number): object {
  if (text === undefined) return { fileName: name, uri: MISSING_FILE_URI };
  return { fileName: name, uri: addFile(`${CACHE_URI}ImagePicker/${index}.jpg`, text) };
}

function createDocumentAsset({ name, text }: SelectedFile, index: number): object {
  if (text === undefined) return { name, uri: MISSING_FILE_URI };
  if (Platform.OS === 'ios') return { name, uri: addFile(`file:///app/tmp/${index}`, text) };
  const uri = `content://documents/document/${index}`;
  const bytes = Buffer.from(text);
  disk.providerFiles.set(uri, { bytes, kind: 'document', reportedSize: bytes.length });
  return { name, uri };
}

export const imagePickerModule: object = {
  getCameraPermissionsAsync: () => getPermission('camera'),
  getMediaLibraryPermissionsAsync: () => getPermission('mediaLibrary'),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  requestMediaLibraryPermissionsAsync: () => requestPermission('mediaLibrary'),
  launchImageLibraryAsync: async (options: ImagePickerOptions) =>
    pickAssets(options.allowsMultipleSelection, createImageAsset),
  async launchCameraAsync(): Promise<PickerResult> {
    if (pickers.permissions.camera !== 'granted') {
      throw createCodedError('ERR_MISSING_CAMERA_PERMISSION');
    }
    if (pickers.isLegacyStoragePermissionDenied) {
      throw createCodedError('ERR_USER_REJECTED_PERMISSIONS');
    }
    return pickAssets(false, createImageAsset);
  },
  getPendingResultAsync: async () => pickers.pendingResult,
};

export const documentPickerModule = {
  getDocumentAsync: async (options: DocumentPickerOptions): Promise<PickerResult> =>
    pickAssets(options.multiple, createDocumentAsset),
};
