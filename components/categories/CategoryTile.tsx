import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { joinLabelParts, RowContent } from '@/components/ui/RowContent';
import { Surface } from '@/components/ui/Surface';
import { getTintColor, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/components/ui/useLayout';
import { SIZES, SPACING } from '@/constants/theme';
import { getCategoryColor } from '@/lib/library/categoryColor';
import type { Category } from '@/lib/library/schemas';

import { CategoryThumbnail } from './CategoryThumbnail';

interface CategoryTileProps {
  category: Category;
  onOpenMenu: (category: Category) => void;
}

export const CategoryTile = memo(function CategoryTile({
  category,
  onOpenMenu,
}: CategoryTileProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { isDark } = useTheme();
  const { isStacked } = useLayout();
  const cardCountText = t('common.cardCount', { count: category.cardIds.length });
  return (
    <Surface style={styles.fill}>
      <Touchable
        label={joinLabelParts(category.name, cardCountText)}
        feedback="highlight"
        onPress={() => router.navigate(`/category/${category.id}`)}
        style={[styles.fill, !isStacked && styles.row]}
      >
        <View
          style={[
            styles.panel,
            { backgroundColor: getTintColor(getCategoryColor(category), isDark) },
          ]}
        >
          <CategoryThumbnail category={category} />
        </View>
        <View style={!isStacked && styles.texts}>
          <RowContent title={category.name} description={cardCountText} />
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon={Ellipsis}
          label={t('common.moreOptions', { name: category.name })}
          color="secondaryText"
          onPress={() => onOpenMenu(category)}
        />
      </View>
    </Surface>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  panel: { justifyContent: 'center', padding: SPACING.lg },
  texts: { flex: 1, justifyContent: 'center', paddingRight: SIZES.touchTarget },
  menuButton: { position: 'absolute', right: SPACING.sm, top: SPACING.lg },
});
