import sortBy from 'lodash/sortBy';
import { useLayoutEffect, type ReactNode, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

interface OrderedCellProps extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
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
export function OrderedCell({ index, ref, ...props }: OrderedCellProps): ReactNode {
  useLayoutEffect(() => {
    // In react-native-web a view's ref is its DOM element.
    const cell = ref.current as unknown as Element;
    const isMisplaced =
      isOutOfOrder(cell.previousElementSibling, cell) ||
      isOutOfOrder(cell, cell.nextElementSibling);
    if (isMisplaced && cell.parentElement) sortCells(cell.parentElement);
  }, [index, ref]);

  const webProps = { dataSet: { index } };
  return <View ref={ref} {...props} {...webProps} />;
}
