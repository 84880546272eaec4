import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Surface } from './Surface';
import { Text } from './Text';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onStop: () => void;
}

export function TaskProgress({ label, fraction, onStop }: TaskProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Surface style={styles.surface}>
      <View style={styles.row}>
        <Text aria-hidden variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <Button label={t('common.stop')} variant="plain" size="compact" onPress={onStop} />
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { padding: SPACING.lg, paddingTop: SPACING.xs },
  row: { alignItems: 'center', flexDirection: 'row' },
  label: { flex: 1, paddingVertical: SPACING.sm },
});
