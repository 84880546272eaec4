import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { CategoryPickerSheet } from '@/components/categories/CategoryPickerSheet';
import { CategoryThumbnail } from '@/components/categories/CategoryThumbnail';
import { ReorderMenu } from '@/components/forms/ReorderMenu';
import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowContent } from '@/components/ui/RowContent';
import { Section } from '@/components/ui/Section';
import { Surface } from '@/components/ui/Surface';
import { createStyles } from '@/components/ui/theme';
import { useLayout } from '@/components/ui/useLayout';
import { useSortableProps } from '@/components/ui/useSortableProps';
import { MAX_LESSON_CATEGORY_COUNT } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import {
  listUniqueCards,
  type ResolvedCategory,
  type ResolvedLesson,
} from '@/lib/library/resolveLesson';
import { selectCategories } from '@/store/selectors';

interface LessonCategoriesFieldProps {
  lesson: ResolvedLesson;
  isInvalid: boolean;
  onChange: (categoryIds: string[]) => void;
}

export function LessonCategoriesField({
  lesson,
  isInvalid,
  onChange,
}: LessonCategoriesFieldProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const sortableProps = useSortableProps();
  const hasCategories = useAppSelector((state) => selectCategories(state).length > 0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [menuCategory, setMenuCategory] = useState<ResolvedCategory>();
  const canAddCategory = lesson.categories.length < MAX_LESSON_CATEGORY_COUNT;

  return (
    <Section title={t('lessons.categories', { count: listUniqueCards(lesson).length })}>
      <Surface>
        <Sortable.Grid
          {...sortableProps}
          customHandle
          // The handle does nothing else, so its drag needs no hold and may start with a fast move.
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          overDrag="none"
          data={lesson.categories}
          renderItem={({ item }) => (
            <CategoryRow category={item} onOpenMenu={() => setMenuCategory(item)} />
          )}
          onDragEnd={({ data }) => onChange(data.map((category) => category.id))}
        />

        {hasCategories && (
          <ListRow
            title={t('categories.choose')}
            titleColor="primary"
            icon={ListChecks}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {hasCategories && canAddCategory && <Divider />}
        {canAddCategory && (
          <ListRow
            title={t('categories.new')}
            titleColor="primary"
            icon={Plus}
            onPress={() => router.navigate('/category/new')}
          />
        )}
      </Surface>
      {isInvalid && <FieldError message={t('lessons.categoryCountError')} />}
      {isPickerOpen && (
        <CategoryPickerSheet
          selectedIds={lesson.categoryIds}
          maxCount={MAX_LESSON_CATEGORY_COUNT}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {menuCategory && (
        <ReorderMenu
          name={menuCategory.name}
          id={menuCategory.id}
          ids={lesson.categoryIds}
          removeLabel={t('lessons.removeCategory')}
          onChange={onChange}
          onClose={() => setMenuCategory(undefined)}
        />
      )}
    </Section>
  );
}

function CategoryRow({
  category,
  onOpenMenu,
}: {
  category: ResolvedCategory;
  onOpenMenu: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon icon={GripVertical} color="secondaryText" />
        </View>
      </Sortable.Handle>
      <View style={styles.rowContent}>
        <RowContent
          leading={!isStacked && <CategoryThumbnail category={category} />}
          title={category.name}
          description={t('common.cardCount', { count: category.cards.length })}
        />
      </View>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreOptions', { name: category.name })}
        color="secondaryText"
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderBottomColor: colors.divider,
    borderBottomWidth: SIZES.border,
    flexDirection: 'row',
    paddingRight: SPACING.xs,
  },
  handle: {
    alignItems: 'center',
    height: SIZES.row,
    justifyContent: 'center',
    touchAction: 'none',
    width: SIZES.touchTarget,
  },
  rowContent: { flex: 1, marginHorizontal: -SPACING.lg, pointerEvents: 'none' },
}));
