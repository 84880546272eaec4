import uniqBy from 'lodash/uniqBy';

import type { Library } from '@/lib/library/schemas';
import { createCard, createCategory, createLesson } from '@/test/records';

import type { Catalog } from './catalog';
import { getSampleImage } from './sampleImages';

export function createCatalogLibrary(catalog: Catalog): Library {
  const cards = catalog.categories
    .flatMap((category) => Object.entries(category.labelsByEmojiName))
    .map(([emojiName, label]) =>
      createCard({
        id: emojiName,
        label,
        description: catalog.descriptionsByCardId[emojiName],
        imageHash: getSampleImage(emojiName).hash,
      }),
    );
  const categories = catalog.categories.map(({ emojiName, labelsByEmojiName, ...fields }) =>
    createCategory({
      ...fields,
      imageHash: emojiName && getSampleImage(emojiName).hash,
      cardIds: Object.keys(labelsByEmojiName),
    }),
  );
  return { cards: uniqBy(cards, 'id'), categories, lessons: catalog.lessons.map(createLesson) };
}
