import type { TFunction } from 'i18next';

/** A student has an empty name until somebody enters one. */
export function formatStudentName(name: string, t: TFunction): string {
  return name || t('students.unnamed');
}
