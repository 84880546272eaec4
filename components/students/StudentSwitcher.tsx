import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWriteAction } from '@/components/forms/useWriteAction';
import { useAuthorModeRequest } from '@/components/pin/useAuthorModeRequest';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { joinLabelParts, RowContent } from '@/components/ui/RowContent';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectActiveStudent, selectSettings } from '@/store/selectors';
import { updateSettings } from '@/store/settingsThunks';
import { addStudent } from '@/store/studentThunks';

import { formatStudentName } from './formatStudentName';
import { StudentAvatar } from './StudentAvatar';
import { StudentPicker } from './StudentPicker';
import { useSortedStudents } from './useSortedStudents';

/** With several students, shows who is playing, and asks on entering Student mode. */
export function StudentSwitcher(): ReactNode {
  const { t } = useTranslation();
  const students = useSortedStudents();
  const activeStudent = useAppSelector(selectActiveStudent);
  const { activeStudentId: chosenStudentId, isStudentChoicePending = false } =
    useAppSelector(selectSettings);
  const { runWrite, errorMessage } = useWriteAction();
  const authorMode = useAuthorModeRequest();
  // A student whose results were imported is not necessarily the one who uses this device.
  const hasLocalStudent = students.some(
    ({ id, isImported }) => !isImported || id === chosenStudentId,
  );
  const hasChoice = students.length > 1 || (students.length === 1 && !hasLocalStudent);
  const [isOpen, setIsOpen] = useState(hasChoice && isStudentChoicePending);

  if (!hasChoice || !activeStudent) return null;

  function selectStudent(activeStudentId: string): void {
    runWrite(updateSettings({ activeStudentId, isStudentChoicePending: false }), () =>
      setIsOpen(false),
    );
  }

  function closePicker(): void {
    // Without a choice, the next child would play under the previous child's name.
    if (isStudentChoicePending) authorMode.requestAuthorMode();
    else setIsOpen(false);
  }

  const title = t('students.playing', { name: formatStudentName(activeStudent.name, t) });
  const description = t('students.switch');
  return (
    <Surface>
      <Touchable
        label={joinLabelParts(title, description)}
        feedback="highlight"
        onPress={() => setIsOpen(true)}
      >
        <RowContent
          title={title}
          description={description}
          leading={<StudentAvatar student={activeStudent} />}
          trailing={<Icon icon={ArrowLeftRight} color="primary" />}
        />
      </Touchable>
      {authorMode.dialog}
      {isOpen && !authorMode.isRequested && (
        <StudentPicker
          students={students}
          errorMessage={errorMessage}
          onSelect={selectStudent}
          footer={
            !hasLocalStudent && (
              <Button
                label={t('students.someoneElse')}
                variant="secondary"
                size="large"
                onPress={() => runWrite(addStudent('', { isActive: true }), () => setIsOpen(false))}
              />
            )
          }
          onClose={closePicker}
        />
      )}
    </Surface>
  );
}
