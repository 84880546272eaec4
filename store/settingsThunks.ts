import type { Settings } from '@/lib/settings/settings';

import type { AppThunk } from './types';
import { updateData } from './updateData';

export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return updateData((data) => ({ ...data, settings: { ...data.settings, ...changes } }));
}
