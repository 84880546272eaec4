import { CATEGORY_COLORS } from '@/constants/categoryColors';

import type { Category } from './schemas';

const COLOR_VALUES = Object.values(CATEGORY_COLORS);

/** An imported category may have no color. `targetIndex` then keeps a lesson's targets distinct. */
export function getCategoryColor(category: Pick<Category, 'color'>, targetIndex = 0): string {
  return category.color ?? COLOR_VALUES[targetIndex] ?? CATEGORY_COLORS.slate;
}

export function findLeastUsedColor(categories: readonly Pick<Category, 'color'>[]): string {
  const countUses = (color: string): number =>
    categories.filter((category) => category.color === color).length;
  return COLOR_VALUES.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}
