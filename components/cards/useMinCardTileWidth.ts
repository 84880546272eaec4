import { useLayout } from '@/components/ui/useLayout';

const MIN_WIDTHS = { stacked: 68, narrow: 96, wide: 132 };

/** Returns the narrowest tile at 100% text size. */
export function useMinCardTileWidth(): number {
  const { isStacked, isWide } = useLayout();
  if (isStacked) return MIN_WIDTHS.stacked;
  return isWide ? MIN_WIDTHS.wide : MIN_WIDTHS.narrow;
}
