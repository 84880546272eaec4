import type { ReactNode } from 'react';

export function UndoBar(): ReactNode {
  return null;
}
