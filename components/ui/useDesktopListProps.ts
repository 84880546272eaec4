import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';

import { OrderedCell } from './OrderedCell';

const DRAW_DISTANCES = { unscrolled: 50, scrolled: 500 };

type DesktopListProps = Pick<
  FlashListProps<unknown>,
  'CellRendererComponent' | 'drawDistance' | 'onScroll' | 'overrideProps'
>;

/**
 * Returns the FlashList props that differ on desktop. A browser loads images on the thread that
 * renders, so cells outside the viewport would delay the visible images. They wait for a scroll.
 */
export function useDesktopListProps(
  onScroll: ScrollViewProps['onScroll'],
  paddingBottom: number,
): DesktopListProps {
  const [hasScrolled, setHasScrolled] = useState(false);
  if (Platform.OS !== 'web') return {};
  return {
    CellRendererComponent: OrderedCell,
    drawDistance: hasScrolled ? DRAW_DISTANCES.scrolled : DRAW_DISTANCES.unscrolled,
    // The browser then scrolls a focused control clear of the floating dock.
    overrideProps: { style: { scrollPaddingBottom: paddingBottom } },
    onScroll(event) {
      setHasScrolled(true);
      onScroll?.(event);
    },
  };
}
