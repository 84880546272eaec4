import type { ReactNode } from 'react';

import { StudentHomeScreen } from '@/components/player/home/StudentHomeScreen';
import { useModulePreload } from '@/hooks/useModulePreload';

async function importPlayRoute(): Promise<void> {
  await import('./play/[lessonId]');
}

export default function StudentRoute(): ReactNode {
  useModulePreload(importPlayRoute);
  return <StudentHomeScreen />;
}
