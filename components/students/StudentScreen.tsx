import { useLocalSearchParams, useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import { selectStudents } from '@/store/selectors';
import { countStudentSessions, toggleLessonAssignment, updateStudent } from '@/store/studentThunks';

import { AccessSettingsRow } from './AccessSettingsRow';
import { AssignedLessonsSection } from './AssignedLessonsSection';
import { DeleteStudentDialog } from './DeleteStudentDialog';
import { formatStudentName } from './formatStudentName';
import { GoalRow } from './GoalRow';
import { MergeStudentRow } from './MergeStudentRow';
import { StudentNameField } from './StudentNameField';
import { StudentPhotoField } from './StudentPhotoField';

export function StudentScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const navigateBack = useNavigateBack();
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedStudent = useAppSelector(selectStudents).find((other) => other.id === id);
  const student = useLastDefined(storedStudent);
  const { runWrite, errorMessage } = useWriteAction();
  const [deletion, setDeletion] = useState<{ sessionCount: number }>();
  if (!student) return <NotFoundScreen />;

  return (
    <Page
      title={formatStudentName(student.name, t)}
      banner={errorMessage && <Notice tone="error" title={errorMessage} />}
    >
      {/* The key drops an unsaved name with the student, so that it cannot block the exit. */}
      <StudentNameField key={storedStudent?.id} student={student} />
      <StudentPhotoField
        student={student}
        onChange={(imageHash) => runWrite(updateStudent(id, () => ({ imageHash })))}
      />
      <RowGroup>
        <AccessSettingsRow onPress={() => router.navigate(`/access/${id}`)} />
        <GoalRow student={student} />
      </RowGroup>
      <AssignedLessonsSection
        assignedLessonIds={student.assignedLessonIds}
        onChangeAll={(isAll) =>
          runWrite(updateStudent(id, () => ({ assignedLessonIds: isAll ? undefined : [] })))
        }
        onToggleLesson={(lessonId) => runWrite(toggleLessonAssignment(id, lessonId))}
      />
      <MergeStudentRow student={student} onMerged={navigateBack} />
      <Button
        label={t('students.delete.action')}
        variant="plainDestructive"
        icon={Trash}
        onPress={() =>
          runWrite(countStudentSessions(id), (sessionCount) => setDeletion({ sessionCount }))
        }
      />
      {deletion && (
        <DeleteStudentDialog
          student={student}
          sessionCount={deletion.sessionCount}
          onDeleted={() => {
            setDeletion(undefined);
            navigateBack();
          }}
          onCancel={() => setDeletion(undefined)}
        />
      )}
    </Page>
  );
}
