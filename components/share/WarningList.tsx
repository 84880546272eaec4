import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';

/** One notice with a line for each warning. Renders nothing without warnings. */
export function WarningList({ title, warnings }: { title: string; warnings: string[] }): ReactNode {
  if (warnings.length === 0) return null;
  return <Notice tone="warning" title={title} message={warnings.join('\n')} isAnnounced />;
}
