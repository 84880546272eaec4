import uniq from 'lodash/uniq';

import type { Library } from '@/lib/library/schemas';
import type { SessionSummary } from '@/lib/results/summarizeSession';
import type { Preferences } from '@/lib/settings/settings';
import type { AppData } from '@/lib/storage/appData';
import type { Student } from '@/lib/students/schemas';

import type {
  BackupContent,
  LessonsContent,
  PackageContent,
  ResultsContent,
} from './packageContent';

/** A session is loaded as it is written, and takes its `studentName` and `note` from its summary. */
export type ExportContent = PackageContent<SessionSummary>;

export function buildLibraryExport({ cards, categories, lessons }: Library): LessonsContent {
  return { packageType: 'lessons', cards, categories, lessons };
}

/**
 * Returns the lessons in `lessonIds` with their categories and cards. A category goes whole, even
 * with a card that the lesson excludes, or "Replace" would shrink it on the receiving device.
 */
export function buildLessonsExport(library: Library, lessonIds: readonly string[]): LessonsContent {
  const selectedLessons = library.lessons.filter(({ id }) => lessonIds.includes(id));
  const categoryIds = new Set(selectedLessons.flatMap((lesson) => lesson.categoryIds));
  const categories = library.categories.filter(({ id }) => categoryIds.has(id));
  const cardIds = new Set(categories.flatMap((category) => category.cardIds));
  return buildLibraryExport({
    cards: library.cards.filter(({ id }) => cardIds.has(id)),
    categories,
    lessons: selectedLessons.map((lesson) => ({
      ...lesson,
      excludedCardIds: lesson.excludedCardIds?.filter((id) => cardIds.has(id)),
    })),
  });
}

/** Each session goes out under its student's current name. */
export function buildResultsExport(
  summaries: readonly SessionSummary[],
  students: readonly Student[],
  { hasNotes }: { hasNotes: boolean },
): ResultsContent<SessionSummary> {
  const sessions = summaries.map((summary) => ({
    ...summary,
    studentName: students.find(({ id }) => id === summary.studentId)?.name || summary.studentName,
    note: hasNotes ? summary.note : undefined,
  }));
  const [firstName = '', ...otherNames] = uniq(sessions.map((session) => session.studentName));
  return { packageType: 'results', studentName: otherNames.length > 0 ? '' : firstName, sessions };
}

export function buildBackupExport(
  data: AppData,
  summaries: SessionSummary[],
): BackupContent<SessionSummary> {
  const { activeStudentId, soundOn, textScale, reduceMotion, theme, language } = data.settings;
  const settings: Preferences = {
    activeStudentId,
    soundOn,
    textScale,
    reduceMotion,
    theme,
    language,
  };
  return { packageType: 'backup', ...data, settings, sessions: summaries };
}
