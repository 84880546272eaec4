import type { ReactNode } from 'react';

import { Monogram } from '@/components/ui/Monogram';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useAppSelector } from '@/hooks/useAppStore';
import { getCategoryColor } from '@/lib/library/categoryColor';
import type { Category } from '@/lib/library/schemas';
import { selectLibraryIndex } from '@/store/librarySelectors';

/** For author lists only: it may show a card's image, which in the player would reveal an answer. */
export function CategoryThumbnail({ category }: { category: Category }): ReactNode {
  const imageHash = useAppSelector(
    (state) =>
      category.imageHash ??
      selectLibraryIndex(state).cardsById.get(category.cardIds[0] ?? '')?.imageHash,
  );
  if (imageHash === undefined)
    return <Monogram name={category.name} color={getCategoryColor(category)} />;
  return <Thumbnail imageHash={imageHash} />;
}
