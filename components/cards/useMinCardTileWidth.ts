import { useLayout } from '@/components/ui/useLayout';

const MIN_WIDTHS_PT = { stacked: 68, narrow: 96, wide: 132 };

/** Returns the narrowest tile at 100% text size. */
export function useMinCardTileWidth(): number {
  const { isShort, isStacked, isWide } = useLayout();
  if (isStacked) return MIN_WIDTHS_PT.stacked;
  return isWide && !isShort ? MIN_WIDTHS_PT.wide : MIN_WIDTHS_PT.narrow;
}
