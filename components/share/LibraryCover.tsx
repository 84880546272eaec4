import { useMemo, type ReactNode } from 'react';

import { LessonCover } from '@/components/lessons/LessonCover';
import { MAX_LESSON_CATEGORY_COUNT } from '@/constants/limits';
import { findByIds, indexById } from '@/lib/library/indexById';
import type { Library } from '@/lib/library/schemas';

const COVER_HEIGHT_PT = 84;

/** The cover of a package's first categories, whose records are not in the store yet. */
export function LibraryCover({ library }: { library: Library }): ReactNode {
  const categories = useMemo(() => {
    const cardsById = indexById(library.cards);
    return library.categories
      .slice(0, MAX_LESSON_CATEGORY_COUNT)
      .map((category) => ({ ...category, cards: findByIds(category.cardIds, cardsById) }));
  }, [library]);
  return categories.length > 0 && <LessonCover categories={categories} height={COVER_HEIGHT_PT} />;
}
