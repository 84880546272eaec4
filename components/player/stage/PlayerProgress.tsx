import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { BAR_MAX_TEXT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { getProgress, isTrialComplete, type PlayerState } from '@/lib/player/playerState';

import { StarRow } from '../StarRow';

export function PlayerProgress({ state }: { state: PlayerState }): ReactNode {
  const { t } = useTranslation();
  const { isRetryPass, position, total } = getProgress(state);
  const label = t(isRetryPass ? 'player.retryProgress' : 'player.progress', { position, total });

  if (state.rules.teachingOptions.progressStyle === 'stars') {
    const sortedCount = isTrialComplete(state) ? position : position - 1;
    return (
      <View accessible role="img" aria-label={label}>
        <StarRow count={sortedCount} total={total} size={SIZES.iconLarge} />
      </View>
    );
  }
  return (
    <>
      <View aria-hidden style={styles.label}>
        <Text variant="bodyStrong" color="secondaryText" isCentered maxScale={BAR_MAX_TEXT_SCALE}>
          {label}
        </Text>
      </View>
      <ProgressBar label={label} fraction={position / total} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingBottom: SPACING.xs },
});
