import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListRow, type ListRowProps } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  title: string;
  actions: readonly ListRowProps[];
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
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
