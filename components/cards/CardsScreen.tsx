import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewRecordButton } from '@/components/navigation/NewRecordButton';
import { TabPage } from '@/components/navigation/TabPage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/components/ui/theme';
import { useLayout } from '@/components/ui/useLayout';
import { BAR_MAX_TEXT_SCALE } from '@/constants/theme';
import type { Card } from '@/lib/library/schemas';

import { AddImagesButton } from './AddImagesButton';
import { CardSearchControls } from './CardSearchControls';
import { CardTile } from './CardTile';
import { SelectionActionBar } from './SelectionActionBar';
import { useCardSearch } from './useCardSearch';
import { useCardSelection } from './useCardSelection';
import { useMinCardTileWidth } from './useMinCardTileWidth';

export function CardsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { isWide } = useLayout();
  const { textScale } = useTheme();
  const search = useCardSearch();
  const selection = useCardSelection();
  const minTileWidth = useMinCardTileWidth();
  const [isSelecting, setIsSelecting] = useState(false);
  const { selectedIds, toggleCard } = selection;
  const hasCards = search.totalCount > 0;
  if (isSelecting && !hasCards) setIsSelecting(false);

  const openCard = useCallback((card: Card) => router.navigate(`/card/${card.id}`), [router]);
  const toggleCardSelection = useCallback(
    (card: Card) => {
      setIsSelecting(true);
      toggleCard(card);
    },
    [toggleCard],
  );

  function stopSelecting(): void {
    setIsSelecting(false);
    selection.clearSelection();
  }

  return (
    <TabPage
      title={t('navigation.cards')}
      titleActions={
        <>
          {hasCards && (
            <Button
              label={t(isSelecting ? 'common.done' : 'cards.selection.start')}
              variant="secondary"
              size="compact"
              maxTextScale={BAR_MAX_TEXT_SCALE}
              onPress={isSelecting ? stopSelecting : () => setIsSelecting(true)}
            />
          )}
          {!isSelecting && <AddImagesButton size="compact" maxTextScale={BAR_MAX_TEXT_SCALE} />}
          {!isSelecting && <NewRecordButton label={t('cards.new')} href="/card/new" />}
        </>
      }
      footer={
        isSelecting && (
          <SelectionActionBar
            selection={selection}
            matchingCards={search.cards}
            onFinish={stopSelecting}
          />
        )
      }
      list={{
        items: search.cards,
        getItemKey: (card) => card.id,
        renderItem: (card) => (
          <CardTile
            card={card}
            isSelected={isSelecting ? selectedIds.has(card.id) : undefined}
            onPress={isSelecting ? toggleCardSelection : openCard}
            onLongPress={toggleCardSelection}
          />
        ),
        minItemWidth: minTileWidth,
        header: hasCards && (
          <CardSearchControls
            search={search}
            isSideBySide={isWide && textScale <= BAR_MAX_TEXT_SCALE}
          />
        ),
        emptyState: !hasCards && (
          <EmptyState
            illustration="cards"
            title={t('cards.empty.title')}
            message={t('cards.empty.message')}
          >
            <Button
              label={t('cards.empty.action')}
              icon={Plus}
              onPress={() => router.navigate('/card/new')}
            />
          </EmptyState>
        ),
      }}
    />
  );
}
