import { useRouter } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Category } from '@/lib/library/schemas';
import { formatList } from '@/locales/formatList';

/** Author lists borrow a card's image for a category, but its target shows only an initial. */
export function CategoryImageHint({ categories }: { categories: readonly Category[] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const categoriesWithoutImage = categories.filter((category) => !category.imageHash);
  const [firstCategory] = categoriesWithoutImage;
  if (!firstCategory) return null;
  const names = categoriesWithoutImage.map(({ name }) => name);

  return (
    <Notice
      tone="info"
      icon={ImagePlus}
      title={t('lessons.imageHint.title', { names: formatList(names, t) })}
      message={t('lessons.imageHint.message')}
    >
      <Button
        label={t('lessons.imageHint.action', { name: firstCategory.name })}
        variant="secondary"
        size="compact"
        onPress={() => router.navigate(`/category/${firstCategory.id}`)}
      />
    </Notice>
  );
}
