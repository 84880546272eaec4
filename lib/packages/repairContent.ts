import uniqBy from 'lodash/uniqBy';

import { MIN_LESSON_CATEGORY_COUNT } from '@/constants/limits';
import type { Library } from '@/lib/library/schemas';
import type { Session } from '@/lib/results/schemas';

import type { BackupContent, PackageContent } from './packageContent';
import { repairSession } from './repairSession';

/** What had to be left out or corrected. The user is told about each. */
interface Repairs {
  duplicateCount: number;
  missingCardIds: Set<string>;
  missingCategoryIds: Set<string>;
  /** Lessons that were left with too few categories. */
  omittedLessonTitles: string[];
  rescoredSessionCount: number;
}

export interface RepairedContent {
  content: PackageContent;
  repairs: Repairs;
}

function removeDuplicates<Item extends { id: string }>(records: Item[], repairs: Repairs): Item[] {
  const uniqueRecords = uniqBy(records, 'id');
  repairs.duplicateCount += records.length - uniqueRecords.length;
  return uniqueRecords;
}

/** Returns a predicate for the ids of `records`, which adds every other id to `missingIds`. */
function createIdFilter(
  records: { id: string }[],
  missingIds?: Set<string>,
): (id: string) => boolean {
  const ids = new Set(records.map(({ id }) => id));
  return (id) => {
    if (!ids.has(id)) missingIds?.add(id);
    return ids.has(id);
  };
}

function repairLibrary(library: Library, stored: Library, repairs: Repairs): Library {
  const cards = removeDuplicates(library.cards, repairs);
  const hasCard = createIdFilter([...cards, ...stored.cards], repairs.missingCardIds);
  const categories = removeDuplicates(library.categories, repairs).map((category) => ({
    ...category,
    cardIds: category.cardIds.filter(hasCard),
  }));
  const hasCategory = createIdFilter(
    [...categories, ...stored.categories],
    repairs.missingCategoryIds,
  );

  const lessons: Library['lessons'] = [];
  for (const original of removeDuplicates(library.lessons, repairs)) {
    const lesson = { ...original, categoryIds: original.categoryIds.filter(hasCategory) };
    lesson.excludedCardIds &&= lesson.excludedCardIds.filter(hasCard);
    if (lesson.categoryIds.length >= MIN_LESSON_CATEGORY_COUNT) lessons.push(lesson);
    else repairs.omittedLessonTitles.push(lesson.title);
  }
  return { cards, categories, lessons };
}

function repairSessions(sessions: Session[], repairs: Repairs): Session[] {
  return removeDuplicates(sessions, repairs).map((original) => {
    const session = repairSession(original);
    repairs.duplicateCount += original.attempts.length - session.attempts.length;
    if (session.correct !== original.correct || session.total !== original.total) {
      repairs.rescoredSessionCount += 1;
    }
    return session;
  });
}

function repairBackup(backup: BackupContent, stored: Library, repairs: Repairs): BackupContent {
  const library = repairLibrary(backup, stored, repairs);
  const hasLesson = createIdFilter([...library.lessons, ...stored.lessons]);
  const students = removeDuplicates(backup.students, repairs).map((original) => {
    const student = { ...original };
    student.assignedLessonIds &&= student.assignedLessonIds.filter(hasLesson);
    return student;
  });
  const { activeStudentId, ...otherSettings } = backup.settings;
  const hasActiveStudent = students.some(({ id }) => id === activeStudentId);
  return {
    ...backup,
    ...library,
    students,
    settings: hasActiveStudent ? backup.settings : otherSettings,
    sessions: repairSessions(backup.sessions, repairs),
  };
}

function repairRecords(content: PackageContent, stored: Library, repairs: Repairs): PackageContent {
  switch (content.packageType) {
    case 'lessons':
      return { ...content, ...repairLibrary(content, stored, repairs) };
    case 'results': {
      const sessions = repairSessions(content.sessions, repairs).map((session) => ({
        ...session,
        studentName: session.studentName || content.studentName,
      }));
      return { ...content, sessions };
    }
    case 'backup':
      return repairBackup(content, stored, repairs);
  }
}

/** Makes the ids in `content` unique, and removes each reference that `stored` cannot resolve either. */
export function repairContent(content: PackageContent, stored: Library): RepairedContent {
  const repairs: Repairs = {
    duplicateCount: 0,
    missingCardIds: new Set(),
    missingCategoryIds: new Set(),
    omittedLessonTitles: [],
    rescoredSessionCount: 0,
  };
  return { content: repairRecords(content, stored, repairs), repairs };
}
