import type { LanguageCode } from '@/constants/languages';

type AppMode = 'author' | 'student';

export const THEMES = ['system', 'light', 'dark'] as const;

/** The settings that a backup carries to another device. */
export interface Preferences {
  activeStudentId?: string;
  soundOn: boolean;
  textScale: number;
  reduceMotion: boolean;
  theme: (typeof THEMES)[number];
  /** Absent when the app follows the device. */
  language?: LanguageCode;
}

export interface PinLock {
  hash: string;
  salt: string;
  failureCount: number;
  lockedUntil?: string;
  resetRequestedAt?: string;
}

/** The fields beyond `Preferences` describe this device and are never exported or restored. */
export interface Settings extends Preferences {
  mode: AppMode;
  /** True from entering Student mode until "Who is playing?" is answered. */
  isStudentChoicePending?: boolean;
  pinLock?: PinLock;
  /** When a forgotten PIN was removed. Cleared when the author dismisses the notice. */
  pinResetAt?: string;
  lastBackupAt?: string;
  /** When the oldest change that is in no backup was made. */
  backupOutdatedAt?: string;
  backupReminderDismissedAt?: string;
}

export const DEFAULT_SETTINGS: Settings = {
  mode: 'author',
  soundOn: true,
  textScale: 1,
  reduceMotion: false,
  theme: 'system',
};
