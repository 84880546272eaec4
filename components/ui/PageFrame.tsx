import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';

import { Heading } from './Heading';
import { PageFocusEffects } from './PageFocusEffects';
import { PageHeader, type PageHeaderOptions } from './PageHeader';
import { createStyles } from './theme';
import { useLayout } from './useLayout';
import { usePageColumn, type PageColumn } from './usePageColumn';

const LARGE_TITLE_MAX_TEXT_SCALE = 1.4;

export interface PageOptions extends PageHeaderOptions {
  /** Shown beside the large title. */
  titleActions?: ReactNode;
  /** Stays between the header and the scrolling content, for an error or a progress bar. */
  banner?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  maxWidth?: number;
}

interface PageParts {
  /** The first item of the scrolling content. */
  largeTitle: ReactNode;
  scrollProps: ScrollViewProps;
  column: PageColumn;
}

interface PageFrameProps extends PageOptions {
  renderContent: (parts: PageParts) => ReactNode;
}

/** What Page and ListPage share: header, collapsing title, safe areas and keyboard avoidance. */
export function PageFrame({
  titleActions,
  banner,
  footer,
  maxWidth,
  renderContent,
  ...header
}: PageFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = usePageColumn(maxWidth);
  const { hasSidebar, isStacked } = useLayout();
  const titleRef = useRef<View>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);

  const largeTitle = header.variant !== 'form' && (
    <View style={styles.titleRow}>
      <Heading
        ref={titleRef}
        level={1}
        variant="largeTitle"
        maxScale={LARGE_TITLE_MAX_TEXT_SCALE}
        style={styles.title}
      >
        {header.title}
      </Heading>
      {titleActions ? (
        <View style={isStacked ? styles.ungrouped : styles.titleActions}>{titleActions}</View>
      ) : null}
    </View>
  );
  // iOS can inset the scroll view itself, but that would leave a footer under the keyboard.
  const hasNativeKeyboardInset = Platform.OS === 'ios' && !footer;
  const scrollProps: ScrollViewProps = {
    automaticallyAdjustKeyboardInsets: hasNativeKeyboardInset,
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onScroll: (event) =>
      setIsCollapsed(event.nativeEvent.contentOffset.y > TYPOGRAPHY.largeTitle.lineHeight),
  };
  const { paddingLeft, paddingRight, paddingBottom } = column;

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      enabled={!hasNativeKeyboardInset}
      style={styles.page}
    >
      <View style={{ paddingTop: insets.top, paddingLeft, paddingRight }}>
        {/* Beside the sidebar, which names the tab and has its controls, a header would be empty. */}
        {hasSidebar && header.variant === 'tab' ? (
          <View style={styles.topMargin} />
        ) : (
          <PageHeader {...header} isCollapsed={isCollapsed} titleRef={titleRef} />
        )}
        {banner ? <View style={styles.banner}>{banner}</View> : null}
      </View>
      {renderContent({
        largeTitle,
        scrollProps,
        column: footer ? { ...column, paddingBottom: SPACING.lg } : column,
      })}
      {footer ? (
        <View style={[styles.footer, { paddingLeft, paddingRight, paddingBottom }]}>{footer}</View>
      ) : null}
      <PageFocusEffects title={header.title} titleRef={titleRef} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  page: { backgroundColor: colors.background, flex: 1 },
  topMargin: { height: SPACING.lg },
  titleRow: {
    alignContent: 'center',
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  title: { flexGrow: 1 },
  titleActions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, maxWidth: '100%' },
  // Very large buttons wrap one by one, so that the first can stay beside the title.
  ungrouped: { display: 'contents' },
  banner: { gap: SPACING.sm, paddingBottom: SPACING.md },
  footer: {
    borderTopColor: colors.divider,
    borderTopWidth: SIZES.border,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
  },
}));
