import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { BAR_MAX_TEXT_SCALE, SPACING } from '@/constants/theme';
import type { Card } from '@/lib/library/schemas';

import type { CardSelection } from './useCardSelection';

interface SelectionSummaryProps {
  selection: CardSelection;
  /** The cards that "Select all" adds. */
  matchingCards: readonly Card[];
  /** The buttons that act on the selection. */
  children: ReactNode;
}

export function SelectionSummary({
  selection,
  matchingCards,
  children,
}: SelectionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const canSelectMore = matchingCards.some((card) => !selection.selectedIds.has(card.id));
  return (
    <View style={isWide && styles.wideBar}>
      <View style={styles.row}>
        <Text variant="bodyStrong" maxScale={BAR_MAX_TEXT_SCALE} style={styles.count}>
          {t('cards.selection.count', { count: selection.selectedIds.size })}
        </Text>
        <Button
          label={t(canSelectMore ? 'cards.selection.selectAll' : 'cards.selection.clear')}
          variant="plain"
          size="compact"
          maxTextScale={BAR_MAX_TEXT_SCALE}
          onPress={
            canSelectMore ? () => selection.selectCards(matchingCards) : selection.clearSelection
          }
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wideBar: { flexDirection: 'row', gap: SPACING.sm },
  row: { alignItems: 'center', flexDirection: 'row', flexGrow: 1 },
  count: { flex: 1, paddingLeft: SPACING.xs },
});
