import type { Library } from '@/lib/library/schemas';
import type { Session } from '@/lib/results/schemas';
import type { Preferences } from '@/lib/settings/settings';
import type { Student } from '@/lib/students/schemas';

export const FORMAT_VERSION = 1;

export interface LessonsContent extends Library {
  packageType: 'lessons';
}

export interface ResultsContent<SessionItem = Session> {
  packageType: 'results';
  /** Empty when the sessions belong to several students. */
  studentName: string;
  sessions: SessionItem[];
}

export interface BackupContent<SessionItem = Session> extends Library {
  packageType: 'backup';
  students: Student[];
  settings: Partial<Preferences>;
  sessions: SessionItem[];
}

/** The records of a package. Its media are never held in memory together. */
export type PackageContent<SessionItem = Session> =
  LessonsContent | ResultsContent<SessionItem> | BackupContent<SessionItem>;

export type PackageType = PackageContent['packageType'];

/** Receives the finished part of a task, from 0 to 1. Rejecting stops the task. */
export type ProgressReporter = (fraction: number) => Promise<void>;
