import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListRow, type ListRowProps } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface SheetAction extends ListRowProps {
  /** The caller replaces this sheet with another, so the action does not call `onClose`. */
  isSubmenu?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A menu of actions. It closes before it runs the chosen one. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.cancel')} variant="plain" onPress={onClose} />}
    >
      <RowGroup>
        {actions.map(({ isSubmenu, ...action }) => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              if (!isSubmenu) onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
