import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TargetFace } from '@/components/player/stage/TargetFace';
import { StarRow } from '@/components/player/StarRow';
import { useAccess } from '@/components/player/useAccess';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/components/ui/theme';
import { usePageColumn } from '@/components/ui/usePageColumn';
import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { SIZES, SPACING } from '@/constants/theme';
import { calculatePlayerLayout, TARGET_GAP_PT } from '@/lib/player/calculatePlayerLayout';

const MAX_STAGE_WIDTH_PT = 380;

/** A small lesson screen, drawn with the settings of the enclosing AccessProvider. */
export function DisplayPreview(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textScale } = useTheme();
  const { background } = useAccess();
  const width = usePageColumn(MAX_STAGE_WIDTH_PT).width - 2 * (SPACING.lg + SIZES.border);
  const targets = [
    { id: 'first', name: t('access.display.sample.firstCategory'), color: CATEGORY_COLORS.purple },
    { id: 'second', name: t('access.display.sample.secondCategory'), color: CATEGORY_COLORS.cyan },
  ];
  const layout = calculatePlayerLayout({
    width,
    height: width,
    textScale,
    names: targets.map(({ name }) => name),
  });

  return (
    <Surface
      accessible
      role="img"
      aria-label={t('access.display.preview')}
      isPadded
      style={[styles.stage, background !== 'white' && styles.pageBackground]}
    >
      <Surface style={styles.card}>
        <Text variant="title">{t('access.display.sample.card')}</Text>
        <StarRow count={1} total={1} size={SIZES.studentTouchTarget} />
      </Surface>
      {background === 'standard' && (
        <Text variant="bodyStrong" color="secondaryText" isCentered>
          {t('player.question')}
        </Text>
      )}
      <View style={[styles.targets, { width }]}>
        {targets.map((target, index) => (
          <TargetFace
            key={target.id}
            target={target}
            status="idle"
            layout={layout.target}
            isHighlighted={index === 0}
          />
        ))}
      </View>
    </Surface>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { alignItems: 'center' },
  pageBackground: { backgroundColor: colors.background },
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.md,
  },
  targets: { flexDirection: 'row', flexWrap: 'wrap', gap: TARGET_GAP_PT },
}));
