import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { PageFrame, type PageOptions } from './PageFrame';

interface PageProps extends PageOptions {
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A routed screen whose content scrolls in one centered column. */
export function Page({ scrollRef, children, ...options }: PageProps): ReactNode {
  return (
    <PageFrame
      {...options}
      renderContent={({ largeTitle, scrollProps, column: { width, ...padding } }) => (
        <ScrollView
          ref={scrollRef}
          {...scrollProps}
          contentContainerStyle={[styles.content, padding]}
        >
          {largeTitle}
          {children}
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs },
});
