import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryPickerSheet } from '@/components/categories/CategoryPickerSheet';
import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { getCategoryColor } from '@/lib/library/categoryColor';
import { findByIds } from '@/lib/library/indexById';
import { selectLibraryIndex } from '@/store/librarySelectors';

interface CardCategoriesFieldProps {
  categoryIds: readonly string[];
  onChange: (categoryIds: string[]) => void;
}

/** The categories that hold the card. Renders nothing until the library has a category. */
export function CardCategoriesField({
  categoryIds,
  onChange,
}: CardCategoriesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { categoriesById } = useAppSelector(selectLibraryIndex);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  if (categoriesById.size === 0) return null;

  return (
    <Section title={t(categoryIds.length > 0 ? 'cards.categories' : 'cards.noCategories')}>
      <View style={styles.chips}>
        {findByIds(categoryIds, categoriesById).map((category) => (
          <Chip
            key={category.id}
            label={category.name}
            dotColor={getCategoryColor(category)}
            onPress={openPicker}
          />
        ))}
        <Chip
          label={t('navigation.add')}
          accessibilityLabel={t('cards.selection.addToCategory')}
          icon={Plus}
          color="primary"
          onPress={openPicker}
        />
      </View>
      {isPickerOpen && (
        <CategoryPickerSheet
          selectedIds={categoryIds}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
