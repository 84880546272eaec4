import { getDocumentAsync } from 'expo-document-picker';

import type { InputFile } from '../fileTransfer';
import { openInputFile } from './openInputFile';

/** Resolves to an empty array on cancel. */
export async function pickDocuments({ isMultiple }: { isMultiple: boolean }): Promise<InputFile[]> {
  const { assets } = await getDocumentAsync({
    // Providers report unreliable MIME types, so a filter would hide valid files.
    type: '*/*',
    multiple: isMultiple,
    // iOS has already copied the file, and Android would copy it on the main thread.
    copyToCacheDirectory: false,
    base64: false,
  });
  return Promise.all(
    (assets ?? []).map(({ uri, name }) => openInputFile({ uri, name, isTemporary: true })),
  );
}
