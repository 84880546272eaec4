import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useServices } from '@/hooks/useServices';
import { moveItem } from '@/lib/library/moveItem';

interface ReorderMenuProps {
  name: string;
  id: string;
  ids: readonly string[];
  removeLabel: string;
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

/** Moves or removes one item of an ordered list, without dragging. */
export function ReorderMenu({
  name,
  id,
  ids,
  removeLabel,
  onChange,
  onClose,
}: ReorderMenuProps): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const index = ids.indexOf(id);

  function moveToIndex(toIndex: number): void {
    onChange(moveItem(ids, index, toIndex));
    void screenReader.announceText(
      t('common.reorder.moved', { name, position: toIndex + 1, total: ids.length }),
    );
  }

  function removeItem(): void {
    onChange(ids.filter((otherId) => otherId !== id));
    void screenReader.announceText(t('common.reorder.removed', { name }));
  }

  return (
    <ActionSheet
      title={name}
      onClose={onClose}
      actions={[
        {
          title: t('common.reorder.earlier'),
          icon: ArrowUp,
          isDisabled: index === 0,
          onPress: () => moveToIndex(index - 1),
        },
        {
          title: t('common.reorder.later'),
          icon: ArrowDown,
          isDisabled: index === ids.length - 1,
          onPress: () => moveToIndex(index + 1),
        },
        {
          title: removeLabel,
          titleColor: 'error',
          icon: X,
          onPress: removeItem,
        },
      ]}
    />
  );
}
