import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import { hasErrorCode } from './hasErrorCode';
import { waitForDismissal } from './waitForDismissal';

/** Resolves to `canceled` when a share sheet is already open. */
export async function shareFile(file: File, mimeType: string): Promise<'delivered' | 'canceled'> {
  const { width, height } = Dimensions.get('window');
  // An iPad presents the sheet as a popover that points at the anchor.
  const anchor = { x: width / 2, y: height / 2, width: 0, height: 0 };
  try {
    await shareAsync(file.uri, { mimeType, anchor }).finally(waitForDismissal);
    return 'delivered';
  } catch (error) {
    if (hasErrorCode(error, 'ERR_SHARING_IN_PROGRESS')) return 'canceled';
    throw error;
  }
}
