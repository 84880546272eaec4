import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAppSelector } from '@/hooks/useAppStore';
import { joinDetails } from '@/lib/results/joinDetails';
import type { Student } from '@/lib/students/schemas';
import { selectLessons } from '@/store/selectors';
import { addStudent, ensureActiveStudent } from '@/store/studentThunks';

import { AccessSettingsRow } from './AccessSettingsRow';
import { describeAssignedLessons } from './describeAssignedLessons';
import { formatStudentName } from './formatStudentName';
import { StudentAvatar } from './StudentAvatar';
import { StudentNameDialog } from './StudentNameDialog';
import { StudentNameField } from './StudentNameField';
import { useSortedStudents } from './useSortedStudents';

export function StudentsSection(): ReactNode {
  const students = useSortedStudents();
  const [student] = students;
  // The last student of a class may keep a photo or assigned lessons, which must stay editable.
  const isListNeeded = students.length > 1 || student?.imageHash || student?.assignedLessonIds;
  return isListNeeded ? <StudentList students={students} /> : <SingleStudent student={student} />;
}

function SingleStudent({ student }: { student: Student | undefined }): ReactNode {
  const router = useRouter();
  const { runWrite, errorMessage } = useWriteAction();
  return (
    <>
      <StudentNameField
        student={student}
        renderFooter={(hasUnsavedName) => (
          <RowGroup>
            <AccessSettingsRow
              onPress={() =>
                runWrite(ensureActiveStudent(), ({ id }) => router.navigate(`/access/${id}`))
              }
            />
            <AddStudentRow hasUnsavedName={hasUnsavedName} />
          </RowGroup>
        )}
      />
      <FieldError message={errorMessage} />
    </>
  );
}

function StudentList({ students }: { students: Student[] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const lessons = useAppSelector(selectLessons);

  function describeStudent(student: Student): string {
    const scanMode = student.accessSettings?.scanMode ?? 'off';
    return joinDetails(
      describeAssignedLessons(student, lessons, t),
      scanMode !== 'off' && t(`access.scanning.modes.${scanMode}`),
    );
  }

  return (
    <Section title={t('students.title')}>
      <RowGroup>
        {students.map((student) => (
          <ListRow
            key={student.id}
            leading={<StudentAvatar student={student} />}
            title={formatStudentName(student.name, t)}
            description={describeStudent(student)}
            hasChevron
            onPress={() => router.navigate(`/students/${student.id}`)}
          />
        ))}
        <AddStudentRow />
      </RowGroup>
    </Section>
  );
}

/** Adding a student replaces the name field, so its text must be saved first. */
function AddStudentRow({ hasUnsavedName }: { hasUnsavedName?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={UserPlus}
        title={t('students.add')}
        description={t(hasUnsavedName ? 'students.saveNameFirst' : 'students.addDescription')}
        isDisabled={hasUnsavedName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <StudentNameDialog
          title={t('students.add')}
          saveName={addStudent}
          onSaved={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
