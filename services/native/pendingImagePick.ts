import { File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';

function getSavedPickFile(): File {
  return new File(Paths.cache, 'pending-image-pick.json');
}

/** The native module holds the pending pick in memory, which a reload discards. */
export async function savePendingPick(): Promise<void> {
  const result = await getPendingResultAsync();
  if (result) getSavedPickFile().write(JSON.stringify(result));
}

/** Resolves, once, to the result of a pick during which Android destroyed the activity. */
export async function consumePendingPick(): ReturnType<typeof getPendingResultAsync> {
  const file = getSavedPickFile();
  if (!file.exists) return getPendingResultAsync();
  const json = await file.text();
  file.delete();
  return JSON.parse(json);
}
