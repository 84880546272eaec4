import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Heading } from './Heading';
import { Text } from './Text';

interface SectionProps {
  title: string;
  footnote?: string;
  children?: ReactNode;
}

/** A small label above a group of rows or other content. */
export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Heading variant="captionStrong" color="secondaryText" style={styles.caption}>
        {title}
      </Heading>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
});
