import { createLibrary } from '@/test/records';

import { indexLibrary, resolveLesson } from './resolveLesson';
import { findNewDraftLessons, validateLesson } from './validateLesson';

function validateFirstLesson(library) {
  return validateLesson(resolveLesson(library.lessons[0], indexLibrary(library)));
}

describe('validateLesson', () => {
  it('accepts two non-empty categories with no card in common', () => {
    expect(validateFirstLesson(createLibrary())).toEqual([]);
  });

  it('does not count a category id that has no record', () => {
    const library = createLibrary({ categoryIds: ['fruit', 'missing'] });

    expect(validateFirstLesson(library)).toEqual([{ type: 'categoryCount' }]);
  });

  it('reports an empty category', () => {
    const library = createLibrary();
    library.categories[1].cardIds = [];

    expect(validateFirstLesson(library)).toMatchObject([
      { type: 'emptyCategory', category: { name: 'Vehicles' } },
    ]);
  });

  it('reports a card that is in two categories', () => {
    const library = createLibrary();
    library.categories[1].cardIds.push('banana');

    expect(validateFirstLesson(library)).toMatchObject([
      { type: 'conflictingCard', card: { label: 'Banana' } },
    ]);
  });

  it('ignores a conflicting card that the lesson excludes', () => {
    const library = createLibrary({ excludedCardIds: ['banana'] });
    library.categories[1].cardIds.push('banana');

    expect(validateFirstLesson(library)).toEqual([]);
  });
});

describe('findNewDraftLessons', () => {
  it('returns a lesson that an edit makes invalid', () => {
    const previous = createLibrary();

    expect(findNewDraftLessons(previous, { ...previous, cards: [] })).toEqual(previous.lessons);
  });

  it('omits a lesson that was already a draft', () => {
    const library = { ...createLibrary(), cards: [] };

    expect(findNewDraftLessons(library, library)).toEqual([]);
  });
});
