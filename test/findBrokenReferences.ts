import difference from 'lodash/difference';

import { listMediaPaths } from '@/lib/packages/packageMedia';
import type { AppData } from '@/lib/storage/appData';

import type { FakeServices } from './fakes/createFakeServices';

function findUnknownIds(ids: string[], records: { id: string }[]): string[] {
  const knownIds = records.map((record) => record.id);
  return difference(ids, knownIds);
}

/** Returns the ids in `data` that have no record, and its media paths that have no file. */
export function findBrokenReferences(data: AppData, services: FakeServices): string[] {
  const { cards, categories, lessons, students } = data;
  const cardIds = [
    ...categories.flatMap((category) => category.cardIds),
    ...lessons.flatMap((lesson) => lesson.excludedCardIds ?? []),
  ];
  const categoryIds = lessons.flatMap((lesson) => lesson.categoryIds);
  const lessonIds = students.flatMap((student) => student.assignedLessonIds ?? []);
  const mediaPaths = listMediaPaths({ packageType: 'backup', ...data, sessions: [] });
  return [
    ...findUnknownIds(cardIds, cards),
    ...findUnknownIds(categoryIds, categories),
    ...findUnknownIds(lessonIds, lessons),
    ...mediaPaths.filter((path) => !services.fileStore.files.has(path)),
  ];
}
