import type { Lesson } from '@/lib/library/schemas';

interface CatalogCategory {
  id: string;
  name: string;
  color: string;
  /** A name in the Noto emoji set. Absent for a category without an image. */
  emojiName?: string;
  /** The emoji name is also the id of the card. */
  labelsByEmojiName: Record<string, string>;
}

/** A library in short form, with emoji names in place of image hashes. */
export interface Catalog {
  categories: CatalogCategory[];
  descriptionsByCardId: Record<string, string>;
  lessons: (Pick<Lesson, 'id' | 'title' | 'categoryIds'> & Partial<Lesson>)[];
}

export function listEmojiNames(catalog: Catalog): string[] {
  return catalog.categories
    .flatMap((category) => [category.emojiName, ...Object.keys(category.labelsByEmojiName)])
    .filter((name) => name !== undefined);
}
