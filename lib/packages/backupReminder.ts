import { DAY_MS } from '@/constants/time';
import type { Settings } from '@/lib/settings/settings';

const REMINDER_DELAY_MS = 30 * DAY_MS;

/** True once a change has had no backup for 30 days. A dismissal holds until the next backup. */
export function isBackupReminderDue(settings: Settings, nowMs: number): boolean {
  const { backupOutdatedAt, backupReminderDismissedAt } = settings;
  if (!backupOutdatedAt || backupReminderDismissedAt) return false;
  return nowMs - Date.parse(backupOutdatedAt) >= REMINDER_DELAY_MS;
}
