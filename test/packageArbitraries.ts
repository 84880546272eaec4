import fc from 'fast-check';

import { MAX_CATEGORY_NAME_LENGTH } from '@/constants/limits';
import type { Card, Category, Lesson, Library } from '@/lib/library/schemas';
import { DEFAULT_TEACHING_OPTIONS } from '@/lib/player/teachingDefaults';
import { countCharacters, normalizeText } from '@/lib/text/normalizeText';

import { assignImageHashes } from './packages';
import { createCard, createCategory, createLesson } from './records';

const textArbitrary = fc
  .oneof(fc.string(), fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }))
  .map(normalizeText)
  .filter((text) => text !== '' && countCharacters(text) <= MAX_CATEGORY_NAME_LENGTH);
const colorArbitrary = fc.stringMatching(/^#[0-9a-fA-F]{6}$/);
const originIdArbitrary = fc.uuid();

function createIds(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix}-${index}`);
}

function createCardArbitrary(id: string): fc.Arbitrary<Card> {
  const fields = { label: textArbitrary, description: textArbitrary, originId: originIdArbitrary };
  return fc.record(fields, { requiredKeys: ['label'] }).map((card) => createCard({ ...card, id }));
}

function createCategoryArbitrary(id: string, cardIds: string[]): fc.Arbitrary<Category> {
  const fields = {
    name: textArbitrary,
    cardIds: fc.shuffledSubarray(cardIds),
    color: colorArbitrary,
    originId: originIdArbitrary,
  };
  return fc
    .record(fields, { requiredKeys: ['name', 'cardIds'] })
    .map((category) => createCategory({ ...category, id }));
}

function createLessonArbitrary(
  id: string,
  categoryIds: string[],
  cardIds: string[],
): fc.Arbitrary<Lesson> {
  const fields = {
    title: textArbitrary,
    categoryIds: fc.shuffledSubarray(categoryIds, {
      minLength: 2,
      maxLength: Math.min(4, categoryIds.length),
    }),
    feedback: fc.constantFrom('immediate', 'none'),
    retryWrong: fc.boolean(),
    excludedCardIds: fc.subarray(cardIds),
    teachingOptions: fc
      .integer({ min: 2, max: 50 })
      .map((cardLimit) => ({ ...DEFAULT_TEACHING_OPTIONS, cardLimit })),
    originId: originIdArbitrary,
  };
  return fc
    .record(fields, { requiredKeys: ['title', 'categoryIds'] })
    .map((lesson) => createLesson({ ...lesson, id }));
}

/** Any valid library, with drafts and unused records. Two generated libraries share many ids. */
export const libraryArbitrary: fc.Arbitrary<Library> = fc
  .tuple(fc.nat(8), fc.integer({ min: 2, max: 5 }), fc.nat(3))
  .chain(([cardCount, categoryCount, lessonCount]) => {
    const cardIds = createIds('card', cardCount);
    const categoryIds = createIds('category', categoryCount);
    const lessonIds = createIds('lesson', lessonCount);
    return fc.record({
      cards: fc.tuple(...cardIds.map(createCardArbitrary)),
      categories: fc.tuple(...categoryIds.map((id) => createCategoryArbitrary(id, cardIds))),
      lessons: fc.tuple(...lessonIds.map((id) => createLessonArbitrary(id, categoryIds, cardIds))),
    });
  })
  .map(assignImageHashes);
