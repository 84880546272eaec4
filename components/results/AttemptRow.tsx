import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useLayout } from '@/components/ui/useLayout';
import { useAppSelector } from '@/hooks/useAppStore';
import { getCardKey } from '@/lib/results/attempts';
import { formatCategoryName, formatSeconds } from '@/lib/results/describeResults';
import { joinDetails } from '@/lib/results/joinDetails';
import { resolveSessionCategory } from '@/lib/results/resolveSessionCategory';
import type { Attempt, Session } from '@/lib/results/schemas';
import { selectCardsByOrigin, selectCategoriesByOrigin } from '@/store/resultSelectors';

import { StatusLabel } from './StatusLabel';

const OUTCOME_STYLES = {
  correct: { icon: CircleCheck, color: 'success' },
  prompted: { icon: HandHelping, color: 'warning' },
  wrong: { icon: CircleX, color: 'error' },
} as const;

function getOutcome({ isCorrect, isPrompted }: Attempt): keyof typeof OUTCOME_STYLES {
  if (!isCorrect) return 'wrong';
  return isPrompted ? 'prompted' : 'correct';
}

export function AttemptRow({
  session,
  attempt,
}: {
  session: Session;
  attempt: Attempt;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const { isStacked } = useLayout();
  const cards = useAppSelector(selectCardsByOrigin);
  const categories = useAppSelector(selectCategoriesByOrigin);
  const card = cards.get(attempt.cardId) ?? cards.get(getCardKey(attempt));
  const getCategoryName = (id: string): string =>
    formatCategoryName(resolveSessionCategory(session, id, categories), t);
  const outcome = getOutcome(attempt);
  return (
    <View accessible>
      <RowContent
        leading={<Thumbnail imageHash={card?.imageHash} />}
        title={attempt.cardLabel}
        description={t(
          attempt.isCorrect ? 'results.attempt.chose' : 'results.attempt.choseInstead',
          {
            chosen: getCategoryName(attempt.chosenCategoryId),
            correct: getCategoryName(attempt.correctCategoryId),
          },
        )}
        accessory={
          <View style={isStacked ? styles.stackedOutcome : styles.outcome}>
            <StatusLabel {...OUTCOME_STYLES[outcome]} text={t(`results.attempt.${outcome}`)} />
            <Text variant="caption" color="secondaryText">
              {joinDetails(
                attempt.isRetry && t('results.attempt.retry'),
                formatSeconds(attempt.responseMs, i18n),
              )}
            </Text>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'flex-end' },
  stackedOutcome: { alignSelf: 'stretch' },
});
