import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';

import { OrderedCell } from './OrderedCell';

const DRAW_DISTANCES = { unscrolled: 50, scrolled: 500 };

type DesktopListProps = Pick<
  FlashListProps<unknown>,
  'CellRendererComponent' | 'drawDistance' | 'onScroll'
>;

/**
 * Returns the FlashList props that differ on desktop. A browser loads images on the thread that
 * renders, so cells outside the viewport would delay the visible images. They wait for a scroll.
 */
export function useDesktopListProps(onScroll: ScrollViewProps['onScroll']): DesktopListProps {
  const [hasScrolled, setHasScrolled] = useState(false);
  if (Platform.OS !== 'web') return {};
  return {
    CellRendererComponent: OrderedCell,
    drawDistance: hasScrolled ? DRAW_DISTANCES.scrolled : DRAW_DISTANCES.unscrolled,
    onScroll(event) {
      setHasScrolled(true);
      onScroll?.(event);
    },
  };
}
