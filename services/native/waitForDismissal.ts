import { Platform } from 'react-native';

/** UIKit's dismissal animation, with a margin. No event reports its end. */
const DISMISSAL_DURATION_MS = 600;

/**
 * iOS reports the result of a system dialog while it is still closing. A Modal that unmounts then
 * dismisses that dialog instead of itself, and stays on screen, empty.
 */
export async function waitForDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
}
