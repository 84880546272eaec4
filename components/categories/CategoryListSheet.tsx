import { Fragment, type ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SheetGrid } from '@/components/ui/SheetGrid';
import { Surface } from '@/components/ui/Surface';
import { SPACING } from '@/constants/theme';
import type { Category } from '@/lib/library/schemas';

import { CategorySearchField } from './CategorySearchField';
import { useCategorySearch } from './useCategorySearch';

interface CategoryListSheetProps {
  title: string;
  footer: ReactNode;
  renderRow: (category: Category) => ReactNode;
  onClose: () => void;
}

/** Every category as a row. A long list is searchable and virtualized. */
export function CategoryListSheet({ renderRow, ...sheetProps }: CategoryListSheetProps): ReactNode {
  const search = useCategorySearch();
  return (
    <Sheet {...sheetProps} isFullHeight={search.isSearchable}>
      {search.isSearchable ? (
        <SheetGrid
          items={search.categories}
          getItemKey={(category) => category.id}
          renderItem={(category) => <Surface>{renderRow(category)}</Surface>}
          gap={SPACING.sm}
          header={<CategorySearchField search={search} />}
        />
      ) : (
        <RowGroup>
          {search.categories.map((category) => (
            <Fragment key={category.id}>{renderRow(category)}</Fragment>
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
