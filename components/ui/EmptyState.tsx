import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Heading } from './Heading';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { useLayout } from './useLayout';

const MAX_WIDTH_PT = 420;
const TITLE_MAX_TEXT_SCALE = 1.6;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const { isShort, isStacked } = useLayout();
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        {!isShort && !isStacked && <Illustration name={illustration} />}
        <Heading variant="title" maxScale={TITLE_MAX_TEXT_SCALE} isCentered>
          {title}
        </Heading>
        {message !== undefined && (
          <Text color="secondaryText" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', gap: SPACING.md, maxWidth: MAX_WIDTH_PT, width: '100%' },
  summary: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
});
