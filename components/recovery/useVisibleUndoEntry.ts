import { useIsFocused } from 'expo-router';

import { useAppSelector } from '@/hooks/useAppStore';
import type { UndoEntry } from '@/lib/storage/undoEntry';

/** Returns null while the caller's screen is covered, and once the entry's panel is dismissed. */
export function useVisibleUndoEntry(): UndoEntry | null {
  const entry = useAppSelector((state) => state.undo);
  return useIsFocused() && entry?.message !== undefined ? entry : null;
}
