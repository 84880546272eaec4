import sortBy from 'lodash/sortBy';
import { useLayoutEffect, type ReactNode, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface OrderedCellProps extends Omit<ViewProps, 'onLayout'> {
  index: number;
  ref: RefObject<View | null>;
  onLayout: (event: Pick<LayoutChangeEvent, 'nativeEvent'>) => void;
}

/** In react-native-web a view's ref is its DOM element. */
function getElement(ref: RefObject<View | null>): Element {
  return ref.current as unknown as Element;
}

function getCellIndex(cell: Element): number {
  return Number(cell.getAttribute('data-index'));
}

function isOutOfOrder(first: Element | null, second: Element | null): boolean {
  return first !== null && second !== null && getCellIndex(first) > getCellIndex(second);
}

function isBefore(first: Element, second: Element): boolean {
  return Boolean(first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING);
}

/** An element loses focus when it moves, so the others move around the focused cell. */
function sortCells(container: Element): void {
  const cells = sortBy(container.children, getCellIndex);
  const anchorCell =
    cells.find((cell) => cell.contains(document.activeElement)) ??
    cells[Math.floor(cells.length / 2)];
  if (!anchorCell) return;
  const anchorIndex = cells.indexOf(anchorCell);

  let previousCell = anchorCell;
  for (const cell of cells.slice(anchorIndex + 1)) {
    if (isBefore(cell, previousCell)) previousCell.after(cell);
    previousCell = cell;
  }
  let nextCell = anchorCell;
  for (const cell of cells.slice(0, anchorIndex).reverse()) {
    if (isBefore(nextCell, cell)) nextCell.before(cell);
    nextCell = cell;
  }
}

/**
 * A FlashList cell for desktop that keeps the DOM in list order, which Tab and screen readers
 * follow. FlashList only repositions a recycled cell. Phones traverse views by screen position.
 */
export function OrderedCell({ index, ref, onLayout, ...props }: OrderedCellProps): ReactNode {
  useLayoutEffect(() => {
    const cell = getElement(ref);
    const isMisplaced =
      isOutOfOrder(cell.previousElementSibling, cell) ||
      isOutOfOrder(cell, cell.nextElementSibling);
    if (isMisplaced && cell.parentElement) sortCells(cell.parentElement);
  }, [index, ref]);

  // FlashList needs only the size. A View's own `onLayout` also measures all of its ancestors.
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => {
      if (entry) onLayout({ nativeEvent: { layout: entry.contentRect } });
    });
    observer.observe(getElement(ref));
    return () => observer.disconnect();
  }, [onLayout, ref]);

  const webProps = { dataSet: { index } };
  return <View ref={ref} {...props} {...webProps} />;
}
