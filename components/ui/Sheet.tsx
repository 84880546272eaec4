import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

import { DoubleTapGuard } from './DoubleTapGuard';
import { Heading } from './Heading';
import { ModalWindow } from './ModalWindow';
import { SheetPanel } from './SheetPanel';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useLayout } from './useLayout';

const TITLE_MAX_TEXT_SCALE = 1.4;

interface SheetProps {
  title: string;
  /** Called for the scrim, a downward swipe, Android's back button and Escape. */
  onClose: () => void;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  /** For a virtualized list: the sheet takes the full height and does not scroll its children. */
  isFullHeight?: boolean;
  /** For a sheet with several steps: a new value resets the scroll offset and focuses the title. */
  stepKey?: string;
  children?: ReactNode;
}

/**
 * A bottom sheet, or a centered dialog in a wide window. It is open while it is mounted. iOS cannot
 * present two sibling modals: replace one sheet with the next, or render the next inside it.
 */
export function Sheet({
  title,
  onClose,
  footer,
  isFullHeight = false,
  stepKey,
  children,
}: SheetProps): ReactNode {
  const { screenReader } = useServices();
  const { isShort, isStacked } = useLayout();
  const titleRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);

  // At the first step the title is not mounted yet, and ModalWindow focuses it.
  useEffect(() => {
    if (stepKey && titleRef.current) screenReader.focusView(titleRef.current);
  }, [screenReader, stepKey]);

  // Above the keyboard the height is too small for both a searchable list and its footer.
  const isFooterHidden = useIsKeyboardVisible() && isFullHeight;
  const footerView = footer && !isFooterHidden ? <View style={styles.footer}>{footer}</View> : null;
  // In a short window or with very large text, a fixed footer would leave no height for content.
  const isFooterScrolled = (isShort || isStacked) && !isFullHeight;

  return (
    <ModalWindow title={title} titleRef={titleRef} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SheetPanel
          isFullHeight={isFullHeight}
          onClose={onClose}
          header={
            <Heading key={stepKey} ref={titleRef} isCentered maxScale={TITLE_MAX_TEXT_SCALE}>
              {title}
            </Heading>
          }
        >
          {isFullHeight ? (
            <View style={[styles.fill, styles.content]}>{children}</View>
          ) : (
            <ScrollView
              key={stepKey}
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
              style={isFooterScrolled && styles.fullBleed}
              contentContainerStyle={isFooterScrolled && styles.bottomInset}
            >
              <View style={styles.content}>{children}</View>
              {isFooterScrolled && footerView}
            </ScrollView>
          )}
          {!isFooterScrolled && footerView}
        </SheetPanel>
      </KeyboardAvoidingView>
      {stepKey !== undefined && <DoubleTapGuard key={stepKey} />}
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Content that is clipped above the panel's padding looks complete, not scrollable.
  fullBleed: { marginBottom: -SPACING.lg },
  bottomInset: { paddingBottom: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
