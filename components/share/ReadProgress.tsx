import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskProgress } from '@/components/ui/TaskProgress';

/** The part of the files that has been read. As a prop, it would render the whole sheet again. */
export const ReadFractionContext = createContext(0);

interface ReadProgressProps {
  fileCount: number;
  onStop: () => void;
}

export function ReadProgress({ fileCount, onStop }: ReadProgressProps): ReactNode {
  const { t } = useTranslation();
  const fraction = useContext(ReadFractionContext);
  const label = t('share.import.progress', { count: fileCount });
  return <TaskProgress label={label} fraction={fraction} onStop={onStop} />;
}
