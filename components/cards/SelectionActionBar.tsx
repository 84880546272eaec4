import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { Card } from '@/lib/library/schemas';

import { AddToCategorySheet } from './AddToCategorySheet';
import { DeleteCardsDialog } from './DeleteCardsDialog';
import { SelectionSummary } from './SelectionSummary';
import type { CardSelection } from './useCardSelection';

interface SelectionActionBarProps {
  selection: CardSelection;
  matchingCards: readonly Card[];
  onFinish: () => void;
}

export function SelectionActionBar({
  selection,
  matchingCards,
  onFinish,
}: SelectionActionBarProps): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'addToCategory' | 'delete'>();
  const cardIds = [...selection.selectedIds];
  const buttonProps = {
    size: 'compact',
    maxTextScale: 1,
    isDisabled: cardIds.length === 0,
  } as const;
  const closeDialog = (): void => setDialog(undefined);

  useAndroidBack(true, onFinish);

  return (
    <SelectionSummary selection={selection} matchingCards={matchingCards}>
      <ButtonRow>
        <Button
          {...buttonProps}
          label={t('cards.selection.addToCategory')}
          icon={Shapes}
          onPress={() => setDialog('addToCategory')}
        />
        <Button
          {...buttonProps}
          label={t('cards.selection.delete')}
          variant="secondary"
          icon={Trash}
          onPress={() => setDialog('delete')}
        />
      </ButtonRow>
      {dialog === 'addToCategory' && (
        <AddToCategorySheet cardIds={cardIds} onAdded={onFinish} onCancel={closeDialog} />
      )}
      {dialog === 'delete' && (
        <DeleteCardsDialog cardIds={cardIds} onDeleted={onFinish} onCancel={closeDialog} />
      )}
    </SelectionSummary>
  );
}
