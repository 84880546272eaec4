import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { hasErrorCode } from './hasErrorCode';
import { waitForDismissal } from './waitForDismissal';

async function pickDirectory(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync().finally(waitForDismissal);
  } catch (error) {
    if (hasErrorCode(error, 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED')) return undefined;
    throw error;
  }
}

/** Resolves to false when `directory` already has a file of that name. */
async function copyIfAbsent(file: File, directory: Directory): Promise<boolean> {
  // iOS has no error code for a name conflict, and Android cannot address a document by its name.
  if (Platform.OS === 'ios' && new File(directory, file.name).exists) return false;
  try {
    await file.copy(directory);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) return false;
    throw error;
  }
}

/** Copies `file` natively. On a name conflict, renames `file` to "name (2).ext" and so on. */
export async function saveToPickedDirectory(file: File): Promise<'delivered' | 'canceled'> {
  const directory = await pickDirectory();
  if (!directory) return 'canceled';
  const originalName = file.name;
  for (let copyNumber = 2; !(await copyIfAbsent(file, directory)); copyNumber++) {
    file.rename(originalName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`));
  }
  return 'delivered';
}
