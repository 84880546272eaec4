import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useAppStore';
import { selectActiveStudent } from '@/store/selectors';
import { renameActiveStudent } from '@/store/studentThunks';

import { StudentNameDialog } from './StudentNameDialog';

interface StudentNameGateProps {
  onCancel: () => void;
  children: ReactNode;
}

/** Renders `children` once the active student, and each of that student's sessions, has a name. */
export function StudentNameGate({ onCancel, children }: StudentNameGateProps): ReactNode {
  const { t } = useTranslation();
  const student = useAppSelector(selectActiveStudent);
  const [hasName, setHasName] = useState(Boolean(student?.name));
  if (hasName) return children;
  return (
    <StudentNameDialog
      title={t('students.askName.title')}
      message={t('students.askName.message')}
      saveName={renameActiveStudent}
      onSaved={() => setHasName(true)}
      onCancel={onCancel}
    />
  );
}
