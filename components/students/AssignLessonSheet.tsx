import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import type { Lesson } from '@/lib/library/schemas';
import { isLessonAssigned } from '@/lib/students/isLessonAssigned';
import { selectLessons } from '@/store/selectors';
import { toggleLessonAssignment } from '@/store/studentThunks';

import { describeAssignedLessons } from './describeAssignedLessons';
import { formatStudentName } from './formatStudentName';
import { useSortedStudents } from './useSortedStudents';

interface AssignLessonSheetProps {
  lesson: Pick<Lesson, 'id' | 'title'>;
  onClose: () => void;
}

/** Chooses the students who see `lesson`. Each change is stored at once. */
export function AssignLessonSheet({ lesson, onClose }: AssignLessonSheetProps): ReactNode {
  const { t } = useTranslation();
  const students = useSortedStudents();
  const lessons = useAppSelector(selectLessons);
  const { runWrite, errorMessage } = useWriteAction();
  return (
    <Sheet
      title={t('students.assign.title', { lesson: lesson.title })}
      onClose={onClose}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Text variant="caption" color="secondaryText" isCentered>
        {t('students.assign.explanation')}
      </Text>
      <RowGroup>
        {students.map((student) => (
          <ChoiceRow
            key={student.id}
            role="checkbox"
            title={formatStudentName(student.name, t)}
            description={describeAssignedLessons(student, lessons, t)}
            isSelected={isLessonAssigned(student, lesson.id)}
            onPress={() => runWrite(toggleLessonAssignment(student.id, lesson.id))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
