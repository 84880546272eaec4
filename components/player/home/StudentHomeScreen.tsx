import type { ReactNode } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectActiveStudent } from '@/store/selectors';

import { AccessProvider } from '../AccessProvider';
import { StudentHome } from './StudentHome';

export function StudentHomeScreen(): ReactNode {
  const student = useAppSelector(selectActiveStudent);
  return (
    <AccessProvider settings={student?.accessSettings}>
      <StudentHome studentName={student?.name ?? ''} />
    </AccessProvider>
  );
}
