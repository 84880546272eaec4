import { getOriginId } from '@/lib/library/getOriginId';
import type { Category } from '@/lib/library/schemas';

import type { Session } from './schemas';

export interface SessionCategory {
  /** Identifies the category across imported copies. */
  key: string;
  /** Absent when neither the session nor the library has the category. */
  name?: string;
}

/** Prefers the session's snapshot. A results file need not have one, so the library is next. */
export function resolveSessionCategory(
  session: Session,
  categoryId: string,
  categoriesById: ReadonlyMap<string, Category>,
): SessionCategory {
  const category =
    session.categorySnapshots?.find(({ id }) => id === categoryId) ??
    categoriesById.get(categoryId);
  return category ? { key: getOriginId(category), name: category.name } : { key: categoryId };
}
