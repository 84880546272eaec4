import Merge from 'lucide-react-native/icons/merge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Student } from '@/lib/students/schemas';

import { formatStudentName } from './formatStudentName';
import { MergeStudentDialog } from './MergeStudentDialog';
import { useSortedStudents } from './useSortedStudents';

interface MergeStudentRowProps {
  student: Student;
  onMerged: () => void;
}

export function MergeStudentRow({ student, onMerged }: MergeStudentRowProps): ReactNode {
  const { t } = useTranslation();
  const otherStudents = useSortedStudents().filter(({ id }) => id !== student.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [target, setTarget] = useState<Student>();
  if (otherStudents.length === 0) return null;

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Merge}
          title={t('students.merge.action')}
          description={t('students.merge.description')}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <OptionSheet
          label={t('students.merge.question', { name: formatStudentName(student.name, t) })}
          options={otherStudents.map((value) => ({
            value,
            label: formatStudentName(value.name, t),
          }))}
          value={target}
          onChange={setTarget}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {target && (
        <MergeStudentDialog
          source={student}
          target={target}
          onMerged={() => {
            setTarget(undefined);
            onMerged();
          }}
          onCancel={() => setTarget(undefined)}
        />
      )}
    </>
  );
}
