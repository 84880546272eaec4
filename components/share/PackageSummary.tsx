import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { countRecords, type SessionIdentity } from '@/lib/packages/countRecords';
import { RECORD_TYPES } from '@/lib/packages/importPlan';
import type { PackageContent } from '@/lib/packages/packageContent';

import { COUNT_KEYS } from './formatRecordCounts';

interface PackageSummaryProps {
  content: PackageContent<SessionIdentity>;
  /** The images above the counts. */
  children?: ReactNode;
}

export function PackageSummary({ content, children }: PackageSummaryProps): ReactNode {
  const { t, i18n } = useTranslation();
  const counts = countRecords(content);
  return (
    <Surface>
      {children}
      <View style={styles.counts}>
        {RECORD_TYPES.map((type) => {
          const count = counts[type];
          if (count === undefined) return null;
          return (
            <View
              key={type}
              accessible
              role="group"
              aria-label={t(COUNT_KEYS[type], { count })}
              style={styles.count}
            >
              <Text variant="title">{count.toLocaleString(i18n.language)}</Text>
              <Text variant="caption" color="secondaryText">
                {t(`share.countLabels.${type}`, { count })}
              </Text>
            </View>
          );
        })}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, padding: SPACING.md },
  count: { alignItems: 'center', flexGrow: 1 },
});
