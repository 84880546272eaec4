import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import type { Category } from '@/lib/library/schemas';

import { DeleteCategoryDialog } from './DeleteCategoryDialog';

export function CategoryMenu({
  category,
  onClose,
}: {
  category: Category;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [isDeleting, setIsDeleting] = useState(false);
  if (isDeleting)
    return <DeleteCategoryDialog category={category} onDeleted={onClose} onCancel={onClose} />;

  return (
    <ActionSheet
      title={category.name}
      onClose={onClose}
      actions={[
        {
          title: t('common.edit'),
          icon: Pencil,
          onPress: () => router.navigate(`/category/${category.id}`),
        },
        {
          title: t('common.duplicate'),
          icon: Copy,
          onPress: () => router.navigate(`/category/new?sourceId=${category.id}`),
        },
        {
          title: t('categories.delete.action'),
          titleColor: 'error',
          icon: Trash,
          isSubmenu: true,
          onPress: () => setIsDeleting(true),
        },
      ]}
    />
  );
}
