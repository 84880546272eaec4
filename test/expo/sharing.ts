import type { SharingOptions } from 'expo-sharing';

import { createCodedError } from './createCodedError';
import { createTestState } from './createTestState';
import { File } from './fileSystem';

export const shareSheet = createTestState(() => ({
  isOpen: false,
  sharedFiles: [] as (SharingOptions & { uri: string; name: string; text: string })[],
}));

export const sharingModule = {
  async shareAsync(uri: string, options: SharingOptions): Promise<void> {
    if (shareSheet.isOpen) throw createCodedError('ERR_SHARING_IN_PROGRESS');
    if (!uri.startsWith('file:')) throw createCodedError('ERR_SHARING_INVALID_ARGS');
    const file = new File(uri);
    shareSheet.sharedFiles.push({ ...options, uri, name: file.name, text: await file.text() });
  },
};
