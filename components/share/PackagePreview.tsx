import type { ReactNode } from 'react';

import type { PackageContent } from '@/lib/packages/packageContent';

import { BackupPreview } from './BackupPreview';
import { LessonsPreview } from './LessonsPreview';
import type { PreviewProps } from './PreviewLayout';
import { ResultsPreview } from './ResultsPreview';

export function PackagePreview({
  content,
  ...props
}: PreviewProps & { content: PackageContent }): ReactNode {
  switch (content.packageType) {
    case 'lessons':
      return <LessonsPreview content={content} {...props} />;
    case 'results':
      return <ResultsPreview content={content} {...props} />;
    case 'backup':
      return <BackupPreview content={content} {...props} />;
  }
}
