import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPINNER_DELAY_MS } from '@/constants/motion';
import { SPACING } from '@/constants/theme';

import { useTheme } from './theme';

/** Appears after SPINNER_DELAY_MS, so that quick work does not flash it. */
export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timerId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timerId);
  }, []);

  return (
    <View style={styles.container}>
      {isVisible && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} size="large" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
