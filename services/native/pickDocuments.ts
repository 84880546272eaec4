import { getDocumentAsync } from 'expo-document-picker';

import type { InputFile } from '../fileTransfer';
import { openPickedFile } from './openInputFile';
import { waitForDismissal } from './waitForDismissal';

/** Resolves to an empty array on cancel. */
export async function pickDocuments({ isMultiple }: { isMultiple: boolean }): Promise<InputFile[]> {
  const { assets } = await getDocumentAsync({
    // Providers report unreliable MIME types, so a filter would hide valid files.
    type: '*/*',
    multiple: isMultiple,
    // iOS has already copied the file, and Android would copy it on the main thread.
    copyToCacheDirectory: false,
    base64: false,
  }).finally(waitForDismissal);
  return Promise.all((assets ?? []).map(({ uri, name }) => openPickedFile(uri, name)));
}
