import isEqual from 'lodash/isEqual';
import union from 'lodash/union';

import { getOriginId } from '@/lib/library/getOriginId';
import { isDifferentRecord } from '@/lib/library/isDifferentRecord';
import type { Lesson, Library } from '@/lib/library/schemas';
import type { Student } from '@/lib/students/schemas';

import { classifyRecords, type ImportPlan } from './importPlan';

export type MergeChoice = 'replace' | 'copy';

/** Gives every record a new id. A reference to a record outside `library` stays as it is. */
export function copyLibrary(library: Library, createId: () => string): Library {
  function copyRecords<Item extends { id: string }>(records: Item[]): Map<string, Item> {
    return new Map(
      records.map((record) => [
        record.id,
        { ...record, id: createId(), originId: getOriginId(record) },
      ]),
    );
  }
  function mapIds(ids: string[], copies: Map<string, { id: string }>): string[] {
    return ids.map((id) => copies.get(id)?.id ?? id);
  }

  const cards = copyRecords(library.cards);
  const categories = copyRecords(library.categories);
  const lessons = copyRecords(library.lessons);
  for (const category of categories.values()) category.cardIds = mapIds(category.cardIds, cards);
  for (const lesson of lessons.values()) {
    lesson.categoryIds = mapIds(lesson.categoryIds, categories);
    lesson.excludedCardIds &&= mapIds(lesson.excludedCardIds, cards);
  }
  return {
    cards: [...cards.values()],
    categories: [...categories.values()],
    lessons: [...lessons.values()],
  };
}

/** Adds the records of `incoming`, and overwrites the stored ones that have the same ids. */
export function planLessonsImport(stored: Library, incoming: Library): ImportPlan {
  return {
    cards: classifyRecords(stored.cards, incoming.cards, isDifferentRecord),
    categories: classifyRecords(stored.categories, incoming.categories, isDifferentRecord),
    lessons: classifyRecords(stored.lessons, incoming.lessons, isDifferentRecord),
  };
}

/** Adds `lessons` to the assigned lessons of a student who does not see every lesson. */
export function planLessonAssignment(
  student: Student,
  lessons: Lesson[],
  updatedAt: string,
): ImportPlan {
  if (!student.assignedLessonIds) return {};
  const assignedLessonIds = union(
    student.assignedLessonIds,
    lessons.map(({ id }) => id),
  );
  if (isEqual(assignedLessonIds, student.assignedLessonIds)) return {};
  const updated = [{ ...student, assignedLessonIds, updatedAt }];
  return { students: { added: [], updated, skipped: [] } };
}
