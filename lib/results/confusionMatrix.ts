import maxBy from 'lodash/maxBy';

import type { Category } from '@/lib/library/schemas';

import { getUnpromptedAttempts } from './attempts';
import { resolveSessionCategory, type SessionCategory } from './resolveSessionCategory';
import type { Session } from './schemas';

export interface ConfusionCell {
  correct: SessionCategory;
  chosen: SessionCategory;
  count: number;
}

export interface ConfusionMatrix {
  /** One row for each correct category. Its cells are the chosen categories, in the same order. */
  rows: { category: SessionCategory; cells: ConfusionCell[] }[];
  mostFrequentError?: ConfusionCell;
}

/** `sessions` must be newest first, so that each category has its latest name and order. */
export function buildConfusionMatrix(
  sessions: readonly Session[],
  categoriesById: ReadonlyMap<string, Category>,
): ConfusionMatrix {
  const categoriesByKey = new Map<string, SessionCategory>();
  const countsByPair = new Map<string, number>();

  function registerCategory(session: Session, categoryId: string): SessionCategory {
    const category = resolveSessionCategory(session, categoryId, categoriesById);
    if (!categoriesByKey.has(category.key)) categoriesByKey.set(category.key, category);
    return category;
  }

  for (const session of sessions) {
    for (const { id } of session.categorySnapshots ?? []) registerCategory(session, id);
    for (const attempt of getUnpromptedAttempts(session)) {
      const pairKey = getPairKey(
        registerCategory(session, attempt.correctCategoryId),
        registerCategory(session, attempt.chosenCategoryId),
      );
      countsByPair.set(pairKey, (countsByPair.get(pairKey) ?? 0) + 1);
    }
  }

  const categories = [...categoriesByKey.values()];
  const rows = categories.map((correct) => ({
    category: correct,
    cells: categories.map((chosen) => ({
      correct,
      chosen,
      count: countsByPair.get(getPairKey(correct, chosen)) ?? 0,
    })),
  }));
  const errors = rows
    .flatMap((row) => row.cells)
    .filter((cell) => cell.correct !== cell.chosen && cell.count > 0);
  return { rows, mostFrequentError: maxBy(errors, (cell) => cell.count) };
}

function getPairKey(correct: SessionCategory, chosen: SessionCategory): string {
  return `${correct.key} ${chosen.key}`;
}
