import { useLayout } from '@/components/ui/useLayout';

const MIN_WIDTHS = { stacked: 68, narrow: 96, wide: 132 };

/** Returns the narrowest tile at 100% text size. */
export function useMinCardTileWidth(): number {
  const { isShort, isStacked, isWide } = useLayout();
  if (isStacked) return MIN_WIDTHS.stacked;
  return isWide && !isShort ? MIN_WIDTHS.wide : MIN_WIDTHS.narrow;
}
