import type { PropsWithChildren, ReactNode } from 'react';

export function RenderErrorBoundary({ children }: PropsWithChildren): ReactNode {
  return children;
}
