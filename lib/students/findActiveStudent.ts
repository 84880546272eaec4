import type { AppData } from '@/lib/storage/appData';

import type { Student } from './schemas';

/** Falls back to the first student when `activeStudentId` is absent or unknown. */
export function findActiveStudent({ students, settings }: AppData): Student | undefined {
  return students.find((student) => student.id === settings.activeStudentId) ?? students[0];
}
